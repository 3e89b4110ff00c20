import { TEST_LOGINS } from '../../dev/stack/testLogins';
import {
  DESKTOP,
  getButton,
  getField,
  PHONE,
  startSession,
  submitSignIn,
  test,
} from '../support/backoffice';
import { expect } from '../support/test';

const NEW_PASSWORD = 'olive harbour thunder';

for (const [deviceName, device] of Object.entries({ desktop: DESKTOP, phone: PHONE })) {
  test.describe(`on a ${deviceName}`, () => {
    test.use(device);

    test('an invited colleague joins through the mailed link', async ({
      page,
      context,
      control,
    }) => {
      await startSession(page.request, 'administrator');
      await page.goto('staff');
      await getField(page, 'Email').fill('maria@example.com');
      await getButton(page, 'Send the invitation').click();
      await expect(page.getByText('Invitation sent to maria@example.com')).toBeVisible();
      const { links } = await control.waitForMail('maria@example.com');
      await context.clearCookies();

      await page.goto(links[0]);
      await getField(page, 'New password').fill(NEW_PASSWORD);
      await getButton(page, 'Accept the invitation').click();

      await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
      const account = await page.request.get('/admin/auth/me');
      expect(await account.json()).toMatchObject({ email: 'maria@example.com', role: 'editor' });
    });

    test('a password set through the mailed reset link signs in', async ({
      page,
      context,
      control,
    }) => {
      const { email } = TEST_LOGINS.editor;
      await page.goto('');
      await page.getByRole('link', { name: 'Forgot your password?' }).click();
      await expect(getButton(page, 'Send the link')).toBeVisible();
      await getField(page, 'Email').fill(email);
      await getButton(page, 'Send the link').click();
      await page.goto((await control.waitForMail(email)).links[0]);
      await getField(page, 'New password').fill(NEW_PASSWORD);
      await getButton(page, 'Save and sign in').click();
      await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
      await context.clearCookies();

      await page.reload();
      await submitSignIn(page, { email, password: NEW_PASSWORD });

      await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
    });
  });
}

test('signing in opens the page that was asked for', async ({ page }) => {
  await page.goto('records/cameras');

  await submitSignIn(page, TEST_LOGINS.editor);

  await expect(page.getByRole('heading', { name: 'Cameras' })).toBeVisible();
});

test('a wrong password is reported', async ({ page }) => {
  await page.goto('sign-in');

  await submitSignIn(page, { email: 'nobody@example.com', password: NEW_PASSWORD });

  await expect(page.getByRole('alert')).toHaveText('The email or the password is wrong.');
});

test('signing out ends the session', async ({ page }) => {
  await startSession(page.request, 'editor');
  await page.goto('');

  await getButton(page, 'Account and language').click();
  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect((await page.request.get('/admin/auth/me')).status()).toBe(401);
});

test('an editor is kept out of the staff page', async ({ page }) => {
  await startSession(page.request, 'editor');

  await page.goto('staff');

  await expect(page.getByText('For administrators only')).toBeVisible();
});

test('an administrator deactivates a colleague', async ({ page }) => {
  await startSession(page.request, 'administrator');
  await page.goto('staff');

  await getButton(page, 'Actions for editor@example.com').click();
  await page.getByRole('menuitem', { name: 'Deactivate' }).click();

  await expect(page.getByRole('row', { name: 'editor@example.com' })).toContainText('Deactivated');
});
