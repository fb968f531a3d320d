import {readFile} from 'node:fs/promises';
import {readArchive} from '../support/archive';
import {expect, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {photographReceipts, STATIONERY} from '../support/camera';
import {blockApi, getVisibleText, tapButton} from '../support/page';
import {fillField, openSetting, renameBusiness} from '../support/settings';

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

  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: 60_000}),
    tapButton(page, '書き出す'),
  ]);

  const files = readArchive(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('aotoji-2027-01-08.zip');
  expect(files['records/businesses.json'].toString()).toContain('こもれび図案室');
  expect(Object.keys(files).filter(name => name.startsWith('evidence/'))).toHaveLength(1);
  await expectFinishedScreen(page, 'userData/state-1');
});

test('offline, the export says why it cannot start', async ({page, openHome}) => {
  await openHome();
  await blockApi(page);
  await openSetting(page, /データの書き出し/);

  await tapButton(page, '書き出す');

  await expect(page.getByRole('alert')).toContainText('サーバーにつながりません');
});

test('deletion explains the retention duty and offers the export first', async ({
  page,
  openHome,
}) => {
  await openHome();

  await openSetting(page, /アカウントの削除/);

  await expect(getVisibleText(page, /2027年分は2035年3月末まで/)).toBeVisible();
  await expectFinishedScreen(page, 'userData/state-2');
  await tapButton(page, '先にデータを書き出す');
  await expect(page.getByRole('heading', {name: 'データの書き出し'})).toBeVisible();
});

test('deletion with a wrong password keeps the books', async ({page, openHome}) => {
  await openHome();

  await submitDeletion(page, 'a wrong password');

  await expect(page.getByRole('alert')).toContainText('パスワードが違います');
  await expectFinishedScreen(page, 'userData/state-3');
  expect(await dumpDeviceStorage(page)).toContain('みなと制作室');
});

test('deletion leaves nothing of the user on the device', async ({page, openHome}) => {
  const user = await openHome();
  await photographReceipts(page, [STATIONERY]);
  await page.reload();
  expect(await dumpDeviceStorage(page)).toContain(`${user.id}/evidence/`);

  await submitDeletion(page, user.password);

  await expect(page.getByTestId('toast')).toHaveText('アカウントを削除しました');
  await expect(page.getByLabel('メールアドレス')).toHaveValue('');
  expect(await dumpDeviceStorage(page)).not.toMatch(
    new RegExp(`${user.id}|${user.email}|みなと制作室|keychain|cachedPlan`),
  );
});

test('the device is erased even if the answer to the deletion is lost', async ({
  page,
  openHome,
}) => {
  const user = await openHome();
  await page.route('**/me/delete', route => route.fetch().then(() => route.abort()));

  await submitDeletion(page, user.password);

  await expect(page.getByTestId('toast')).toHaveText('アカウントを削除しました');
  expect(await dumpDeviceStorage(page)).not.toContain('みなと制作室');
});
