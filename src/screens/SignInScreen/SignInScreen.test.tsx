import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {memberAtom} from '@/atoms/session';
import {mockHardwareBack, pressButton} from '@/testing/actions';
import {PLACE_ID, buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';
import {startReviewServer} from '@/testing/reviewServer';

beforeEach(() => {
  jest.useFakeTimers();
});

async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitEmail(email) {
  const context = await renderScreen('SignIn', {
    params: {reviewPlaceId: PLACE_ID},
  });
  await fillField('E-mail address', email);
  await pressButton('Send code');
  return context;
}

async function reachCodeStep() {
  mockServer.onPost('/auth/request').reply(204);
  const context = await submitEmail('giulia@example.com');
  await screen.findByText('Check your e-mail');
  return context;
}

async function submitCode(status, body) {
  mockServer.onPost('/auth/verify').reply(status, body);
  await fillField('6-digit code', '048 213');
  await pressButton('Sign in');
}

describe('the e-mail step', () => {
  it('sends nothing for an incomplete address', async () => {
    await submitEmail('giulia@example');

    expect(await screen.findByText(/^Enter an address/)).toBeOnTheScreen();
    expect(mockServer.history.post).toEqual([]);
  });

  it.each([
    [422, 'validation_failed', /^Enter an address/],
    [429, 'rate_limited', /You can try again \w+ at/],
    [503, 'mail_unavailable', /couldn’t send the e-mail/],
  ])('explains %i %s', async (status, code, expectedMessage) => {
    mockServer
      .onPost('/auth/request')
      .reply(status, {code}, {'retry-after': '60'});

    await submitEmail('giulia@example.com');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it.each([
    [422, 'invalid_code', /isn’t right/],
    [422, 'expired_code', /no longer works/],
    [403, 'account_suspended', /suspended/],
  ])('explains %i %s', async (status, code, expectedMessage) => {
    await reachCodeStep();

    await submitCode(status, {code});

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stores the token', async () => {
    startReviewServer();
    const {adapters} = await reachCodeStep();

    await submitCode(200, {token: 'new-token', user: buildUser()});

    await screen.findByText('How accessible was it?');
    expect(await adapters.tokenStorage.getToken()).toBe('new-token');
  });

  it('sends a new code on request', async () => {
    await reachCodeStep();

    await pressButton('Send a new code');

    expect(await screen.findByText(/^We sent a new code/)).toBeOnTheScreen();
    expect(mockServer.history.post).toHaveLength(2);
  });

  it('goes back to the typed address', async () => {
    await reachCodeStep();

    await pressButton('Back');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      'giulia@example.com',
    );
  });

  it('goes back to the address on Back only on Android', async () => {
    const pressBack = mockHardwareBack();
    await reachCodeStep();

    await pressBack();

    expect(screen.queryAllByLabelText('E-mail address')).toHaveLength(
      Platform.select({android: 1, ios: 0}),
    );
  });

  it('reopens after a restart and still leads to the review form', async () => {
    startReviewServer();
    const {adapters} = await reachCodeStep();
    await screen.unmount();
    await renderScreen('Map', {adapters});

    await submitCode(200, {token: 'new-token', user: buildUser()});

    expect(await screen.findByText('How accessible was it?')).toBeOnTheScreen();
  });

  it('is dropped once its code has expired', async () => {
    const {adapters} = await reachCodeStep();
    await screen.unmount();
    jest.setSystemTime(Date.now() + 10 * 60_000);

    await renderScreen('SignIn', {adapters});

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});

describe('the display name', () => {
  it('is requested, with the terms, on the first sign-in', async () => {
    await reachCodeStep();

    await submitCode(200, {
      token: 'new-token',
      user: buildUser({displayName: null}),
    });

    expect(
      await screen.findByRole('button', {name: 'Read the terms'}),
    ).toBeOnTheScreen();
  });

  it('can be changed later', async () => {
    mockServer
      .onPatch('/me', {displayName: 'Giuli'})
      .reply(200, buildUser({displayName: 'Giuli'}));
    const {store} = await renderScreen('DisplayName', {member: buildUser()});
    await fillField('Display name', ' Giuli ');

    await pressButton('Save');

    await waitFor(() =>
      expect(store.get(memberAtom).displayName).toBe('Giuli'),
    );
  });

  it('is not abandoned without a question', async () => {
    await renderScreen('DisplayName', {member: buildUser()});
    await fillField('Display name', 'Giuli');

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('stays in its field when saving fails', async () => {
    mockServer.onPatch('/me').reply(500);
    await renderScreen('DisplayName', {member: buildUser()});
    await fillField('Display name', 'Giuli');

    await pressButton('Save');

    await screen.findByText(/^Something went wrong/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Giuli');
  });
});
