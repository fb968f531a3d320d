import type {Page} from '@playwright/test';
import {tapButton} from './page';

/** Opens the app and signs in through the form, in either language. */
export async function signIn(
  page: Page,
  {email, password}: {email: string; password: string},
): Promise<void> {
  await page.goto('/app.html');
  await page.getByLabel(/^(メールアドレス|E-mail)$/).fill(email);
  await page.getByLabel(/^(パスワード|Password)$/).fill(password);
  await tapButton(page, /^(ログイン|Sign in)$/);
}
