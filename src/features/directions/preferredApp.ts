import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {createPersistedAtom} from '@/atoms/persistedAtom';

import {NAVIGATION_APP_IDS, type NavigationAppId} from './navigationApps';

export const preferredAppIdAtom = createPersistedAtom<NavigationAppId | null>({
  key: 'preferredNavigationApp',
  version: 1,
  schema: v.nullable(v.picklist(NAVIGATION_APP_IDS)),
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
