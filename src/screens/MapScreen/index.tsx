import {View} from 'react-native';

import type {ScreenProps} from '@/navigation/types';

import {useBanners} from './hooks/useBanners';
import {useCamera} from './hooks/useCamera';
import {useDenseAreaZoom} from './hooks/useDenseAreaZoom';
import {useLocateUser} from './hooks/useLocateUser';
import {useMapLayout} from './hooks/useMapLayout';
import {usePanel} from './hooks/usePanel';
import {usePins} from './hooks/usePins';
import {useSelectedPlace} from './hooks/useSelectedPlace';
import {MapControls} from './sections/MapControls';
import {MapHeader} from './sections/MapHeader';
import {PlaceCard} from './sections/PlaceCard';
import {PlaceList} from './sections/PlaceList';
import {PlacesMap} from './sections/PlacesMap';
import {ToiletList} from './sections/ToiletList';

const EMPTY_AREA_ZOOM_STEP = 2;

export function MapScreen({route}: ScreenProps<'Map'>) {
  const camera = useCamera();
  const panels = usePanel(route.params?.target, camera.moveCamera);
  const {panel} = panels;
  const card = panel?.type === 'card' ? panel : null;
  const layout = useMapLayout(card !== null);
  const selectedPlace = useSelectedPlace(
    card,
    layout.cardHeight,
    camera.moveCamera,
  );
  const pinsState = usePins(camera.isMoving);
  useDenseAreaZoom(camera, pinsState);
  const locateUser = useLocateUser(camera.centerOnUser);
  const banners = useBanners(pinsState, {
    onLocate: locateUser,
    onZoomOut: () => camera.zoomBy(-EMPTY_AREA_ZOOM_STEP),
  });
  const {pins, status} = pinsState;
  const hasCount = status === 'loaded' || status === 'loading';
  const listProps = {
    topInset: layout.listTopInset,
    onPlacePress: panels.openRow,
    onClose: panels.closePanel,
  };

  return (
    <View className="flex-1 bg-map-land" onLayout={layout.onScreenLayout}>
      <PlacesMap
        pins={pins}
        selectedPlace={selectedPlace}
        camera={camera}
        layout={layout}
        panels={panels}
      />
      <MapHeader
        layout={layout}
        panel={panel}
        focusTarget={panels.focusTarget}
        banners={banners}
        isLoading={status === 'loading'}
        placeCount={status === 'loaded' ? pins.placeCount : null}
        onToiletsPress={() => panels.openList('toilets')}
      />
      {panel === null && (
        <MapControls
          placeCount={hasCount ? pins.placeCount : null}
          shouldTakeFocus={panels.focusTarget === 'places'}
          onListPress={() => panels.openList('places')}
          onZoom={camera.zoomBy}
          onRecenter={locateUser}
        />
      )}
      {panel?.type === 'places' && <PlaceList list={panel} {...listProps} />}
      {panel?.type === 'toilets' && <ToiletList list={panel} {...listProps} />}
      {card && (
        <PlaceCard
          key={card.placeId}
          placeId={card.placeId}
          summary={card.summary}
          topInset={layout.cardTopInset}
          onHeightChange={layout.onCardHeightChange}
          onClose={panels.closePanel}
        />
      )}
    </View>
  );
}
