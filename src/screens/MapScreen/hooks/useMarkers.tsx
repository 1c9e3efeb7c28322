import type {TFunction} from 'i18next';
import {useAtomValue} from 'jotai';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapMarker, MarkerAppearance} from '@/adapters/map/types';
import type {Cluster, PlaceSummary} from '@/api/generated/model';
import type {ViewportPlaces} from '@/api/placeLists';
import {getPlaceIcon} from '@/features/places/icons';
import {getSuitabilityMark} from '@/features/suitability/evaluateSuitability';
import {
  type NeedsProfile,
  needsProfileAtom,
} from '@/features/suitability/needsProfile';

import {
  CLUSTER_SIZE,
  ClusterDisc,
  abbreviateCount,
} from '../components/ClusterDisc';
import {Pin, getPinDimensions} from '../components/Pin';

type Translate = TFunction<['map', 'place', 'needs']>;

export function getClusterId({lat, lng}: Cluster): string {
  return `cluster:${lat},${lng}`;
}

function buildClusterAppearance(
  t: Translate,
  placeCount: number,
): MarkerAppearance {
  const text = abbreviateCount(placeCount);
  return {
    content: <ClusterDisc text={text} />,
    size: CLUSTER_SIZE,
    appearanceKey: text,
    label: t('cluster', {count: placeCount}),
  };
}

function buildClusterMarker(t: Translate, cluster: Cluster): MapMarker {
  return {
    ...buildClusterAppearance(t, cluster.placeCount),
    id: getClusterId(cluster),
    coordinate: {lat: cluster.lat, lng: cluster.lng},
    isClusterable: false,
    isSelected: false,
  };
}

function buildPlaceMarker(
  t: Translate,
  place: PlaceSummary,
  needs: NeedsProfile | null,
  isSelected: boolean,
): MapMarker {
  const {id, name, lat, lng, subcategory, hasBadge} = place;
  const mark = getSuitabilityMark(place, needs);
  const labelParts = [
    name,
    t(`place:subcategory.${subcategory}`),
    hasBadge && t('place:badge'),
    mark && t(needs === null ? 'legend.barrier' : `needs:status.${mark}`),
  ];
  return {
    id,
    coordinate: {lat, lng},
    isClusterable: !isSelected,
    isSelected,
    content: (
      <Pin
        glyph={getPlaceIcon(place)}
        hasBadge={hasBadge}
        mark={mark}
        isSelected={isSelected}
      />
    ),
    size: getPinDimensions(isSelected).frame,
    appearanceKey: [subcategory, hasBadge, mark, isSelected].join(),
    label: labelParts.filter(Boolean).join(', '),
  };
}

interface Markers {
  markers: MapMarker[];
  getClusterAppearance: (placeCount: number) => MarkerAppearance;
}

/** `places` must not contain `selectedPlace`. */
export function useMarkers(
  {places, clusters}: ViewportPlaces,
  selectedPlace: PlaceSummary | undefined,
): Markers {
  const {t} = useTranslation(['map', 'place', 'needs']);
  const needs = useAtomValue(needsProfileAtom);
  const markers = useMemo(
    () => [
      ...(selectedPlace
        ? [buildPlaceMarker(t, selectedPlace, needs, true)]
        : []),
      ...clusters.map(cluster => buildClusterMarker(t, cluster)),
      ...places.map(place => buildPlaceMarker(t, place, needs, false)),
    ],
    [t, needs, places, clusters, selectedPlace],
  );
  const getClusterAppearance = useCallback(
    (placeCount: number) => buildClusterAppearance(t, placeCount),
    [t],
  );
  return {markers, getClusterAppearance};
}
