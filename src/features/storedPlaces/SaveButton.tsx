import {useAtomValue, useSetAtom} from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';

import type {PublicPlace} from '@/api/generated/model';
import {IconButton} from '@/components/IconButton';
import {usePlaceText} from '@/features/places/usePlaceText';
import {useToast} from '@/hooks/useToast';

import {savedPlacesAtom, toggleSavedPlaceAtom} from './savedPlaces';

export function SaveButton({place}: {place: PublicPlace}) {
  const {t} = useTranslation('saved');
  const showToast = useToast();
  const name = usePlaceText().getPlaceName(place);
  const isSaved = useAtomValue(savedPlacesAtom).some(({id}) => id === place.id);
  const toggleSavedPlace = useSetAtom(toggleSavedPlaceAtom);
  return (
    <IconButton
      icon={Bookmark}
      isFilled={isSaved}
      color={isSaved ? 'primary' : 'text'}
      label={t(isSaved ? 'remove' : 'save', {name})}
      onPress={() => {
        toggleSavedPlace(place);
        showToast(t(isSaved ? 'wasRemoved' : 'wasSaved'));
      }}
    />
  );
}
