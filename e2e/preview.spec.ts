import {createEmail} from './support/backend';
import {expect, test} from './support/fixtures';

test('the base map draws the tiles of the imported extract', async ({
  page,
  phone,
}) => {
  const tileResponse = page.waitForResponse(/\/dev\/tiles\/15\//);

  await phone.launch({isBaseMapVisible: true});

  expect(await (await tileResponse).text()).toContain('Via ');
  await expect(page.locator('[data-is-drawing=false]')).toBeVisible();
});

test('a sign-in code arrives as a banner at phone width', async ({
  page,
  phone,
  backend,
}) => {
  const email = createEmail();
  const mailboxResponse = page.waitForResponse('/dev/mailbox');
  await phone.launch({areBannersVisible: true});
  await mailboxResponse;

  await backend.call('POST', '/auth/request', {body: {email}});

  await expect(
    page.getByText(await backend.readSignInCode(email)),
  ).toBeVisible();
});

test('a test login in the side panel signs the framed app in', async ({
  page,
}) => {
  await page.setViewportSize({width: 1200, height: 900});
  await page.goto('/');
  const app = page.frameLocator('iframe');
  // The login reloads the frame, and only the signed-in app requests the member.
  const memberRequest = page.waitForRequest('/me', {timeout: 30_000});

  await page.getByRole('button', {name: 'Giulia, member'}).click();
  await memberRequest;
  await app.getByRole('button', {name: 'Profile'}).click();

  await expect(app.getByText('giulia@example.com')).toBeVisible();
});
