import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef, memo} from 'react';
import {useColorScheme} from 'react-native';

import {COLORS} from '@/theme/tokens';

import {TRACKING_DURATION_MS} from './BitmapMarker';
import {NativeMapView} from './native';
import {CLUSTER_RADIUS} from './types';
import {MOVE_DELAY_MS} from './useNativeCamera';

const mockMap = {
  getCamera: jest.fn(),
  setCamera: jest.fn(),
  animateCamera: jest.fn(),
};

// The clustering library is the real one.
jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  function MapView({ref, ...props}) {
    useImperativeHandle(ref, () => mockMap);
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: props => <View testID="marker" {...props} />,
  };
});

const CENTER = {lat: 46.5, lng: 11.35};
const ZOOM = 17;
const DEGREES_PER_DP = 360 / (256 * 2 ** ZOOM);
const onContentRender = jest.fn();

const Content = memo(function MarkerContent({id}) {
  onContentRender(id);
  return null;
});

/** `offset` is the distance east of the centre, in dp. */
function createMarker(id, offset, overrides = {}) {
  return {
    id,
    coordinate: {...CENTER, lng: CENTER.lng + offset * DEGREES_PER_DP},
    content: <Content id={id} />,
    size: 48,
    appearanceKey: 'cafe',
    label: id,
    isClusterable: true,
    isSelected: false,
    ...overrides,
  };
}

function setNativeZoom(zoom) {
  const center = {latitude: CENTER.lat, longitude: CENTER.lng};
  mockMap.getCamera.mockResolvedValue({center, zoom});
}

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function emitMapEvent(name, ...values) {
  return act(async () => screen.getByTestId('map').props[name](...values));
}

async function renderMap(markers = []) {
  const props = {
    ref: createRef(),
    initialCamera: {center: CENTER, zoom: ZOOM},
    getClusterAppearance: count => createMarker(`cluster of ${count}`, 0),
    userCoordinate: null,
    padding: {top: 0, bottom: 0},
    onMarkerPress: jest.fn(),
    onClusterPress: jest.fn(),
    onMapPress: jest.fn(),
    onMoveStart: jest.fn(),
    onViewportChange: jest.fn(),
  };
  await render(<NativeMapView {...props} markers={markers} />);
  const setMarkers = nextMarkers => {
    onContentRender.mockClear();
    return screen.rerender(<NativeMapView {...props} markers={nextMarkers} />);
  };
  const moveCamera = (camera, isAnimated) =>
    act(() => props.ref.current.moveCamera(camera, {isAnimated}));
  return {...props, setMarkers, moveCamera};
}

async function loadMap() {
  const layout = {width: 390, height: 844};
  await emitMapEvent('onLayout', {nativeEvent: {layout}});
  await emitMapEvent('onMapReady');
  await advanceTimers(MOVE_DELAY_MS);
}

async function stopCamera(zoom) {
  setNativeZoom(zoom);
  const {initialRegion} = screen.getByTestId('map').props;
  await emitMapEvent('onRegionChangeComplete', initialRegion, {});
}

beforeEach(() => {
  jest.useFakeTimers();
  useColorScheme.mockReturnValue('light');
  setNativeZoom(ZOOM);
});

afterEach(() => jest.useRealTimers());

describe('camera', () => {
  it('reports the viewport when the map is ready', async () => {
    const {onViewportChange} = await renderMap();

    await loadMap();

    expect(onViewportChange.mock.calls[0][0]).toMatchObject({
      center: CENTER,
      zoom: ZOOM,
      bounds: {east: expect.closeTo(CENTER.lng + 195 * DEGREES_PER_DP, 8)},
    });
  });

  it('reports the viewport when the camera stops', async () => {
    const {onViewportChange} = await renderMap();
    await loadMap();

    await stopCamera(15);

    expect(onViewportChange.mock.lastCall[0].zoom).toBe(15);
  });

  it('holds a move until the map is ready', async () => {
    const {moveCamera} = await renderMap();
    await moveCamera({zoom: 12}, true);
    await advanceTimers(MOVE_DELAY_MS);

    await loadMap();

    expect(mockMap.setCamera.mock.calls).toEqual([
      [{center: {latitude: 46.5, longitude: 11.35}, zoom: 12}],
    ]);
  });

  it.each([
    [true, 'animateCamera'],
    [false, 'setCamera'],
  ])('with isAnimated %s calls %s', async (isAnimated, expectedMethod) => {
    const {moveCamera} = await renderMap();
    await loadMap();

    await moveCamera({zoom: 12}, isAnimated);
    await advanceTimers(MOVE_DELAY_MS);

    expect(mockMap[expectedMethod].mock.lastCall[0]).toEqual({zoom: 12});
  });

  it('stays in place when Android reports the map ready again', async () => {
    await renderMap();
    await loadMap();

    await loadMap();

    expect(mockMap.setCamera).toHaveBeenCalledTimes(1);
  });

  it('reports a gesture', async () => {
    const {onMoveStart} = await renderMap();

    await emitMapEvent('onRegionChangeStart', {}, {isGesture: true});

    expect(onMoveStart).toHaveBeenCalledWith({isGesture: true});
  });
});

describe('clusters', () => {
  // The index stores 32-bit coordinates, which are 2 dp apart at this zoom.
  it.each([
    [CLUSTER_RADIUS - 4, 1],
    [CLUSTER_RADIUS + 4, 2],
  ])('draws pins %i dp apart as %i markers', async (offset, expectedCount) => {
    await renderMap([createMarker('a', 0), createMarker('b', offset)]);

    expect(screen.getAllByTestId('marker')).toHaveLength(expectedCount);
  });

  it('splits a cluster after zooming in', async () => {
    await renderMap([createMarker('a', 0), createMarker('b', 40)]);
    await loadMap();

    await stopCamera(ZOOM + 1);

    expect(screen.getAllByTestId('marker')).toHaveLength(2);
  });

  it('never merges a marker that is not clusterable', async () => {
    await renderMap([
      createMarker('a', 0),
      createMarker('b', 1, {isClusterable: false}),
    ]);

    expect(screen.getAllByTestId('marker')).toHaveLength(2);
  });

  it('reports the marker ids of a pressed cluster', async () => {
    const {onClusterPress} = await renderMap([
      createMarker('a', 0),
      createMarker('b', 1),
    ]);

    await fireEvent.press(screen.getByTestId('marker'));

    expect(onClusterPress).toHaveBeenCalledWith(['a', 'b']);
  });
});

describe('markers', () => {
  it.each([
    ['a', [['a']]],
    ['unknown', []],
  ])('for a press on id %s reports %j', async (id, expectedCalls) => {
    const {onMarkerPress} = await renderMap([createMarker('a', 0)]);

    await emitMapEvent('onMarkerPress', {nativeEvent: {id}});

    expect(onMarkerPress.mock.calls).toEqual(expectedCalls);
  });

  it('stops redrawing a bitmap after the first draw', async () => {
    await renderMap([createMarker('a', 0)]);

    await advanceTimers(TRACKING_DURATION_MS);

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });

  it('redraws a bitmap when appearanceKey changes', async () => {
    const {setMarkers} = await renderMap([createMarker('a', 0)]);
    await advanceTimers(TRACKING_DURATION_MS);

    await setMarkers([createMarker('a', 0, {appearanceKey: 'badge'})]);

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });

  it('redraws a bitmap when the colour scheme changes', async () => {
    const markers = [createMarker('a', 0)];
    const {setMarkers} = await renderMap(markers);
    await advanceTimers(TRACKING_DURATION_MS);

    useColorScheme.mockReturnValue('dark');
    await setMarkers(markers);

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });

  it('renders no unchanged pin when a response reorders the markers', async () => {
    const {setMarkers} = await renderMap([
      createMarker('removed', -100),
      createMarker('a', 0),
      createMarker('b', 1),
      createMarker('unchanged', 100),
    ]);

    await setMarkers([
      createMarker('b', 1),
      createMarker('unchanged', 100),
      createMarker('a', 0),
    ]);

    expect(onContentRender).not.toHaveBeenCalledWith('unchanged');
  });

  it('renders only the selected pin on a selection', async () => {
    const selection = {isClusterable: false, appearanceKey: 'selected'};
    const {setMarkers} = await renderMap([
      createMarker('a', 0),
      createMarker('b', 100),
    ]);

    await setMarkers([createMarker('b', 100, selection), createMarker('a', 0)]);

    expect(new Set(onContentRender.mock.calls.flat())).toEqual(new Set(['b']));
  });
});

it.each(['light', 'dark'])('colours the %s map from the tokens', async name => {
  useColorScheme.mockReturnValue(name);

  await renderMap();

  expect(screen.getByTestId('map').props.customMapStyle[0].stylers).toEqual([
    {color: COLORS[name]['map-land']},
  ]);
});
