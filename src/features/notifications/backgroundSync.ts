import type {Adapters} from '@/adapters/types';
import {createApi} from '@/api/client';
import {createAppStore} from '@/atoms/adapters';
import {restoreSessionAtom, tokenAtom} from '@/atoms/session';
import {createI18n} from '@/locales/i18n';

import {displayNewNotifications} from './display';

/** Runs from background fetch, where no component is mounted. Rejects when the request fails. */
export async function syncNotificationsInBackground(
  adapters: Adapters,
): Promise<void> {
  const store = createAppStore(adapters);
  await store.set(restoreSessionAtom);
  const token = store.get(tokenAtom);
  if (token === null) {
    return;
  }
  const api = createApi(adapters.config.apiUrl, token);
  const {notifications} = (await api.listNotifications()).data;
  const i18n = createI18n(adapters.locale.getLanguageCodes());
  const t = i18n.getFixedT(null, 'notifications');
  await displayNewNotifications(adapters, t, notifications);
}
