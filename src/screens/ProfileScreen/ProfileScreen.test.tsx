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
  it('revokes the token', async () => {
    mockServer.onDelete('/auth/token').reply(204);
    await renderScreen('Profile', {member});

    await signOut();

    await waitFor(() => expect(mockServer.history.delete).toHaveLength(1));
    expect(mockServer.history.delete[0].headers.Authorization).toBe(
      `Bearer token-${member.id}`,
    );
  });

  it('deletes the stored token', async () => {
    const {adapters} = await renderScreen('Profile', {member});

    await signOut();

    expect(await adapters.tokenStorage.getToken()).toBeNull();
  });

  it('revokes the token at the next launch when the server was unreachable', async () => {
    mockServer.onDelete('/auth/token').networkErrorOnce();
    const {adapters} = await renderScreen('Profile', {member});
    await signOut();
    await screen.unmount();
    mockServer.onDelete('/auth/token').reply(204);

    await renderScreen('Profile', {adapters});

    await waitFor(() => expect(mockServer.history.delete).toHaveLength(2));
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
  async function openSignOutSheet(draft = buildDraft()) {
    mockServer.onPut(/^\/reviews/).networkError();
    mockServer.onPost('/reviews').networkError();
    const context = await renderScreen('Profile', {
      member,
      initializeStore: store => store.set(enqueueReviewAtom, draft),
    });
    await pressButton('Sign out');
    return context;
  }

  it('warns that the review will be lost', async () => {
    await openSignOutSheet();

    expect(
      screen.getByText(/^1 review .* will be lost.* deleted there/),
    ).toBeOnTheScreen();
  });

  it('says that the review of a queued edit stays online', async () => {
    await openSignOutSheet(buildDraft({}, {isPosted: true}));

    expect(screen.getByText(/^1 posted review stays online/)).toBeOnTheScreen();
  });

  it('keeps the review on Cancel', async () => {
    const {store} = await openSignOutSheet();

    await pressButton('Cancel');

    expect(store.get(allEntriesAtom)).toHaveLength(1);
  });

  it('discards the review on confirmation', async () => {
    const {store} = await openSignOutSheet();

    await pressButton('Discard and sign out');

    await waitFor(() => expect(store.get(allEntriesAtom)).toEqual([]));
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
