import type {Page} from '@playwright/test';
import {getButton, tapButton} from './page';

type Credentials = {email: string; password: string};

const PASSWORD_LABEL = /^(パスワード|Password)$/;

export async function submitSignInForm(page: Page, {email, password}: Credentials): Promise<void> {
  await page.getByLabel(/^(メールアドレス|E-mail)$/).fill(email);
  await page.getByLabel(PASSWORD_LABEL).fill(password);
  await tapButton(page, /^(ログイン|Sign in)$/);
}

/** Opens the app and signs in through the form, in either language, without biometric unlock. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/app.html');
  await submitSignInForm(page, credentials);
  // The offer replaces the form in one render, unless this user has declined it before.
  await page.getByLabel(PASSWORD_LABEL).waitFor({state: 'detached'});
  const declineButton = getButton(page, /^(今はしない|Not now)$/);
  if (await declineButton.isVisible()) await declineButton.click();
}
