import {createI18n} from '@/locales/i18n';
import {createTestAdapters} from '@/testing/adapters';
import {PLACE_ID, buildNotification} from '@/testing/factories';

import {displayNewNotifications} from './display';

const t = createI18n(['it']).getFixedT(null, 'notifications');

function createAdapters(permission = 'granted') {
  const adapters = createTestAdapters();
  adapters.pushGateway.getPermission.mockResolvedValue(permission);
  return adapters;
}

describe('displayNewNotifications', () => {
  it('uses the phone’s language and links to the place', async () => {
    const adapters = createAdapters();

    await displayNewNotifications(adapters, t, [buildNotification()]);

    expect(adapters.pushGateway.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Caffè del Portico ha ottenuto il badge Varco',
        url: `varco://places/${PLACE_ID}`,
      }),
    );
  });

  it('links a reminder to the places to review', async () => {
    const adapters = createAdapters();
    const reminder = buildNotification({type: 'reminder', placeId: null});

    await displayNewNotifications(adapters, t, [reminder]);

    expect(adapters.pushGateway.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({url: 'varco://places-to-review'}),
    );
  });

  it('displays a notification once when two calls overlap', async () => {
    const adapters = createAdapters();

    await Promise.all([
      displayNewNotifications(adapters, t, [buildNotification()]),
      displayNewNotifications(adapters, t, [buildNotification()]),
    ]);

    expect(adapters.pushGateway.displayNotification).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['is read', {readAt: '2027-01-07T10:00:00Z'}],
    ['is older than a week', {sentAt: '2026-01-07T10:00:00Z'}],
  ])('skips a notification that %s', async (_, overrides) => {
    const adapters = createAdapters();

    await displayNewNotifications(adapters, t, [buildNotification(overrides)]);

    expect(adapters.pushGateway.displayNotification).not.toHaveBeenCalled();
  });

  it('displays nothing without permission', async () => {
    const adapters = createAdapters('denied');

    await displayNewNotifications(adapters, t, [buildNotification()]);

    expect(adapters.pushGateway.displayNotification).not.toHaveBeenCalled();
  });
});
