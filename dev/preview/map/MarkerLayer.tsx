import type {Map as MapLibreMap} from 'maplibre-gl';
import {useMemo} from 'react';
import Supercluster, {type ClusterFeature} from 'supercluster';

import {
  CLUSTER_RADIUS,
  MAX_ZOOM,
  type MapMarker,
  type MapViewProps,
  type MarkerAppearance,
} from '@/adapters/map/types';
import {
  type Coordinate,
  containsCoordinate,
  type Bounds,
} from '@/utils/geometry';

import {MapOverlay} from './MapOverlay';

const TILE_SIZE = 256;

interface MarkerButtonProps {
  map: MapLibreMap;
  coordinate: Coordinate;
  appearance: MarkerAppearance;
  isSelected?: boolean;
  onPress: () => void;
}

function MarkerButton({
  map,
  coordinate,
  appearance: {content, size, label},
  isSelected = false,
  onPress,
}: MarkerButtonProps) {
  return (
    <MapOverlay map={map} coordinate={coordinate}>
      <button
        type="button"
        className="map-marker"
        data-testid="map-marker"
        // As on a phone, focus skips the markers; the list is their equivalent.
        tabIndex={-1}
        aria-label={label}
        aria-current={isSelected}
        style={{width: size, height: size}}
        onClick={onPress}>
        {content}
      </button>
    </MapOverlay>
  );
}

function buildClusterIndex(markers: MapMarker[]) {
  const index = new Supercluster<{marker: MapMarker}>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    markers
      .filter(marker => marker.isClusterable)
      .map(marker => ({
        type: 'Feature',
        properties: {marker},
        geometry: {
          type: 'Point',
          coordinates: [marker.coordinate.lng, marker.coordinate.lat],
        },
      })),
  );
}

interface MarkerLayerProps extends Pick<
  MapViewProps,
  'markers' | 'getClusterAppearance' | 'onMarkerPress' | 'onClusterPress'
> {
  map: MapLibreMap;
  bounds: Bounds;
  zoom: number;
}

/** Mounts the markers inside `bounds`, merged into clusters for `zoom`. */
export function MarkerLayer({
  map,
  bounds,
  zoom,
  markers,
  getClusterAppearance,
  onMarkerPress,
  onClusterPress,
}: MarkerLayerProps) {
  const index = useMemo(() => buildClusterIndex(markers), [markers]);

  function renderMarker(marker: MapMarker) {
    return (
      <MarkerButton
        key={marker.id}
        map={map}
        coordinate={marker.coordinate}
        appearance={marker}
        isSelected={marker.isSelected}
        onPress={() => onMarkerPress(marker.id)}
      />
    );
  }

  function renderCluster({geometry, properties}: ClusterFeature<object>) {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const markerIds = index
      .getLeaves(properties.cluster_id, Infinity)
      .map(leaf => leaf.properties.marker.id);
    return (
      <MarkerButton
        key={markerIds.join()}
        map={map}
        coordinate={{lat, lng}}
        appearance={getClusterAppearance(markerIds.length)}
        onPress={() => onClusterPress(markerIds)}
      />
    );
  }

  const {west, south, east, north} = bounds;
  return [
    ...index
      .getClusters([west, south, east, north], Math.round(zoom))
      .map(({properties, ...feature}) =>
        'cluster' in properties
          ? renderCluster({...feature, properties})
          : renderMarker(properties.marker),
      ),
    ...markers
      .filter(
        marker =>
          !marker.isClusterable &&
          containsCoordinate(bounds, marker.coordinate),
      )
      .map(renderMarker),
  ];
}
