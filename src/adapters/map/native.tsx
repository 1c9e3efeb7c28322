import {Fragment, useMemo, useState} from 'react';
import {Dimensions, StyleSheet} from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type GoogleMapView from 'react-native-maps';
import {PROVIDER_GOOGLE} from 'react-native-maps';

import {WORLD_SIZE} from '@/features/map/projection';
import {useColorSchemeName, useThemeColors} from '@/theme/useTheme';

import {BitmapMarker, type BitmapMarkerProps} from './BitmapMarker';
import {computeRegion, toLatLng} from './coordinates';
import {buildMapStyle} from './mapStyle';
import {CLUSTER_RADIUS, MAX_ZOOM, MIN_ZOOM, type MapViewProps} from './types';
import {useMarkerSlots} from './useMarkerSlots';
import {useNativeCamera} from './useNativeCamera';

/** The library passes GeoJSON features, which its type declarations do not describe. */
interface ClusterFeature {
  geometry: {coordinates: [number, number]};
  properties: {point_count: number};
  onPress: () => void;
}

interface MarkerFeature {
  properties: Required<Pick<BitmapMarkerProps, 'identifier'>>;
}

export function NativeMapView(props: MapViewProps) {
  const {markers, padding} = props;
  const colorScheme = useColorSchemeName();
  const colors = useThemeColors();
  const mapStyle = useMemo(() => buildMapStyle(colors), [colors]);
  const camera = useNativeCamera(props);
  const [initialRegion] = useState(() =>
    computeRegion(props.initialCamera, Dimensions.get('window')),
  );
  const slots = useMarkerSlots(markers);

  const markerElements = useMemo(
    () =>
      slots.map((marker, index) =>
        marker ? (
          <BitmapMarker
            key={[marker.id, marker.appearanceKey, colorScheme].join()}
            identifier={marker.id}
            appearance={marker}
            coordinate={toLatLng(marker.coordinate)}
            cluster={marker.isClusterable ? undefined : false}
            zIndex={marker.isSelected ? 1 : 0}
          />
        ) : (
          <Fragment key={index} />
        ),
      ),
    [slots, colorScheme],
  );

  function renderCluster({geometry, properties, onPress}: ClusterFeature) {
    const [longitude, latitude] = geometry.coordinates;
    const appearance = props.getClusterAppearance(properties.point_count);
    const {appearanceKey} = appearance;
    return (
      <BitmapMarker
        key={[latitude, longitude, appearanceKey, colorScheme].join()}
        appearance={appearance}
        coordinate={{latitude, longitude}}
        onPress={onPress}
      />
    );
  }

  // The library estimates a zoom that is one or two levels too low. An index
  // with a single level makes it cluster at the camera's own zoom.
  const clusterZoom = Math.round(camera.zoom);

  return (
    <ClusteredMapView
      mapRef={map => {
        camera.mapRef.current = map as GoogleMapView | null;
      }}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // With `initialCamera` too, Android would jump to it on return from another screen.
      initialRegion={initialRegion}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      mapPadding={{...padding, left: 0, right: 0}}
      // `padding` includes the safe area, which iOS would otherwise add again.
      paddingAdjustmentBehavior="automatic"
      // `mapStyle` recolours the light map in both colour schemes.
      userInterfaceStyle="light"
      customMapStyle={mapStyle}
      showsUserLocation={props.userCoordinate !== null}
      showsMyLocationButton={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      radius={CLUSTER_RADIUS}
      extent={WORLD_SIZE}
      minZoom={clusterZoom}
      maxZoom={clusterZoom}
      animationEnabled={false}
      spiralEnabled={false}
      preserveClusterPressBehavior
      renderCluster={renderCluster}
      onClusterPress={(_, features: unknown) =>
        props.onClusterPress(
          (features as MarkerFeature[]).map(
            ({properties}) => properties.identifier,
          ),
        )
      }
      onMarkerPress={({nativeEvent: {id}}) => {
        // This also fires for a cluster, which has no identifier.
        if (markers.some(marker => marker.id === id)) {
          props.onMarkerPress(id);
        }
      }}
      onPress={() => props.onMapPress()}
      onLayout={camera.onLayout}
      onMapReady={camera.onMapReady}
      onRegionChangeStart={(_, {isGesture = false}) =>
        props.onMoveStart({isGesture})
      }
      onRegionChangeComplete={camera.onCameraStop}>
      {/* A new array makes the library rebuild its index, for the current `clusterZoom`. */}
      {[...markerElements]}
    </ClusteredMapView>
  );
}
