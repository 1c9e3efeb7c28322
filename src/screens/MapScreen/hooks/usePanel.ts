import {useStore} from 'jotai';
import {useEffect, useState} from 'react';

import type {PlaceSummary} from '@/api/generated/model';
import {freshFixAtom} from '@/features/location/atoms';
import {type ListArea, buildListArea} from '@/features/map/listArea';
import {STREET_ZOOM} from '@/features/map/projection';
import {cameraAtom, viewportAtom} from '@/features/map/viewport';
import type {MapTarget} from '@/navigation/types';
import type {Bounds, Camera} from '@/utils/geometry';

import type {CameraControl} from './useCamera';

export interface ListPanel {
  type: 'places' | 'toilets';
  area: ListArea;
  /** Restored when a card that was opened from the list closes. */
  camera: Camera;
  /** The row that the list reopens on. */
  lastOpenedPlaceId?: string;
}

export interface CardPanel {
  type: 'card';
  placeId: string;
  summary?: PlaceSummary;
  /** The camera zooms in to this level for a place that was not chosen by its pin. */
  minZoom?: number;
  previousList?: ListPanel;
}

/** The List button also stands in for pins, which cannot take the focus on a phone. */
export type FocusTarget = ListPanel['type'] | 'search';

export interface PanelControl {
  panel: ListPanel | CardPanel | null;
  /** After a panel's own Close, the control that opened it. */
  focusTarget: FocusTarget | null;
  openPin: (place: PlaceSummary) => void;
  openRow: (place: PlaceSummary, list: ListPanel) => void;
  /** `bounds` defaults to the viewport's. */
  openList: (type: ListPanel['type'], bounds?: Bounds) => void;
  /** Returns from a card to the list that opened it, otherwise to the map. */
  closePanel: () => void;
  dismissPanels: () => void;
}

/** The one sheet over the map. A new `target` replaces it. */
export function usePanel(
  target: MapTarget | undefined,
  moveCamera: CameraControl['moveCamera'],
): PanelControl {
  const store = useStore();
  const [panel, setPanel] = useState<PanelControl['panel']>(null);
  const [opener, setOpener] = useState<FocusTarget | null>(null);

  useEffect(() => {
    if (target?.type === 'place') {
      setPanel({type: 'card', placeId: target.placeId, minZoom: STREET_ZOOM});
      setOpener('search');
    } else if (target?.type === 'address') {
      setPanel(null);
      setOpener(null);
      moveCamera({center: target.coordinate, zoom: STREET_ZOOM});
    }
  }, [target, moveCamera]);

  return {
    panel,
    focusTarget: panel === null ? opener : null,
    openPin: place => {
      setPanel({type: 'card', placeId: place.id, summary: place});
      setOpener('places');
    },
    openRow: (place, list) =>
      setPanel({
        type: 'card',
        placeId: place.id,
        summary: place,
        minZoom: STREET_ZOOM,
        previousList: {...list, lastOpenedPlaceId: place.id},
      }),
    openList: (type, bounds) => {
      const viewport = store.get(viewportAtom);
      if (viewport !== null) {
        const area = buildListArea(viewport, store.get(freshFixAtom));
        setPanel({
          type,
          area: {...area, bounds: bounds ?? area.bounds},
          camera: store.get(cameraAtom),
        });
        setOpener(type);
      }
    },
    closePanel: () => {
      const list = panel?.type === 'card' ? panel.previousList : undefined;
      setPanel(list ?? null);
      if (list) {
        moveCamera(list.camera);
      }
    },
    dismissPanels: () => {
      setPanel(null);
      setOpener(null);
    },
  };
}
