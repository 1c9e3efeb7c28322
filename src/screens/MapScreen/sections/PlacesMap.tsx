import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import type {PlaceSummary} from '@/api/generated/model';
import type {ViewportPlaces} from '@/api/placeLists';
import {useAdapters} from '@/atoms/adapters';
import {freshFixAtom} from '@/features/location/atoms';
import {
  MAX_MARKER_COUNT,
  limitMarkers,
  mergeOverlappingClusters,
} from '@/features/map/clusters';
import {
  buildPointBounds,
  computeClusterCamera,
  encloseBounds,
  extendViewportSouth,
} from '@/features/map/projection';
import {cameraAtom} from '@/features/map/viewport';
import type {Bounds} from '@/utils/geometry';

import type {CameraControl} from '../hooks/useCamera';
import type {MapLayout} from '../hooks/useMapLayout';
import {getClusterId, useMarkers} from '../hooks/useMarkers';
import type {PanelControl} from '../hooks/usePanel';

/** About one metre; the box of coincident places would otherwise have no area. */
const PLACE_BOX_MARGIN_DEGREES = 0.00001;

interface PlacesMapProps {
  pins: ViewportPlaces;
  selectedPlace: PlaceSummary | undefined;
  camera: CameraControl;
  layout: MapLayout;
  panels: PanelControl;
}

function padBounds({west, south, east, north}: Bounds): Bounds {
  return {
    west: west - PLACE_BOX_MARGIN_DEGREES,
    south: south - PLACE_BOX_MARGIN_DEGREES,
    east: east + PLACE_BOX_MARGIN_DEGREES,
    north: north + PLACE_BOX_MARGIN_DEGREES,
  };
}

export function PlacesMap({
  pins: loadedPins,
  selectedPlace,
  camera,
  layout,
  panels,
}: PlacesMapProps) {
  const {MapView} = useAdapters();
  const {zoom} = useAtomValue(cameraAtom);
  // The selected place has its own pin, even when it is filtered out, clustered or not loaded yet.
  const selectedId = selectedPlace?.id;
  const pins = useMemo(() => {
    const places = loadedPins.places.filter(({id}) => id !== selectedId);
    const otherPins = mergeOverlappingClusters({...loadedPins, places}, zoom);
    const selectedCount = selectedId === undefined ? 0 : 1;
    return limitMarkers(otherPins, MAX_MARKER_COUNT - selectedCount);
  }, [loadedPins, selectedId, zoom]);
  const fix = useAtomValue(freshFixAtom);
  const {markers, getClusterAppearance} = useMarkers(pins, selectedPlace);

  function openCluster(bounds: Bounds) {
    const splitCamera = computeClusterCamera(bounds, zoom, layout.visibleSize);
    if (splitCamera === null) {
      panels.openList('places', padBounds(bounds));
    } else {
      panels.dismissPanels();
      camera.moveCamera(splitCamera);
    }
  }

  function openMarker(markerId: string) {
    const place = pins.places.find(({id}) => id === markerId);
    const cluster = pins.clusters.find(item => getClusterId(item) === markerId);
    if (place) {
      panels.openPin(place);
    } else if (cluster) {
      openCluster(cluster.bounds);
    }
  }

  function openMergedPins(markerIds: string[]) {
    const points = pins.places
      .filter(({id}) => markerIds.includes(id))
      .map(buildPointBounds);
    // A response can replace the pins between the tap and this call.
    if (points.length > 0) {
      openCluster(encloseBounds(points));
    }
  }

  return (
    <MapView
      ref={camera.mapRef}
      initialCamera={camera.initialCamera}
      markers={markers}
      getClusterAppearance={getClusterAppearance}
      userCoordinate={fix}
      padding={layout.padding}
      onMarkerPress={openMarker}
      onClusterPress={openMergedPins}
      onMapPress={panels.dismissPanels}
      onMoveStart={camera.onMoveStart}
      // The area behind the card counts, so that its pins are there when the card closes.
      onViewportChange={viewport =>
        camera.onViewportChange(
          extendViewportSouth(viewport, layout.coveredHeight),
        )
      }
    />
  );
}
