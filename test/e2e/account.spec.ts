import { expectAccessible } from '../browser/accessibility';
import { enterCode, requestCode, signIn, unusedEmail } from '../browser/account';
import { expect, test } from '../browser/fixtures';
import { openInSettings } from '../browser/photos';

test.use({ start: 'firstFix' });

const press = (page, name) => page.getByRole('button', { name }).click();

test('from a mistyped sign-in, through a refusal and a lost session, to another account and its deletion', async ({
  page,
  panel,
  consoleErrors,
}) => {
  consoleErrors.allow(/status of 401/);
  const [email, other] = [unusedEmail(), unusedEmail()];
  const [status, dialog] = [page.getByTestId('sync-status'), page.getByRole('dialog')];
  const shows = (text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

  await test.step('signing in', async () => {
    await openInSettings(page, 'Sign in');
    await press(page, 'Send code');
    await shows('Enter an e-mail address');
    await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await press(page, 'Use my own server');
    await page.getByRole('textbox', { name: 'Server address' }).fill('ftp://');
    await press(page, 'Send code');
    await shows('Enter the server’s address');
    await expectAccessible(page);
    expect(await panel.networkRequests()).toBe(0);

    await page.getByRole('textbox', { name: 'Server address' }).clear();
    await panel.setAirplaneMode(true);
    await press(page, 'Send code');
    await shows('There is no connection.');
    await panel.setAirplaneMode(false);
    const code = await requestCode(page, email);
    await panel.within('Mail', (section) => expect(section).toContainText(code));
    await enterCode(page, code === '000000' ? '000001' : '000000');
    await shows('That code is not right.');
    await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
    await press(page, 'Done');
    await expect(status).toContainText(/Up to date.*Last synced today/);
  });

  await test.step('a row damaged on the way is refused, and goes up when tried again', async () => {
    const damaged = { postData: '{"marks":[{}]}' };
    await page.route(
      '**/sync/push',
      (route) =>
        route.continue({
          ...damaged,
          headers: { ...route.request().headers(), 'content-encoding': undefined },
        }),
      { times: 1 },
    );
    await page.getByRole('radio', { name: 'Imperial' }).click();
    await press(page, '1 change refused by the server');
    await shows('A setting');
    await press(dialog, 'Try again');
    await expect(page.getByText('refused by the server')).toBeHidden();
  });

  await test.step('a session that has ended', async () => {
    const authorization = 'Bearer ended';
    await page.route('**/sync/pull*', (route) => route.continue({ headers: { authorization } }), {
      times: 1,
    });
    await page.route('**/auth/refresh', (route) =>
      route.continue({
        headers: { 'content-type': 'application/json' },
        postData: '{"refreshToken":"ended"}',
      }),
    );
    await press(page, 'Sync now');
    await expect(status).toContainText('Your session has ended');
    await expectAccessible(page);
    await press(page, 'Sign in again');
    await signIn(page, email);
    await press(page, 'Done');
    await press(page, 'Restore from cloud');
    await shows('Everything in the cloud is now on this device');
  });

  await test.step('another account', async () => {
    await press(page, 'Sign out');
    await press(dialog.or(page.getByRole('alertdialog')), 'Sign out');
    await press(page, 'Sign in');
    await signIn(page, other);
    await shows(`belongs to ${email}`);
    await press(dialog, 'Bring the history along');
    await press(page, 'Done');
    await shows(other);

    await press(page, 'Delete account');
    await press(dialog.or(page.getByRole('alertdialog')), 'Delete account');
    await shows('Your history is on this device only.');
  });
});
