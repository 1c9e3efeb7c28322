import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/mini';

import {createPersistedAtom} from '@/atoms/persistedAtom';

import {NAVIGATION_APP_IDS, type NavigationAppId} from './navigationApps';

export const preferredAppIdAtom = createPersistedAtom<NavigationAppId | null>({
  key: 'preferredNavigationApp',
  version: 1,
  schema: z.nullable(z.enum(NAVIGATION_APP_IDS)),
  defaultValue: null,
});

/** Returns null until the user has chosen an app. */
export function usePreferredNavigationApp(): {
  id: NavigationAppId;
  name: string;
} | null {
  const {t} = useTranslation('directions');
  const id = useAtomValue(preferredAppIdAtom);
  return id && {id, name: t(`app.${id}`)};
}
