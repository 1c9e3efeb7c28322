import {useAtomValue} from 'jotai';
import Toilet from 'lucide-react-native/icons/toilet';
import {useTranslation} from 'react-i18next';

import type {ListScope} from '@/api/placeLists';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {useDirections} from '@/features/directions/useDirections';
import {NO_FILTERS} from '@/features/map/filters';
import {isEntranceBarrier} from '@/features/suitability/entrance';
import {needsProfileAtom} from '@/features/suitability/needsProfile';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {type ListSectionProps, NearbyPanel} from '../components/NearbyPanel';
import {ToiletRow} from '../components/ToiletRow';
import {useNearbyRows} from '../hooks/useNearbyRows';

/** The nearest toilet may be outside the viewport, and the remembered filters do not apply. */
const TOILET_SCOPE: ListScope = {
  bounds: null,
  filters: {...NO_FILTERS, features: ['toilet']},
};

export function ToiletList({onPlacePress, ...panelProps}: ListSectionProps) {
  const {list} = panelProps;
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  const needs = useAtomValue(needsProfileAtom);
  const {openDirections, chooser} = useDirections();
  const rows = useNearbyRows(
    list.area.origin,
    TOILET_SCOPE,
    place => !isEntranceBarrier(place, needs),
  );
  return (
    <>
      <NearbyPanel
        {...panelProps}
        title={t('toilets.title')}
        rows={rows}
        renderRow={(place, ref) => (
          <ToiletRow
            ref={ref}
            place={place}
            onPress={() => onPlacePress(place, list)}
            onDirectionsPress={() => openDirections(place)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Toilet}
            title={t('toilets.emptyTitle')}
            message={t('toilets.emptyMessage')}>
            <Button
              variant="secondary"
              title={t('list.searchElsewhere')}
              onPress={() => navigation.navigate('Search')}
            />
          </EmptyState>
        }
      />
      {chooser}
    </>
  );
}
