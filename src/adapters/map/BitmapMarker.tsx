import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {type LatLng, Marker} from 'react-native-maps';

import type {MarkerAppearance} from './types';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
/** Covers the layout and the first draw of the marker's SVG content. */
export const TRACKING_DURATION_MS = 300;

export interface BitmapMarkerProps {
  appearance: MarkerAppearance;
  /** The clustering library reads `coordinate` and `cluster` from its direct children. */
  coordinate: LatLng;
  /** Never true: the library would take the marker for a cluster with no members. */
  cluster?: false;
  identifier?: string;
  zIndex?: number;
  onPress?: () => void;
}

/** Google draws the content into a bitmap shortly after mounting; a new `key` redraws it. */
export function BitmapMarker({
  appearance: {content, size},
  coordinate,
  identifier,
  zIndex,
  onPress,
}: BitmapMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      // Otherwise the press also bubbles to the map's `onPress`.
      stopPropagation
      identifier={identifier}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      onPress={onPress}>
      <View collapsable={false} style={{width: size, height: size}}>
        {content}
      </View>
    </Marker>
  );
}
