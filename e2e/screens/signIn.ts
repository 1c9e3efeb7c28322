import {createEmail} from '../support/backend';
import {revokeToken} from '../support/review';
import {
  type Context,
  PLACE,
  tapButton,
  waitForText,
  startReview,
  openProfile,
} from '../support/reviewScenarios';
import {defineScreens} from '../support/screenshots';

async function openSignIn({page, phone, backend, t}: Context) {
  const place = await backend.createPlace(PLACE);
  await phone.launch({near: place, placeId: place.id});
  await tapButton(page, t('card:writeReview'));
}

async function requestCode(context: Context, email = createEmail()) {
  const {page, t} = context;
  await openSignIn(context);
  await page.getByLabel(t('signIn:email.label')).fill(email);
  await tapButton(page, t('signIn:email.submit'));
  return email;
}

async function submitCode({page, t}: Context, code: string) {
  await page.getByLabel(t('signIn:code.label'), {exact: true}).fill(code);
  await tapButton(page, t('signIn'));
}

defineScreens('signIn', {
  email: openSignIn,
  invalidEmail: context => requestCode(context, 'giulia@example'),
  offline: async context => {
    const {page, phone, t} = context;
    await openSignIn(context);
    await phone.update({isOnline: false});
    await page.getByLabel(t('signIn:email.label')).fill(createEmail());
    await tapButton(page, t('signIn:email.submit'));
    await waitForText(page, t('errors.offline'));
  },
  expired: async context => {
    const {page, backend, t} = context;
    const {member} = await startReview(context);
    await revokeToken(backend, member);
    await tapButton(page, t('review:post'));
    await waitForText(page, t('signIn:email.title.expired'));
  },
  code: async context => {
    const {page, t} = context;
    await requestCode(context);
    await page.getByLabel(t('signIn:code.label'), {exact: true}).fill('048');
  },
  wrongCode: async context => {
    await requestCode(context);
    await submitCode(context, '048213');
    await waitForText(context.page, context.t('signIn:code.wrong'));
  },
  firstName: async context => {
    const email = await requestCode(context);
    await submitCode(context, await context.backend.readSignInCode(email));
    await waitForText(context.page, context.t('signIn:name.title'));
  },
  editName: async context => {
    const {page, phone, backend, t} = context;
    await phone.launch({member: await backend.createMember()});
    await openProfile(context);
    await tapButton(page, t('profile:editLabel'));
  },
});
