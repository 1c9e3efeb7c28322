import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';

import type {Place, PlaceSummary} from '@/api/generated/model';
import {Button} from '@/components/Button';
import {ErrorNotice} from '@/components/ErrorNotice';
import {IconButton} from '@/components/IconButton';
import {useDirections} from '@/features/directions/useDirections';
import {buildShareText} from '@/features/placeCard/shareText';
import {usePlaceText} from '@/features/places/usePlaceText';
import {useOpenReviewForm} from '@/features/reviews/useOpenReviewForm';

import {useExternalActions} from '../hooks/useExternalActions';

/** Narrower windows drop the icons, then use smaller text, to keep the buttons on one row. */
const MIN_WIDTH_FOR_ICONS = 390;
const MIN_WIDTH_FOR_BODY_TEXT = 360;

interface CardActionsProps {
  summary: PlaceSummary;
  place: Place | undefined;
}

export function CardActions({summary, place}: CardActionsProps) {
  const {t, i18n} = useTranslation(['card', 'directions']);
  const {width} = useWindowDimensions();
  const {getPlaceName, formatAddress} = usePlaceText();
  const {openDirections, chooser} = useDirections();
  const {shareText, error} = useExternalActions();
  const openReviewForm = useOpenReviewForm();

  const sharePlace = (sharedPlace: Place) => {
    const name = getPlaceName(sharedPlace);
    const address = formatAddress(sharedPlace);
    return shareText(name, buildShareText(i18n, sharedPlace, {name, address}));
  };
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS;
  const isCompact = width < MIN_WIDTH_FOR_BODY_TEXT;
  return (
    <>
      {error && <ErrorNotice message={error} />}
      <View className="flex-row flex-wrap items-stretch gap-2">
        <Button
          title={t('directions:action')}
          icon={hasIcons ? Navigation : undefined}
          isCompact={isCompact}
          onPress={() => openDirections(summary)}
          className="grow"
        />
        <View className="max-w-full grow flex-row items-center gap-2">
          <Button
            variant="secondary"
            title={t('writeReview')}
            icon={hasIcons ? Pencil : undefined}
            isCompact={isCompact}
            onPress={() => openReviewForm(summary.id)}
            className="shrink grow self-stretch"
          />
          <IconButton
            variant="muted"
            icon={Share}
            label={t('share.action')}
            disabled={place === undefined}
            onPress={() => place && sharePlace(place)}
          />
        </View>
      </View>
      {chooser}
    </>
  );
}
