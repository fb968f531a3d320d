import {createTestUser} from '../support/backend';
import {expect, expectSynced, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {blockApi, getVisibleText, tapButton} from '../support/page';
import {fillField, openSetting} from '../support/settings';
import {submitSignInForm} from '../support/signIn';

/** The browser's biometric prompt is a confirm dialog, which Playwright dismisses by default. */
function passNextBiometricPrompt(page) {
  page.once('dialog', dialog => dialog.accept());
}

async function signInWithBiometrics(page, backend) {
  const user = await createTestUser(backend);
  await page.goto('/app.html');
  await submitSignInForm(page, user);
  passNextBiometricPrompt(page);
  await tapButton(page, '生体認証を使う');
  await expectSynced(page);
  return user;
}

function setVisibility(page, state) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

async function stayInBackground(page, durationSeconds) {
  await setVisibility(page, 'hidden');
  await page.evaluate(`{
    const readClock = Date.now;
    Date.now = () => readClock() + ${durationSeconds * 1000};
  }`);
  await setVisibility(page, 'visible');
}

async function unlockWithPassword(page, password) {
  await fillField(page, 'パスワード', password);
  await tapButton(page, 'パスワードで開く');
}

const getHomeHeading = page => page.getByRole('heading', {name: 'みなと制作室'});

test('biometrics unlock the app after a restart', async ({page, backend}) => {
  await signInWithBiometrics(page, backend);

  const [prompt] = await Promise.all([
    page.waitForEvent('dialog'),
    page.reload({waitUntil: 'commit'}),
  ]);
  await prompt.accept();

  await expectSynced(page);
});

test('when biometrics fail, the password opens the books without the backend', async ({
  page,
  backend,
}) => {
  const {password} = await signInWithBiometrics(page, backend);
  await blockApi(page);
  await page.reload();
  await unlockWithPassword(page, 'a wrong password');
  await expect(page.getByRole('alert')).toContainText('パスワードが違います');
  await expectFinishedScreen(page, 'lock/wrong-password');

  await unlockWithPassword(page, password);

  await expect(getHomeHeading(page)).toBeVisible();
});

test('a minute in the background locks the app and keeps what was typed', async ({
  page,
  backend,
}) => {
  const {password} = await signInWithBiometrics(page, backend);
  const nameField = page.getByRole('textbox', {name: '屋号またはお名前'});
  await openSetting(page, /事業の情報/);
  await nameField.fill('入力の途中');

  await stayInBackground(page, 60);
  await expect(nameField).toBeHidden();
  await unlockWithPassword(page, password);

  await expect(nameField).toHaveValue('入力の途中');
});

test('the lock covers an open sheet', async ({page, backend}) => {
  const {password} = await signInWithBiometrics(page, backend);
  await openSetting(page, /言語/);

  await stayInBackground(page, 60);
  await unlockWithPassword(page, password);

  await page.getByRole('radio', {name: 'English'}).click();
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeVisible();
});

test('a short time in the background does not lock', async ({page, backend}) => {
  await signInWithBiometrics(page, backend);

  await stayInBackground(page, 50);
  await tapButton(page, '設定');

  await expect(page.getByRole('heading', {name: '設定'})).toBeVisible();
});

test('the lock can be turned on later in Settings', async ({page, openHome}) => {
  const {password} = await openHome();
  await openSetting(page, /セキュリティ/);

  await page.getByRole('switch').click();
  await fillField(page, 'パスワード', password);
  passNextBiometricPrompt(page);
  await tapButton(page, '生体認証を使う');
  await expect(page.getByRole('switch')).toBeChecked();
  await page.reload();

  await expect(getVisibleText(page, 'ロック中です')).toBeVisible();
});

test('biometrics enrolled after launch are offered without a restart', async ({page, openHome}) => {
  await page.addInitScript('localStorage.noBiometrics = true');
  await openHome();
  await openSetting(page, /セキュリティ/);
  await expect(getVisibleText(page, /顔や指紋を登録すると/)).toBeVisible();
  await expectFinishedScreen(page, 'lock/no-biometrics');

  await setVisibility(page, 'hidden');
  await page.evaluate('delete localStorage.noBiometrics');
  await setVisibility(page, 'visible');

  await expect(page.getByRole('switch')).toBeVisible();
});

test('too many wrong passwords on the lock screen sign the user out', async ({page, backend}) => {
  await signInWithBiometrics(page, backend);
  await page.reload();

  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++)
    await unlockWithPassword(page, 'a wrong password');

  await expect(getVisibleText(page, /続けて間違えたため/)).toBeVisible();
  await expectFinishedScreen(page, 'lock/too-many-attempts');
});

test('the lock can be turned off', async ({page, backend}) => {
  await signInWithBiometrics(page, backend);
  await openSetting(page, /セキュリティ/);

  await Promise.all([page.waitForResponse('**/me/biometrics'), page.getByRole('switch').click()]);
  await page.reload();

  await expect(getHomeHeading(page)).toBeVisible();
});

test('the fallback follows a password change', async ({page, backend}) => {
  const {password} = await signInWithBiometrics(page, backend);
  await openSetting(page, /セキュリティ/);
  await tapButton(page, /パスワードを変更/);
  await fillField(page, '現在のパスワード', password);
  await fillField(page, '新しいパスワード', 'cedar stamp window rain');
  await tapButton(page, '保存');
  await expect(page.getByTestId('toast')).toHaveText('パスワードを変更しました');

  await page.reload();
  await unlockWithPassword(page, 'cedar stamp window rain');

  await expectSynced(page);
});
