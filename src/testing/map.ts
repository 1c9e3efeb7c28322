import {act, fireEvent, screen} from '@testing-library/react-native';

import type {Cluster, Place} from '@/api/generated/model';
import type {ViewportPlaces} from '@/api/placeLists';
import {VIEWPORT_DEBOUNCE_MS} from '@/screens/MapScreen/hooks/usePins';
import type {Viewport} from '@/utils/geometry';

import {USER_COORDINATE} from './adapters';
import {buildPlace} from './factories';
import {type RenderContext, mockServer, renderScreen} from './render';

const VIEWPORT_RADIUS_DEGREES = 0.005;

export function buildViewport(center = USER_COORDINATE, zoom = 17): Viewport {
  const bounds = {
    west: center.lng - VIEWPORT_RADIUS_DEGREES,
    south: center.lat - VIEWPORT_RADIUS_DEGREES,
    east: center.lng + VIEWPORT_RADIUS_DEGREES,
    north: center.lat + VIEWPORT_RADIUS_DEGREES,
  };
  return {center, zoom, bounds};
}

/** Returns "Place 1", "Place 2" and so on, each farther north of the user than the last. */
export function buildPlaces(
  optionsList: Parameters<typeof buildPlace>[0][],
): Place[] {
  return optionsList.map((options, index) =>
    buildPlace({
      id: `00000000-0000-5000-8000-${String(index + 1).padStart(12, '0')}`,
      name: `Place ${index + 1}`,
      lat: USER_COORDINATE.lat + (index + 1) * 0.00004,
      ...options,
    }),
  );
}

export function buildPins(
  places: Place[],
  clusters: Cluster[] = [],
): ViewportPlaces {
  const placeCount = clusters.reduce(
    (count, cluster) => count + cluster.placeCount,
    places.length,
  );
  return {places, clusters, placeCount};
}

/** Answers the pin, list and card requests with `places`. */
export function servePlaces(places: Place[], clusters: Cluster[] = []): void {
  mockServer.onGet('/places').reply(200, buildPins(places, clusters));
  mockServer.onGet('/places/nearby').reply(200, {places, nextCursor: null});
  for (const place of places) {
    mockServer.onGet(`/places/${place.id}`).reply(200, place);
  }
}

/** Returns the query parameters of each GET request to `path`, in order. */
export function listRequestParams(path: string): Record<string, unknown>[] {
  return mockServer.history.get
    .filter(request => request.url === path)
    .map(request => request.params);
}

/** Drags the map to `viewport` and lets go. */
export async function panMap(viewport = buildViewport()): Promise<void> {
  const map = await screen.findByTestId('map');
  await fireEvent(map, 'moveStart', {isGesture: true});
  await fireEvent(map, 'viewportChange', viewport);
}

/** Requires Jest's fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the map and waits for its first pins. Requires Jest's fake timers. */
export async function renderLoadedMap(
  options?: Parameters<typeof renderScreen<'Map'>>[1],
): Promise<RenderContext> {
  const context = await renderScreen('Map', options);
  await panMap();
  await advanceTime(VIEWPORT_DEBOUNCE_MS);
  await advanceTime(1);
  return context;
}
