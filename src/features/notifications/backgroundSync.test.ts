import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import {createAppStore} from '@/atoms/adapters';
import {startSessionAtom} from '@/atoms/session';
import {createTestAdapters} from '@/testing/adapters';
import {buildNotification, buildUser} from '@/testing/factories';

import {syncNotificationsInBackground} from './backgroundSync';

const mockServer = new AxiosMockAdapter(axios);

beforeEach(() => mockServer.reset());

describe('syncNotificationsInBackground', () => {
  it('displays the stored member’s new notifications', async () => {
    const adapters = createTestAdapters();
    adapters.pushGateway.getPermission.mockResolvedValue('granted');
    await createAppStore(adapters).set(startSessionAtom, {
      token: 'token',
      user: buildUser(),
    });
    mockServer
      .onGet('/notifications')
      .reply(200, {notifications: [buildNotification()]});

    await syncNotificationsInBackground(adapters);

    expect(adapters.pushGateway.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('sends no request for a visitor', async () => {
    await syncNotificationsInBackground(createTestAdapters());

    expect(mockServer.history.get).toEqual([]);
  });
});
