import {act, screen, waitFor} from '@testing-library/react-native';

import {buildNotification, buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';

const member = buildUser();

beforeEach(() => {
  jest.useFakeTimers();
});

function mockNotifications(notifications) {
  mockServer
    .onGet('/notifications')
    .reply(200, {notifications, nextCursor: null, unreadCount: 0});
}

it('marks only the unread notifications as read', async () => {
  mockNotifications([
    buildNotification({id: 'unread'}),
    buildNotification({id: 'read', readAt: '2027-01-07T10:00:00Z'}),
  ]);

  await renderScreen('Updates', {member});

  await waitFor(() =>
    expect(JSON.parse(mockServer.history.post[0].data)).toEqual({
      ids: ['unread'],
    }),
  );
});

it('lists a notification that arrives while it is open', async () => {
  mockNotifications([]);
  const {adapters} = await renderScreen('Updates', {member});
  await screen.findByText('Nothing new yet');
  mockNotifications([buildNotification()]);

  await act(() => adapters.pushGateway.onMessage.emit(buildNotification()));

  expect(
    await screen.findByText('Caffè del Portico earned the Varco badge'),
  ).toBeOnTheScreen();
});

it('offers Retry when the list does not load', async () => {
  mockServer.onGet('/notifications').reply(503);

  await renderScreen('Updates', {member});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
