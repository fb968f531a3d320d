import {randomUUID} from 'node:crypto';
import {enableMfa, generateTotpCode, getWrongCode, readMailedCode} from '../support/auth';
import {createTestUser, TEST_PASSWORD} from '../support/backend';
import {expect, expectSynced, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {blockApi, getButton, getVisibleText, tapButton} from '../support/page';
import {fillField, openSetting, renameBusiness, signOutFromSettings} from '../support/settings';
import {signIn, submitSignInForm} from '../support/signIn';

const CODE_LABEL = '6桁のコード';
const NEW_PASSWORD = 'maple invoice harbour lamp';

async function enterMailedCode(page, backend, email) {
  await page.getByLabel(CODE_LABEL).waitFor();
  await fillField(page, CODE_LABEL, readMailedCode(backend, email));
}

test('sign-up with the e-mailed code leads to onboarding', async ({page, backend}) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/app.html');
  await tapButton(page, '無料でアカウントを作る');
  await expectFinishedScreen(page, 'signIn/sign-up');

  await fillField(page, 'メールアドレス', ` ${email.toUpperCase()} `);
  await fillField(page, 'パスワード', TEST_PASSWORD);
  await tapButton(page, '確認コードを送る');
  await enterMailedCode(page, backend, email);
  await tapButton(page, '今はしない');

  await expect(page.getByLabel('屋号またはお名前')).toBeVisible();
});

test('sign-up shows each field’s error beside it', async ({page}) => {
  await page.goto('/app.html');
  await tapButton(page, '無料でアカウントを作る');

  await fillField(page, 'メールアドレス', 'name@example');
  await fillField(page, 'パスワード', 'short');
  await tapButton(page, '確認コードを送る');

  await expect(page.getByRole('alert')).toHaveText([/name@example.com/, /8文字以上/]);
});

test('a wrong password is refused with a message', async ({page, backend}) => {
  const {email} = await createTestUser(backend);
  await page.goto('/app.html');

  await submitSignInForm(page, {email, password: NEW_PASSWORD});

  await expect(page.getByRole('alert')).toContainText('メールアドレスかパスワードが違います');
  await expectFinishedScreen(page, 'signIn/wrong-password');
});

test('a password reset signs the user in', async ({page, backend}) => {
  const {email} = await createTestUser(backend);
  await page.goto('/app.html');
  await fillField(page, 'メールアドレス', email);

  await tapButton(page, 'パスワードを忘れた方');
  await fillField(page, '新しいパスワード', NEW_PASSWORD);
  await tapButton(page, '確認コードを送る');
  await enterMailedCode(page, backend, email);
  await tapButton(page, '今はしない');

  await expectSynced(page);
});

test('@acceptance 11: with an authenticator app, sign-in needs its code and refuses a wrong one', async ({
  page,
  openHome,
}) => {
  const user = await openHome();
  await openSetting(page, /セキュリティ/);
  await expect(page.getByRole('radio', {name: /使わない/})).toBeChecked();
  await expectFinishedScreen(page, 'signIn/security');
  await page.getByRole('radio', {name: /認証アプリ/}).click();
  await fillField(page, 'パスワード', user.password);
  await tapButton(page, '次へ');
  await expect(page.getByRole('img', {name: '認証アプリ用のQRコード'})).toBeVisible();
  await expectFinishedScreen(page, 'signIn/authenticator-setup');
  const secret = (await page.getByTestId('totp-key').innerText()).replace(/\s/g, '');
  await fillField(page, CODE_LABEL, generateTotpCode(secret, -1));
  await expect(page.getByTestId('recovery-code')).toHaveCount(10);
  await expectFinishedScreen(page, 'signIn/recovery-codes');
  await tapButton(page, '保存しました');
  await tapButton(page, '戻る');
  await signOutFromSettings(page);

  await submitSignInForm(page, user);
  await fillField(page, CODE_LABEL, getWrongCode(generateTotpCode(secret)));
  await expect(page.getByRole('alert')).toContainText('コードが違います');
  await expectFinishedScreen(page, 'signIn/wrong-authenticator-code');
  await fillField(page, CODE_LABEL, generateTotpCode(secret));

  await expectSynced(page);
});

test('with e-mailed codes turned on, sign-in asks for one', async ({page, backend, openHome}) => {
  const user = await openHome();
  await openSetting(page, /セキュリティ/);
  await page.getByRole('radio', {name: /メールのコード/}).click();
  await fillField(page, 'パスワード', user.password);
  await tapButton(page, '次へ');
  await enterMailedCode(page, backend, user.email);
  await expect(page.getByRole('radio', {name: /メールのコード/})).toBeChecked();
  await tapButton(page, '戻る');
  await signOutFromSettings(page);

  await submitSignInForm(page, user);
  await enterMailedCode(page, backend, user.email);

  await expectSynced(page);
});

test('a recovery code stands in for the authenticator app', async ({page, backend}) => {
  const user = await createTestUser(backend);
  const {recoveryCodes} = await enableMfa(backend, user, 'totp');
  await page.goto('/app.html');
  await submitSignInForm(page, user);

  await tapButton(page, 'リカバリーコードを使う');
  await fillField(page, 'リカバリーコード', recoveryCodes[0]);
  await tapButton(page, '確認する');

  await expect(getButton(page, '今はしない')).toBeVisible();
  await expectFinishedScreen(page, 'signIn/biometrics-offer');
});

test('an expired code can be replaced without waiting', async ({page, backend}) => {
  const user = await createTestUser(backend);
  await enableMfa(backend, user, 'email');
  await page.goto('/app.html');
  await submitSignInForm(page, user);
  await page.getByLabel(CODE_LABEL).waitFor();
  await backend.context.pool.query('DELETE FROM auth_challenges WHERE user_id = $1', [user.id]);

  await enterMailedCode(page, backend, user.email);

  await expect(page.getByRole('alert')).toContainText('新しいコードでやり直して');
  await expect(getButton(page, 'コードを再送する')).toBeEnabled();
  await expectFinishedScreen(page, 'signIn/expired-code');
});

test('a changed password signs in', async ({page, openHome}) => {
  const {email, password} = await openHome();
  await openSetting(page, /セキュリティ/);
  await tapButton(page, /パスワードを変更/);
  await fillField(page, '現在のパスワード', password);
  await fillField(page, '新しいパスワード', NEW_PASSWORD);
  await expectFinishedScreen(page, 'signIn/change-password');
  await tapButton(page, '保存');
  await expect(page.getByTestId('toast')).toHaveText('パスワードを変更しました');
  await tapButton(page, '戻る');
  await signOutFromSettings(page);

  await submitSignInForm(page, {email, password: NEW_PASSWORD});

  await expectSynced(page);
});

test('the books open after a restart while the backend is unreachable', async ({
  page,
  openHome,
}) => {
  await openHome();
  await blockApi(page);

  await page.reload();

  await expect(page.getByRole('heading', {name: 'みなと制作室'})).toBeVisible();
});

test('unsynced work survives an expired token', async ({
  page,
  backend,
  openHome,
  openSecondDevice,
}) => {
  const user = await openHome();
  const unblockApi = await blockApi(page);
  await renameBusiness(page, 'こもれび図案室');
  await backend.context.pool.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await unblockApi();
  await page.reload();
  await expect(getVisibleText(page, /ログインの期限が切れました/)).toBeVisible();

  await submitSignInForm(page, user);
  await expectSynced(page);

  const secondPage = await openSecondDevice(user);
  await expect(secondPage.getByRole('heading', {name: 'こもれび図案室'})).toBeVisible();
});

test('the next user of a device does not see unsynced work', async ({page, backend, openHome}) => {
  await openHome();
  const unblockApi = await blockApi(page);
  await renameBusiness(page, 'こもれび図案室');
  await signOutFromSettings(page);
  await unblockApi();

  await signIn(page, await createTestUser(backend));

  await expect(page.getByRole('heading', {name: 'みなと制作室'})).toBeVisible();
});
