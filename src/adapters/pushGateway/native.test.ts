import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createMemoryStorage} from '@/testing/adapters';

import {createNativePushGateway} from './native';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const {AUTHORIZED, DENIED, NOT_DETERMINED} = AuthorizationStatus;
const PLACE_URL = 'varco://places/1';
const pressedNotification = {id: '1', data: {url: PLACE_URL}};
const localNotification = {
  id: '1',
  title: 'Title',
  body: 'Body',
  channel: {id: 'badge', name: 'Badges'},
  url: PLACE_URL,
};

function createGateway(storage = createMemoryStorage()) {
  return createNativePushGateway(storage, {onNotification: jest.fn()});
}

function setAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
}

function answerPrompt(authorizationStatus) {
  notifee.requestPermission.mockImplementation(async () =>
    setAuthorizationStatus(authorizationStatus),
  );
}

function emitEvent(registerHandler, type = EventType.PRESS) {
  const [handleEvent] = registerHandler.mock.calls[0];
  return handleEvent({type, detail: {notification: pressedNotification}});
}

async function subscribeToPresses(gateway) {
  const listener = jest.fn();
  const unsubscribe = gateway.onPress(listener);
  await notifee.getInitialNotification();
  return {listener, unsubscribe};
}

beforeEach(() => {
  setAuthorizationStatus(Platform.OS === 'ios' ? NOT_DETERMINED : DENIED);
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('permission', () => {
  it('is undetermined before the first prompt', async () => {
    expect(await createGateway().getPermission()).toBe('undetermined');
  });

  it('rejects registration when the user refuses', async () => {
    answerPrompt(DENIED);

    await expect(createGateway().register()).rejects.toThrow('denied');
  });

  it('stays denied after a restart', async () => {
    const storage = createMemoryStorage();
    answerPrompt(DENIED);
    await createGateway(storage)
      .register()
      .catch(() => {});

    expect(await createGateway(storage).getPermission()).toBe('denied');
  });

  it('does not prompt when it is already granted', async () => {
    setAuthorizationStatus(AUTHORIZED);

    await createGateway().register();

    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('keeps the device token across a restart', async () => {
    const storage = createMemoryStorage();
    answerPrompt(AUTHORIZED);
    const expectedToken = await createGateway(storage).register();

    expect(await createGateway(storage).register()).toBe(expectedToken);
  });
});

describe('display', () => {
  it('creates the channel first', async () => {
    await createGateway().displayNotification(localNotification);

    expect(notifee.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      notifee.displayNotification.mock.invocationCallOrder[0],
    );
  });

  it('opens the app with the URL on a tap', async () => {
    await createGateway().displayNotification(localNotification);

    expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
      data: {url: PLACE_URL},
      android: {channelId: 'badge', pressAction: {id: 'default'}},
    });
  });

  it('keeps markup in a place name as text', async () => {
    await createGateway().displayNotification({
      ...localNotification,
      body: 'B&B <b>',
    });

    expect(notifee.displayNotification.mock.calls[0][0].body).toBe(
      Platform.select({ios: 'B&B <b>', android: 'B&amp;B &lt;b>'}),
    );
  });
});

describe('taps', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a tap from %s',
    async handlerName => {
      const {listener} = await subscribeToPresses(createGateway());

      await emitEvent(notifee[handlerName]);

      expect(listener.mock.calls).toEqual([[PLACE_URL]]);
    },
  );

  it('ignores a dismissal', async () => {
    const {listener} = await subscribeToPresses(createGateway());

    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('holds a tap until there is a subscriber', async () => {
    const gateway = createGateway();
    await emitEvent(notifee.onBackgroundEvent);

    const {listener} = await subscribeToPresses(gateway);

    expect(listener.mock.calls).toEqual([[PLACE_URL]]);
  });

  it('reports a launch tap that arrives twice only once', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: pressedNotification,
    });
    const {listener} = await subscribeToPresses(createGateway());
    const callsBeforeEvent = [...listener.mock.calls];

    await emitEvent(notifee.onForegroundEvent);

    expect(callsBeforeEvent).toEqual([[PLACE_URL]]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a tap to a later subscriber', async () => {
    const gateway = createGateway();
    const {unsubscribe} = await subscribeToPresses(gateway);
    await emitEvent(notifee.onForegroundEvent);
    unsubscribe();

    const {listener} = await subscribeToPresses(gateway);

    expect(listener).not.toHaveBeenCalled();
  });
});
