import {expect} from '../support/fixtures';
import {type Scenario, defineScreens} from '../support/screenshots';

type Context = Parameters<Scenario>[0];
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

async function waitForText({page}: Context, text: string) {
  await expect(page.getByText(text).first()).toBeVisible();
}

/** Returns the loading and error scenarios of the screen that requests `path`. */
function defineRequestStates(
  name: string,
  path: string,
  getTitle: (context: Context) => string,
): Record<string, Scenario> {
  return {
    [`${name}-loading`]: async context => {
      await context.page.route(`**${path}`, () => {});
      await openProfile(context, 'moderator', getTitle(context));
    },
    [`${name}-error`]: async context => {
      await context.page.route(`**${path}`, route =>
        route.fulfill({status: 503}),
      );
      await openProfile(context, 'moderator', getTitle(context));
      await waitForText(context, context.t('errors.tryAgain'));
    },
  };
}

defineScreens('account', {
  'profile-visitor': context => openProfile(context, 'visitor'),
  'profile-member': context => openProfile(context, 'sampleMember'),
  'profile-new-member': context => openProfile(context, 'newMember'),
  'sign-out': context =>
    openProfile(context, 'newMember', context.t('profile:signOut.action')),
  about: context =>
    openProfile(context, 'visitor', context.t('profile:about.title')),
  needs: async context => {
    const {page, t} = context;
    await openProfile(context, 'visitor', t('needs:title'));
    await page
      .getByRole('radio', {name: t('needs:mobilityAid.powerWheelchair')})
      .tap();
    await page.getByRole('switch', {name: t('needs:needsToilet')}).tap();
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
    await page.getByRole('textbox').fill('DELETE');
    await page
      .getByRole('button', {name: t('profile:deleteAccount.confirm')})
      .tap();
    await waitForText(context, t('profile:deleteAccount.doneTitle'));
  },
  settings: async context => {
    await openProfile(
      context,
      'newMember',
      context.t('notifications:settings.title'),
    );
    await waitForText(context, context.t('notifications:settings.delay'));
  },
  'settings-refused': context =>
    openProfile(
      context,
      'newMember',
      context.t('notifications:settings.title'),
      context.t('notifications:permission.undetermined.action'),
    ),
  'settings-offline': async context => {
    const {page, phone, t} = context;
    await openProfile(context, 'newMember');
    await phone.update({isOnline: false});
    await page
      .getByRole('button', {name: t('notifications:settings.title')})
      .tap();
    await waitForText(context, t('errors.offline'));
  },
  updates: async ({page, phone, backend, t}) => {
    const place = await backend.createPlace({name: 'Caffè del Portico'});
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
    await waitForText(context, context.t('moderation:restore.action'));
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
  ...defineRequestStates('updates', '/notifications', ({t}) =>
    t('notifications:updates.title'),
  ),
  ...defineRequestStates('settings', '/prefs', ({t}) =>
    t('notifications:settings.title'),
  ),
  ...defineRequestStates('moderation', '/mod/reports', ({t}) =>
    t('moderation:title'),
  ),
});
