import {useAtomValue, useSetAtom} from 'jotai';

import {useAdapters} from '@/atoms/adapters';
import {
  locationStatusAtom,
  refreshLocationAtom,
} from '@/features/location/atoms';

/** Returns `locateUser`, which opens Settings when the system no longer grants permission. */
export function useLocateUser(centerOnUser: () => void): () => Promise<void> {
  const {linking} = useAdapters();
  const previousStatus = useAtomValue(locationStatusAtom);
  const refreshLocation = useSetAtom(refreshLocationAtom);
  return async () => {
    centerOnUser();
    const status = await refreshLocation({canPrompt: true});
    if (status === 'denied' && previousStatus === 'denied') {
      await linking.openSettings();
    }
  };
}
