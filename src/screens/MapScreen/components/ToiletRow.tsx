import Coins from 'lucide-react-native/icons/coins';
import Navigation from 'lucide-react-native/icons/navigation';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {ViewInstance} from 'react-native';

import type {PlaceSummary} from '@/api/generated/model';
import {IconButton} from '@/components/IconButton';
import type {TagProps} from '@/components/Tag';
import {PlaceRow} from '@/features/places/PlaceRow';
import {usePlaceText} from '@/features/places/usePlaceText';
import {useEntranceTag} from '@/features/suitability/useSuitabilityTag';

const ACCESS_ICONS = {public: Users, customers: Store};

interface ToiletRowProps {
  ref: Ref<ViewInstance>;
  place: PlaceSummary;
  onPress: () => void;
  onDirectionsPress: () => void;
}

export function ToiletRow({
  ref,
  place,
  onPress,
  onDirectionsPress,
}: ToiletRowProps) {
  const {t} = useTranslation(['map', 'directions']);
  const {getPlaceName} = usePlaceText();
  const {toiletAccess, hasToiletFee} = place;
  const tags: TagProps[] = [useEntranceTag(place)];
  if (toiletAccess !== null) {
    const text = t(`toilets.${toiletAccess}`);
    tags.push({text, tone: 'neutral', icon: ACCESS_ICONS[toiletAccess]});
  }
  if (hasToiletFee) {
    tags.push({text: t('toilets.paid'), tone: 'neutral', icon: Coins});
  }
  return (
    <PlaceRow
      ref={ref}
      place={place}
      tags={tags}
      onPress={onPress}
      trailing={
        <IconButton
          icon={Navigation}
          color="on-primary"
          label={t('directions:actionFor', {name: getPlaceName(place)})}
          onPress={onDirectionsPress}
          className="bg-primary"
        />
      }
    />
  );
}
