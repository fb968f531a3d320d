import {deleteUserEndpoint} from '@aotoji/books/api/userData';
import {hash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {readArchive} from '../support/archive';
import {createTestUser} from '../support/backend';
import {expect, expectSynced, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {photographReceipts, STATIONERY} from '../support/camera';
import {blockApi, getVisibleText, tapButton} from '../support/page';
import {
  closeFirstYear,
  fillField,
  openSetting,
  renameBusiness,
  signOutFromSettings,
} from '../support/settings';
import {signIn} from '../support/signIn';

/** Every key and value in localStorage and IndexedDB, as text. */
function dumpDeviceStorage(page) {
  return page.evaluate(`(async () => {
    const getResult = request => new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const contents = [{...localStorage}];
    for (const {name} of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        contents.push(await Promise.all([store.getAllKeys(), store.getAll()].map(getResult)));
      }
    }
    return JSON.stringify(contents);
  })()`);
}

function expectUserErased(page, {id, email}) {
  return expect
    .poll(() => dumpDeviceStorage(page))
    .not.toMatch(new RegExp(`${id}|${email}|みなと制作室|keychain|cachedPlan`));
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: 60_000}),
    tapButton(page, buttonName),
  ]);
  return {name: download.suggestedFilename(), content: await readFile(await download.path())};
}

async function submitDeletion(page, password) {
  await openSetting(page, /アカウントの削除/);
  await tapButton(page, '削除の手続きへ');
  await fillField(page, 'パスワード', password);
  await tapButton(page, 'アカウントを削除');
  await tapButton(page, '完全に削除する');
}

test('the export includes work and photos that were not yet synced', async ({page, openHome}) => {
  await openHome();
  const unblockApi = await blockApi(page);
  await photographReceipts(page, [STATIONERY]);
  await page.reload();
  await renameBusiness(page, 'こもれび図案室');
  await tapButton(page, /データの書き出し/);
  await unblockApi();

  const {name, content} = await downloadFile(page, '書き出す');

  const files = readArchive(content);
  expect(name).toBe('aotoji-2027-01-08.zip');
  expect(files['records/businesses.json'].toString()).toContain('こもれび図案室');
  expect(Object.keys(files).filter(name => name.startsWith('evidence/'))).toHaveLength(1);
  await expectFinishedScreen(page, 'userData/export-ready');
});

test('a change that the backend rejected can be saved from the device', async ({
  page,
  openHome,
}) => {
  const user = await openHome();
  const unblockApi = await blockApi(page);
  await openSetting(page, /開始残高/);
  await fillField(page, '現金', '48200');
  await tapButton(page, '保存');
  await expect(page.getByTestId('cash-total')).toHaveText('¥48,200');
  await closeFirstYear(user);
  await unblockApi();
  await page.reload();
  await openSetting(page, /データの書き出し/);

  const {content} = await downloadFile(page, /^反映されなかった変更/);

  expect(JSON.parse(content)).toMatchObject([
    {reason: 'year_closed', snapshot: {lines: [{accountId: 'cash', amountYen: 48_200}, {}]}},
  ]);
  await expectFinishedScreen(page, 'userData/export-rejected-change');
});

test('a photo that the backend refused can be saved from the device', async ({page, openHome}) => {
  await openHome();
  const error = {code: 'file_corrupt', message: 'The image cannot be decoded'};
  await page.route('**/api/evidence', route => route.fulfill({status: 422, json: {error}}));
  await photographReceipts(page, [STATIONERY]);
  await page.reload();
  await openSetting(page, /データの書き出し/);

  const archive = readArchive((await downloadFile(page, '書き出す')).content);
  const photo = await downloadFile(page, /\.jpg/);

  const [evidence] = JSON.parse(archive['records/evidence.json']);
  expect(hash('sha256', photo.content)).toBe(evidence.sha256);
  await expectFinishedScreen(page, 'userData/export-refused-file');
});

test('offline, the export says why it cannot start', async ({page, openHome}) => {
  await openHome();
  await blockApi(page);
  await openSetting(page, /データの書き出し/);

  await tapButton(page, '書き出す');

  await expect(page.getByRole('alert')).toContainText('サーバーにつながりません');
  await expectFinishedScreen(page, 'userData/export-offline');
});

test('deletion explains the retention duty and offers the export first', async ({
  page,
  openHome,
}) => {
  await openHome();

  await openSetting(page, /アカウントの削除/);

  await expect(getVisibleText(page, /2027年分は2035年3月末まで/)).toBeVisible();
  await expectFinishedScreen(page, 'userData/deletion-notice');
  await tapButton(page, '先にデータを書き出す');
  await expect(page.getByRole('heading', {name: 'データの書き出し'})).toBeVisible();
});

test('deletion with a wrong password keeps the books', async ({page, openHome}) => {
  await openHome();

  await submitDeletion(page, 'a wrong password');

  await expect(page.getByRole('alert')).toContainText('パスワードが違います');
  await expectFinishedScreen(page, 'userData/deletion-wrong-password');
  expect(await dumpDeviceStorage(page)).toContain('みなと制作室');
});

test('deletion leaves nothing of the user on the device', async ({page, openHome}) => {
  const user = await openHome();
  await photographReceipts(page, [STATIONERY]);
  await page.reload();
  expect(await dumpDeviceStorage(page)).toContain(`${user.id}/evidence/`);

  await submitDeletion(page, user.password);

  await expect(getVisibleText(page, /アカウントは削除されました/)).toBeVisible();
  await expect(page.getByLabel('メールアドレス')).toHaveValue('');
  await expectUserErased(page, user);
});

test('the device is erased even if the answer to the deletion is lost', async ({
  page,
  openHome,
}) => {
  const user = await openHome();
  await page.route('**/me/delete', route => route.fetch().then(() => route.abort()));

  await submitDeletion(page, user.password);

  await expectUserErased(page, user);
});

test('a deletion made elsewhere erases a signed-in device', async ({page, openHome}) => {
  const user = await openHome();

  await user.api.call(deleteUserEndpoint, {password: user.password});
  await page.reload();

  await expect(getVisibleText(page, /アカウントは削除されました/)).toBeVisible();
  await expectUserErased(page, user);
  await expectFinishedScreen(page, 'userData/account-deleted');
});

test('a deletion made elsewhere erases an earlier user of the device, and only them', async ({
  page,
  backend,
  openHome,
}) => {
  const earlierUser = await openHome();
  await renameBusiness(page, 'こもれび図案室');
  await signOutFromSettings(page);
  await signIn(page, await createTestUser(backend));
  await expectSynced(page);

  await earlierUser.api.call(deleteUserEndpoint, {password: earlierUser.password});
  await page.reload();

  await expect.poll(() => dumpDeviceStorage(page)).not.toContain('こもれび図案室');
  await expect(page.getByRole('heading', {name: 'みなと制作室'})).toBeVisible();
});

test('a restored backup that lacks the user erases nothing', async ({page, backend, openHome}) => {
  const user = await openHome();

  await backend.context.pool.query('DELETE FROM users WHERE id = $1', [user.id]);
  await Promise.all([page.waitForResponse('**/auth/deleted-users'), page.reload()]);

  await expectFinishedScreen(page, 'signIn/session-expired');
  await expect(getVisibleText(page, /ログインの期限が切れました/)).toBeVisible();
  expect(await dumpDeviceStorage(page)).toContain('みなと制作室');
});
