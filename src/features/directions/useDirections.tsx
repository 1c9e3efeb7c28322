import {useAtomValue, useSetAtom} from 'jotai';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated/model';
import {useAdapters} from '@/atoms/adapters';
import {usePlaceText} from '@/features/places/usePlaceText';
import {addDestinationAtom} from '@/features/storedPlaces/recentDestinations';

import {NavigationAppSheet} from './NavigationAppSheet';
import {
  type NavigationAppId,
  buildDirectionsUrl,
  listInstalledAppIds,
} from './navigationApps';
import {preferredAppIdAtom} from './preferredApp';

interface Directions {
  /** Opens the preferred app, or the chooser when there is none or it was uninstalled. */
  openDirections: (place: PlaceSummary) => Promise<void>;
  /** The caller renders it. It is null while closed. */
  chooser: ReactNode;
}

export function useDirections(): Directions {
  const {t} = useTranslation('directions');
  const {linking, config} = useAdapters();
  const {getPlaceName} = usePlaceText();
  const preferredAppId = useAtomValue(preferredAppIdAtom);
  const addDestination = useSetAtom(addDestinationAtom);
  const [request, setRequest] = useState<{
    place: PlaceSummary;
    error?: string;
  } | null>(null);

  const openApp = async (appId: NavigationAppId, place: PlaceSummary) => {
    const destination = {...place, name: getPlaceName(place)};
    try {
      await linking.openUrl(buildDirectionsUrl(appId, destination));
    } catch {
      setRequest({place, error: t('openFailed', {name: t(`app.${appId}`)})});
      return;
    }
    setRequest(null);
    addDestination(place);
  };

  const openDirections = async (place: PlaceSummary) => {
    const appIds = await listInstalledAppIds(linking, config.platform);
    const appId =
      appIds.length === 1
        ? appIds[0]
        : appIds.find(id => id === preferredAppId);
    if (appId) {
      await openApp(appId, place);
    } else {
      setRequest({place});
    }
  };

  return {
    openDirections,
    chooser: request && (
      <NavigationAppSheet
        error={request.error}
        onSelect={appId => openApp(appId, request.place)}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
