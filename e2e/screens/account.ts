import {expect} from '@playwright/test';

import {failRequests, stallRequests} from '../support/network';
import {
  type Context,
  LONG_NAME,
  leaveSignIn,
  queueEdit,
  queueReview,
  tapButton,
  waitForText,
} from '../support/reviewScenarios';
import {type Scenario, defineScreens} from '../support/screenshots';

const TOAST_TIMEOUT_MS = 10_000;

type User = 'visitor' | 'newMember' | 'sampleMember' | 'moderator';

const MEMBER_OPTIONS = {
  newMember: {displayName: 'Maria Antonietta Della Rovere'},
  sampleMember: {email: 'giulia@example.com', displayName: 'Giulia'},
  moderator: {role: 'moderator'},
};

/** Opens Profile as `user`, then presses the buttons named `buttonNames` in order. */
async function openProfile(
  {page, phone, backend, t}: Context,
  user: User,
  ...buttonNames: string[]
) {
  const member =
    user === 'visitor'
      ? undefined
      : await backend.createMember(MEMBER_OPTIONS[user]);
  await phone.launch({
    member,
    locationStatus: 'denied',
    pushPromptAnswer: 'denied',
  });
  for (const name of [t('profile:title'), ...buttonNames]) {
    await page.getByRole('button', {name}).tap();
  }
}

function scrollToText({page}: Context, text: string) {
  return page
    .getByText(text, {exact: true})
    .evaluate(element => element.scrollIntoView());
}

async function openChangedNeeds(context: Context) {
  const {page, t} = context;
  await openProfile(context, 'visitor', t('needs:title'));
  await page
    .getByRole('radio', {name: t('needs:mobilityAid.powerWheelchair')})
    .tap();
  await page.getByRole('switch', {name: t('needs:needsToilet')}).tap();
}

async function submitDeletion(context: Context) {
  const {page, t} = context;
  await page.getByRole('textbox').fill('DELETE');
  await tapButton(page, t('profile:deleteAccount.confirm'));
}

async function openSignOutWarning({page, t}: Context) {
  await page.getByRole('button', {name: t('profile:title')}).tap();
  // The toast repeats the row's label, and would be audited while it fades.
  await expect(
    page
      .getByText(t('review:queue.queued'), {exact: true})
      .filter({visible: true}),
  ).toHaveCount(1, {timeout: TOAST_TIMEOUT_MS});
  await tapButton(page, t('profile:signOut.action'));
}

/** Returns the loading, error and signed-out scenarios of the screen that requests `url`. */
function defineRequestStates(
  name: string,
  url: string,
  getTitle: (context: Context) => string,
): Record<string, Scenario> {
  return {
    [`${name}-loading`]: async context => {
      await stallRequests(context.page, url);
      await openProfile(context, 'moderator', getTitle(context));
    },
    [`${name}-error`]: async context => {
      await failRequests(context.page, url);
      await openProfile(context, 'moderator', getTitle(context));
      await waitForText(context.page, context.t('errors.tryAgain'));
    },
    [`${name}-signed-out`]: async context => {
      const {page, t} = context;
      await openProfile(context, 'moderator');
      await failRequests(page, url, 401);
      await page.getByRole('button', {name: getTitle(context)}).tap();
      await leaveSignIn(context);
      await waitForText(page, t('signedOutTitle'));
    },
  };
}

defineScreens('account', {
  'profile-visitor': context => openProfile(context, 'visitor'),
  'profile-member': context => openProfile(context, 'sampleMember'),
  'profile-new-member': context => openProfile(context, 'newMember'),
  'sign-out': context =>
    openProfile(context, 'newMember', context.t('profile:signOut.action')),
  'sign-out-queued': async context => {
    await queueReview(context);
    await openSignOutWarning(context);
  },
  'sign-out-queued-edit': async context => {
    await queueEdit(context);
    await openSignOutWarning(context);
  },
  about: context =>
    openProfile(context, 'visitor', context.t('profile:about.title')),
  'about-privacy': async context => {
    await openProfile(context, 'visitor', context.t('profile:about.title'));
    await scrollToText(context, context.t('profile:privacy.title'));
  },
  'about-credits': async context => {
    await openProfile(context, 'visitor', context.t('profile:about.title'));
    await scrollToText(context, context.t('profile:contact.title'));
  },
  needs: openChangedNeeds,
  'needs-leave': async context => {
    await openChangedNeeds(context);
    await tapButton(context.page, context.t('back'));
  },
  'needs-clear': async context => {
    const {page, t} = context;
    await openChangedNeeds(context);
    await tapButton(page, t('save'));
    await page.getByRole('button', {name: t('needs:title')}).tap();
    await tapButton(page, t('needs:clear.action'));
  },
  'delete-mismatch': context =>
    openProfile(
      context,
      'newMember',
      context.t('profile:deleteAccount.title'),
      context.t('profile:deleteAccount.confirm'),
    ),
  'delete-done': async context => {
    const {page, t} = context;
    await openProfile(context, 'newMember', t('profile:deleteAccount.title'));
    await submitDeletion(context);
    await waitForText(page, t('profile:deleteAccount.doneTitle'));
  },
  'delete-offline': async context => {
    const {page, phone, t} = context;
    await openProfile(context, 'newMember', t('profile:deleteAccount.title'));
    await phone.update({isOnline: false});
    await submitDeletion(context);
    await waitForText(page, t('errors.offline'));
  },
  settings: async context => {
    await openProfile(
      context,
      'newMember',
      context.t('notifications:settings.title'),
    );
    await waitForText(context.page, context.t('notifications:settings.delay'));
  },
  'settings-refused': context =>
    openProfile(
      context,
      'newMember',
      context.t('notifications:settings.title'),
      context.t('notifications:permission.undetermined.action'),
    ),
  'settings-not-saved': async context => {
    const {page, t} = context;
    await openProfile(context, 'newMember', t('notifications:settings.title'));
    await waitForText(page, t('notifications:settings.delay'));
    await failRequests(page, '**/prefs');
    await page.getByRole('switch').first().tap();
    await waitForText(page, t('errors.unexpected'));
  },
  'settings-offline': async context => {
    const {page, phone, t} = context;
    await openProfile(context, 'newMember');
    await phone.update({isOnline: false});
    await page
      .getByRole('button', {name: t('notifications:settings.title')})
      .tap();
    await waitForText(context.page, t('errors.offline'));
  },
  updates: async ({page, phone, backend, t}) => {
    const place = await backend.createPlace({name: LONG_NAME});
    const [firstReview] = await backend.createReviews(place, [5, 5, 5, 5, 5]);
    const member = firstReview!.author;
    await backend.sendNotification(member, 'reminder');
    await phone.launch({member, near: place});
    await page.getByRole('button', {name: t('profile:title')}).tap();
    await page
      .getByRole('button', {name: t('notifications:updates.title')})
      .tap();
  },
  'updates-empty': context =>
    openProfile(context, 'newMember', context.t('notifications:updates.title')),
  moderation: async context => {
    await openProfile(context, 'moderator', context.t('moderation:title'));
    await waitForText(context.page, context.t('moderation:restore.action'));
  },
  'moderation-remove': async context => {
    const {page, t} = context;
    await openProfile(context, 'moderator', t('moderation:title'));
    await page
      .getByRole('button', {name: t('moderation:remove.action')})
      .first()
      .tap();
  },
  'moderation-empty': async context => {
    await context.page.route('**/mod/reports', route =>
      route.fulfill({json: {reports: [], nextCursor: null}}),
    );
    await openProfile(context, 'moderator', context.t('moderation:title'));
  },
  ...defineRequestStates('updates', '**/notifications', ({t}) =>
    t('notifications:updates.title'),
  ),
  ...defineRequestStates('settings', '**/prefs', ({t}) =>
    t('notifications:settings.title'),
  ),
  ...defineRequestStates('moderation', '**/mod/reports', ({t}) =>
    t('moderation:title'),
  ),
});
