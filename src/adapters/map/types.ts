import type {ComponentType, ReactElement, Ref} from 'react';

import type {Camera, Coordinate, Viewport} from '@/utils/geometry';

/** Pins closer than this many dp merge into a cluster. */
export const CLUSTER_RADIUS = 48;
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 20;

export interface MarkerAppearance {
  /** Drawn centred on the coordinate, in a square of `size` dp. */
  content: ReactElement;
  size: number;
  /** Changes whenever `content` draws differently; the native map caches a bitmap per key. */
  appearanceKey: string;
  label: string;
}

export interface MapMarker extends MarkerAppearance {
  id: string;
  coordinate: Coordinate;
  /** False for the selected pin and for clusters that the server computed. */
  isClusterable: boolean;
  isSelected: boolean;
}

export interface MapHandle {
  /** Centres `camera` in the area inside `padding`. Waits until the map is ready. */
  moveCamera: (camera: Partial<Camera>, options: {isAnimated: boolean}) => void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  initialCamera: Camera;
  markers: MapMarker[];
  getClusterAppearance: (markerCount: number) => MarkerAppearance;
  /** Null hides the user dot. */
  userCoordinate: Coordinate | null;
  /** Height in dp that overlays cover at each edge. */
  padding: {top: number; bottom: number};
  onMarkerPress: (markerId: string) => void;
  /** The map does not move by itself; the caller zooms in or opens the list. */
  onClusterPress: (markerIds: string[]) => void;
  onMapPress: () => void;
  onMoveStart: (event: {isGesture: boolean}) => void;
  /** Fires when the map is ready, and each time the camera stops. */
  onViewportChange: (viewport: Viewport) => void;
}

/** Fills its parent and follows the app's colour scheme. */
export type MapView = ComponentType<MapViewProps>;
