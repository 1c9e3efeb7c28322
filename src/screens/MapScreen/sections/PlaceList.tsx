import {useAtom, useAtomValue, useSetAtom} from 'jotai';
import Accessibility from 'lucide-react-native/icons/accessibility';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useViewportPlacesQuery} from '@/api/placeLists';
import {Button} from '@/components/Button';
import {Chip} from '@/components/Chip';
import {EmptyState} from '@/components/EmptyState';
import {NO_FILTERS, countFilters, filtersAtom} from '@/features/map/filters';
import {isFitOnlyAtom} from '@/features/map/fitOnly';
import {PlaceRow} from '@/features/places/PlaceRow';
import {getSuitabilityMark} from '@/features/suitability/evaluateSuitability';
import {needsProfileAtom} from '@/features/suitability/needsProfile';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {type ListSectionProps, NearbyPanel} from '../components/NearbyPanel';
import {useNearbyRows} from '../hooks/useNearbyRows';

export function PlaceList({onPlacePress, ...panelProps}: ListSectionProps) {
  const {list} = panelProps;
  const {t} = useTranslation('map');
  const navigation = useAppNavigation();
  const filters = useAtomValue(filtersAtom);
  const needs = useAtomValue(needsProfileAtom);
  const [isFitOnlyChosen, setIsFitOnlyChosen] = useAtom(isFitOnlyAtom);
  const isFitOnly = isFitOnlyChosen && needs !== null;
  const scope = {bounds: list.area.bounds, filters};
  const rows = useNearbyRows(
    list.area.origin,
    scope,
    place => !isFitOnly || getSuitabilityMark(place, needs) === 'suitable',
  );
  const viewportCount = useViewportPlacesQuery(scope).data?.placeCount;

  function getTitle(): string {
    const {query, places} = rows;
    const isComplete = query.isSuccess && !query.hasNextPage;
    if (isFitOnly) {
      return isComplete && places.length > 0
        ? t('list.fitTitle', {count: places.length})
        : t('list.fitTitleUncounted');
    }
    const count = isComplete ? places.length : viewportCount;
    return count && !query.isLoadingError
      ? t('list.title', {count})
      : t('list.titleUncounted');
  }

  function toggleFitOnly() {
    setIsFitOnlyChosen(!isFitOnly);
    if (needs === null) {
      navigation.navigate('MyNeeds');
    }
  }

  return (
    <NearbyPanel
      {...panelProps}
      title={getTitle()}
      rows={rows}
      renderRow={(place, ref) => (
        <PlaceRow
          ref={ref}
          place={place}
          onPress={() => onPlacePress(place, list)}
        />
      )}
      options={
        <View className="flex-row px-gutter">
          <Chip
            role={needs === null ? 'button' : 'checkbox'}
            icon={Accessibility}
            title={t(needs === null ? 'list.setNeeds' : 'list.fitOnly')}
            isSelected={isFitOnly}
            onPress={toggleFitOnly}
          />
        </View>
      }
      emptyState={
        isFitOnly ? (
          <NoFitState isComplete={!rows.query.hasNextPage} />
        ) : (
          <NoPlacesState />
        )
      }
    />
  );
}

function NoFitState({isComplete}: {isComplete: boolean}) {
  const {t} = useTranslation('map');
  const setIsFitOnlyChosen = useSetAtom(isFitOnlyAtom);
  return (
    <EmptyState
      icon={Accessibility}
      title={t(isComplete ? 'list.noFit.title' : 'list.noFit.partialTitle')}
      message={t('list.noFit.message')}>
      <Button
        variant="secondary"
        title={t('list.noFit.action')}
        onPress={() => setIsFitOnlyChosen(false)}
      />
    </EmptyState>
  );
}

function NoPlacesState() {
  const {t} = useTranslation(['map', 'search']);
  const navigation = useAppNavigation();
  const [filters, setFilters] = useAtom(filtersAtom);
  return countFilters(filters) > 0 ? (
    <EmptyState
      icon={SlidersHorizontal}
      title={t('banner.noMatches')}
      message={t('list.noMatchesMessage')}>
      <Button
        variant="secondary"
        title={t('filters.clear')}
        onPress={() => setFilters(NO_FILTERS)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={MapPinOff}
      title={t('banner.noPlaces')}
      message={t('list.noPlacesMessage')}>
      <Button
        variant="secondary"
        title={t('list.searchElsewhere')}
        onPress={() => navigation.navigate('Search')}
      />
    </EmptyState>
  );
}
