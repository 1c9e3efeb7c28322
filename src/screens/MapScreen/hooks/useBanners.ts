import {useAtom, useAtomValue} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {freshFixAtom, locationStatusAtom} from '@/features/location/atoms';
import {NO_FILTERS, countFilters, filtersAtom} from '@/features/map/filters';

import type {MapBannerProps} from '../components/MapBanner';
import type {PinsState} from './usePins';

type Banner = MapBannerProps | null;

interface BannerActions {
  onLocate: () => void;
  onZoomOut: () => void;
}

/** Returns what the map has to say about its pins and the user's position, in that order. */
export function useBanners(
  {pins, status, retry}: PinsState,
  {onLocate, onZoomOut}: BannerActions,
): MapBannerProps[] {
  const {t} = useTranslation(['map', 'common']);
  const [filters, setFilters] = useAtom(filtersAtom);
  const locationStatus = useAtomValue(locationStatusAtom);
  const hasFix = useAtomValue(freshFixAtom) !== null;
  const isEmpty = status === 'loaded' && pins.placeCount === 0;
  const isFiltered = countFilters(filters) > 0;

  const pinsBanner = match({status, isEmpty, isFiltered})
    .returnType<Banner>()
    .with({status: 'offline'}, () => ({
      icon: CloudOff,
      iconColor: 'warning',
      message: t('banner.offline'),
    }))
    .with({status: 'failed'}, () => ({
      icon: CircleAlert,
      iconColor: 'negative',
      message: t('banner.loadFailed'),
      action: {title: t('common:retry'), onPress: retry, isInline: true},
    }))
    .with({isEmpty: true, isFiltered: true}, () => ({
      icon: SlidersHorizontal,
      message: t('banner.noMatches'),
      action: {
        title: t('filters.clear'),
        onPress: () => setFilters(NO_FILTERS),
      },
    }))
    .with({isEmpty: true}, () => ({
      icon: MapPinOff,
      message: t('banner.noPlaces'),
      action: {title: t('banner.lookWider'), onPress: onZoomOut},
    }))
    .otherwise(() => null);

  const locationBanner = match({locationStatus, hasFix})
    .returnType<Banner>()
    .with({locationStatus: 'denied'}, () => ({
      icon: LocateOff,
      message: t('banner.locationOff'),
      action: {title: t('banner.turnOn'), onPress: onLocate},
    }))
    .with({locationStatus: 'unavailable', hasFix: false}, () => ({
      icon: LocateOff,
      message: t('banner.noFix'),
      action: {title: t('banner.tryAgain'), onPress: onLocate},
    }))
    .otherwise(() => null);

  return [pinsBanner, locationBanner].filter(banner => banner !== null);
}
