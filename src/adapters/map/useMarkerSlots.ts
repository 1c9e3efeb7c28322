import {useState} from 'react';

import type {MapMarker} from './types';

/** Undefined marks a free slot. */
type Slots = (MapMarker | undefined)[];

function assignSlots(previousSlots: Slots, markers: MapMarker[]): Slots {
  const markersById = new Map(markers.map(marker => [marker.id, marker]));
  const previousIds = new Set(previousSlots.map(marker => marker?.id));
  const newMarkers = markers.filter(({id}) => !previousIds.has(id));
  const slots = previousSlots.map(
    marker => (marker && markersById.get(marker.id)) ?? newMarkers.shift(),
  );
  return [...slots, ...newMarkers];
}

/**
 * Keeps each marker at the same index for as long as it is in `markers`.
 *
 * The clustering library renders new children once with the indexes of the
 * previous ones, which would remount every pin whose index has changed.
 */
export function useMarkerSlots(markers: MapMarker[]): Slots {
  const [state, setState] = useState<{markers: MapMarker[]; slots: Slots}>({
    markers,
    slots: markers,
  });
  if (state.markers !== markers) {
    setState({markers, slots: assignSlots(state.slots, markers)});
  }
  return state.slots;
}
