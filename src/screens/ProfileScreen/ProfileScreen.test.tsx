import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {memberIdAtom} from '@/atoms/session';
import {enqueueReviewAtom} from '@/features/reviewQueue/queue';
import {allEntriesAtom} from '@/features/reviewQueue/storage';
import {pressButton} from '@/testing/actions';
import {buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';
import {buildDraft} from '@/testing/reviewQueue';

const member = buildUser();

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await fireEvent.press(
    screen.getAllByRole('button', {name: 'Sign out'}).at(-1),
  );
  await screen.findByText('Welcome to Varco');
}

describe('menu', () => {
  it.each([
    /^My needs/,
    'Saved places',
    /^Navigation app/,
    'About and privacy',
  ])('offers %s to a visitor', async name => {
    await renderScreen('Profile');

    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  });

  it('hides the moderation queue from a member', async () => {
    await renderScreen('Profile', {member});
    await screen.findByText(member.email);

    expect(screen.queryByText('Moderation queue')).toBeNull();
  });

  it('offers the moderation queue once the server reports the role', async () => {
    mockServer.onGet('/me').reply(200, {...member, role: 'moderator'});

    await renderScreen('Profile', {member});

    expect(await screen.findByText('Moderation queue')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function expectTokenDeleted(adapters) {
    await waitFor(async () =>
      expect(await adapters.tokenStorage.getToken()).toBeNull(),
    );
  }

  it('revokes the token', async () => {
    mockServer.onDelete('/auth/token').reply(204);
    await renderScreen('Profile', {member});

    await signOut();

    await waitFor(() => expect(mockServer.history.delete).toHaveLength(1));
    expect(mockServer.history.delete[0].headers.Authorization).toBe(
      `Bearer token-${member.id}`,
    );
  });

  it.each([204, 401])('deletes the stored token after a %i', async status => {
    mockServer.onDelete('/auth/token').reply(status);
    const {adapters} = await renderScreen('Profile', {member});

    await signOut();

    await expectTokenDeleted(adapters);
  });

  it('revokes the token at the next launch when the server was unreachable', async () => {
    mockServer.onDelete('/auth/token').networkErrorOnce();
    const {adapters} = await renderScreen('Profile', {member});
    await signOut();
    await screen.unmount();
    mockServer.onDelete('/auth/token').reply(204);

    await renderScreen('Profile', {adapters});

    await expectTokenDeleted(adapters);
    expect(mockServer.history.delete).toHaveLength(2);
  });

  it('closes the socket', async () => {
    const {adapters} = await renderScreen('Profile', {member});
    const disconnect = adapters.liveConnection.connect.mock.results[0].value;

    await signOut();

    expect(disconnect).toHaveBeenCalled();
  });

  it('drops the member’s cached responses', async () => {
    mockServer.onGet('/me').reply(200, member);
    const {queryClient} = await renderScreen('Profile', {member});

    await signOut();

    expect(
      queryClient.getQueriesData({queryKey: ['session', member.id]}),
    ).toEqual([]);
  });
});

describe('sign-out with a queued review', () => {
  async function openSignOutSheet() {
    mockServer.onPost('/reviews').networkError();
    const context = await renderScreen('Profile', {
      member,
      initializeStore: store => store.set(enqueueReviewAtom, buildDraft()),
    });
    await pressButton('Sign out');
    return context;
  }

  it('warns that the review will be lost', async () => {
    await openSignOutSheet();

    expect(screen.getByText(/^1 review hasn’t been sent/)).toBeOnTheScreen();
  });

  it('keeps the review on Cancel', async () => {
    const {store} = await openSignOutSheet();

    await pressButton('Cancel');

    expect(store.get(allEntriesAtom)).toHaveLength(1);
  });

  it('discards the review on confirmation', async () => {
    const {store} = await openSignOutSheet();

    await pressButton('Discard and sign out');

    expect(store.get(allEntriesAtom)).toEqual([]);
  });
});

describe('account deletion', () => {
  async function submitDeletion(text) {
    await pressButton('Delete account');
    await fireEvent.changeText(
      await screen.findByLabelText('Type DELETE to confirm'),
      text,
    );
    await pressButton('Delete my account');
  }

  it('sends no request until DELETE is typed', async () => {
    await renderScreen('Profile', {member});

    await submitDeletion('yes');

    await screen.findByText('Type or dictate the word DELETE first.');
    expect(mockServer.history.delete).toEqual([]);
  });

  it('ends the session', async () => {
    mockServer.onDelete('/me').reply(204);
    const {store} = await renderScreen('Profile', {member});

    await submitDeletion('delete');

    await waitFor(() => expect(store.get(memberIdAtom)).toBeNull());
  });

  it('keeps the session when the request fails', async () => {
    mockServer.onDelete('/me').reply(503);
    const {store} = await renderScreen('Profile', {member});

    await submitDeletion('DELETE');

    await screen.findByText(/went wrong on our side/);
    expect(store.get(memberIdAtom)).toBe(member.id);
  });
});
