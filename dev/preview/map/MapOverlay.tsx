import {type Map as MapLibreMap, Marker} from 'maplibre-gl';
import {type PropsWithChildren, useLayoutEffect, useState} from 'react';
import {createPortal} from 'react-dom';

import type {Coordinate} from '@/utils/geometry';

interface MapOverlayProps extends PropsWithChildren {
  map: MapLibreMap;
  coordinate: Coordinate;
}

/** Keeps `children` centred on `coordinate` while the map moves. */
export function MapOverlay({
  map,
  coordinate: {lat, lng},
  children,
}: MapOverlayProps) {
  const [marker] = useState(
    () => new Marker({element: document.createElement('div')}),
  );

  useLayoutEffect(() => {
    marker.setLngLat({lat, lng}).addTo(map);
    return () => {
      marker.remove();
    };
  }, [marker, map, lat, lng]);

  return createPortal(children, marker.getElement());
}
