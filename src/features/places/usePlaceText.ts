import {useTranslation} from 'react-i18next';

import type {PlaceSummary, PublicPlace} from '@/api/generated/model';

export interface PlaceText {
  /** An unnamed place, such as a public toilet, goes by its subcategory. */
  getPlaceName: (place: Pick<PlaceSummary, 'name' | 'subcategory'>) => string;
  formatAddress: (
    place: Pick<PublicPlace, 'address' | 'addressKind'>,
  ) => string;
}

export function usePlaceText(): PlaceText {
  const {t} = useTranslation('place');
  return {
    getPlaceName: ({name, subcategory}) =>
      name ?? t(`subcategory.${subcategory}`),
    formatAddress: ({address, addressKind}) =>
      addressKind === 'near' ? t('nearAddress', {address}) : address,
  };
}
