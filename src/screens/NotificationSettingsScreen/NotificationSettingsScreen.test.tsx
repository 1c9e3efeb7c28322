import {screen, waitFor} from '@testing-library/react-native';

import {pressButton, pressControl} from '@/testing/actions';
import {buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';

const prefs = {placeUpdates: true, badgeAwarded: true, monthlyReminder: true};

function renderSettings() {
  mockServer.onGet('/prefs').reply(200, prefs);
  return renderScreen('NotificationSettings', {member: buildUser()});
}

async function refusePermission({pushGateway}) {
  pushGateway.register.mockRejectedValue(new Error('denied'));
  await pressButton('Allow notifications');
}

it('registers the device once permission is granted', async () => {
  const {adapters} = await renderSettings();
  await screen.findByText('Allow notifications');
  adapters.pushGateway.getPermission.mockResolvedValue('granted');

  await pressButton('Allow notifications');

  await waitFor(() =>
    expect(JSON.parse(mockServer.history.post[0].data)).toEqual({
      token: 'device-token',
      platform: adapters.config.platform,
    }),
  );
});

it('shows the hint when permission is refused', async () => {
  const {adapters} = await renderSettings();

  await refusePermission(adapters);

  expect(
    await screen.findByText('Notifications are off on this phone'),
  ).toBeOnTheScreen();
});

it('saves a toggle after permission is refused', async () => {
  mockServer.onPut('/prefs').reply(({data}) => [200, data]);
  const {adapters} = await renderSettings();
  await refusePermission(adapters);

  await pressControl('switch', /^Badge alerts/);

  await waitFor(() =>
    expect(JSON.parse(mockServer.history.put[0].data)).toEqual({
      ...prefs,
      badgeAwarded: false,
    }),
  );
});

it('reverts a toggle that could not be saved', async () => {
  mockServer.onPut('/prefs').networkError();
  await renderSettings();

  await pressControl('switch', /^Badge alerts/);

  await screen.findByText(/Your change wasn’t saved/);
  expect(screen.getByRole('switch', {name: /^Badge alerts/})).toBeChecked();
});
