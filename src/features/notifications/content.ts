import type {TFunction} from 'i18next';

import type {LocalNotification} from '@/adapters/pushGateway/types';
import type {Notification} from '@/api/generated/model';
import {PLACES_TO_REVIEW_URL, buildPlaceUrl} from '@/navigation/deepLinks';

/** Ignores the server's `body`, which is in the language of the last sign-in, not the phone's. */
export function buildLocalNotification(
  t: TFunction<'notifications'>,
  {id, type, placeId, placeName}: Notification,
): LocalNotification {
  const name = placeName ?? t('unnamedPlace');
  return {
    id,
    title: t(`type.${type}.title`, {name}),
    body: t(`type.${type}.body`),
    channel: {id: type, name: t(`type.${type}.setting`)},
    url: placeId === null ? PLACES_TO_REVIEW_URL : buildPlaceUrl(placeId),
  };
}
