import {Linking} from 'react-native';

import {createNativeLinking} from './native';

beforeEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
});

it('resolves canOpenUrl to false when the system rejects', async () => {
  Linking.canOpenURL.mockRejectedValue(new Error('Unlisted scheme'));

  expect(await createNativeLinking().canOpenUrl('waze://')).toBe(false);
});

it('reports the launch URL to the first subscriber only', async () => {
  Linking.getInitialURL.mockResolvedValue('varco://places/1');
  const linking = createNativeLinking();
  const listener = jest.fn();

  linking.onUrl(listener);
  linking.onUrl(listener);
  await Linking.getInitialURL();

  expect(listener.mock.calls).toEqual([['varco://places/1']]);
});

it('reports the launch URL of a new Android activity', async () => {
  const linking = createNativeLinking();
  const listener = jest.fn();
  linking.onUrl(jest.fn());
  Linking.getInitialURL.mockResolvedValue('varco://places/1');

  linking.onUrl(listener);
  await Linking.getInitialURL();

  expect(listener).toHaveBeenCalledWith('varco://places/1');
});

it('reports a URL that arrives while the app runs', () => {
  const listener = jest.fn();
  createNativeLinking().onUrl(listener);

  Linking.addEventListener.mock.calls[0][1]({url: 'varco://places/2'});

  expect(listener).toHaveBeenCalledWith('varco://places/2');
});
