import {LIMITS} from '@aotoji/books/limits';
import sharp from 'sharp';
import {renderReceipt} from '../../dev/receipts/renderReceipt';
import {ja} from '../../src/i18n/ja';
import {queryPostedLines} from '../support/backend';
import {expect, test} from '../support/browser';
import {getField} from '../support/entryForm';
import {expectFinishedScreen} from '../support/finishedScreen';
import {holdRequests} from '../support/heldRequests';
import {CAFE, MIXED_RATES, photographReceipts, STATIONERY, TAXI, UNDATED} from '../support/camera';
import {blockApi, chooseFile, getButton, getVisibleText, tapButton} from '../support/page';
import {createBlankJpeg} from '../support/receipts';

test('two taps after the shot, the entry is in PostgreSQL and on a second device', async ({
  page,
  backend,
  openHome,
  openSecondDevice,
}) => {
  const user = await openHome();
  await photographReceipts(page, [{...STATIONERY, date: '2026-12-18'}]);
  await expect(getButton(page, '1枚目：¥1,320')).toBeVisible();

  await tapButton(page, '確認へ (1)');
  await tapButton(page, '記帳する');

  await expect
    .poll(() => queryPostedLines(backend, user))
    .toEqual(['2026-12-18 debit supplies 1320', '2026-12-18 credit cash 1320']);
  const secondPage = await openSecondDevice(user);
  await expect(secondPage.getByTestId('recent-entries')).toContainText(
    /みなと文具店.*12月18日・消耗品費.*¥1,320/,
  );
});

test('each further receipt takes one tap', async ({page, backend, openHome}) => {
  const user = await openHome();
  await photographReceipts(page, [STATIONERY, CAFE]);
  await expect(getButton(page, '2枚目：¥1,170')).toBeVisible();

  await tapButton(page, '確認へ (2)');
  await tapButton(page, '記帳して次へ');
  await tapButton(page, '記帳する');

  await expect.poll(() => queryPostedLines(backend, user)).toHaveLength(4);
});

test('@acceptance 2: after three readings on Free, shooting is blocked', async ({
  page,
  openHome,
}) => {
  await openHome();
  await photographReceipts(page, [STATIONERY, CAFE, TAXI]);

  await expect(getVisibleText(page, /今月の自動仕訳を\s使い切りました/)).toBeVisible();
  await expect(getButton(page, 'シャッター')).toBeDisabled();
  await expect(page.getByTestId('quota-usage')).toHaveText('3 / 3件');
  await expectFinishedScreen(page, 'camera/quota-exhausted');
  await tapButton(page, 'プランを見る');
  await expect(page.getByRole('heading', {name: 'プラン', exact: true})).toBeVisible();
});

test('@acceptance 3: a receipt without a date needs review and is in the pre-filing check', async ({
  page,
  openHome,
}) => {
  await openHome();
  await photographReceipts(page, [UNDATED]);
  await expect(getButton(page, '1枚目：要確認')).toBeVisible();
  await tapButton(page, '閉じる');

  await tapButton(page, /確認待ちの下書き/);
  await expect(getButton(page, /つばめ書店.*日付なし.*要確認/)).toBeVisible();
  await tapButton(page, '戻る');
  await tapButton(page, /申告前チェック/);
  await tapButton(page, /確認が必要/);
  await expect(getVisibleText(page, 'つばめ書店')).toBeVisible();
});

test('a photo taken offline survives a restart and is read after reconnecting', async ({
  page,
  openHome,
}) => {
  await openHome();
  const unblockApi = await blockApi(page);
  await photographReceipts(page, [STATIONERY]);
  await expect(getButton(page, '1枚目：送信待ち')).toBeVisible();
  await page.reload();
  await tapButton(page, /確認待ちの下書き/);

  await unblockApi();

  await expect(getButton(page, /みなと文具店.*¥1,320/)).toBeVisible();
});

test('a photo beyond the quota is kept, and read once the plan allows it', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  const unblockApi = await blockApi(page);
  await photographReceipts(page, [STATIONERY, MIXED_RATES, CAFE, TAXI]);
  await unblockApi();
  await expect(getButton(page, '4枚目：上限超過')).toBeVisible({timeout: 45_000});

  await backend.context.pool.query(
    "UPDATE users SET plan_tier = 'standard', plan_source = 'web' WHERE id = $1",
    [user.id],
  );
  await page.reload();
  await tapButton(page, /確認待ちの下書き/);

  await expect(getButton(page, /¥/)).toHaveText([/¥1,320/, /¥1,850/, /¥1,170/, /¥2,500/]);
});

/** Takes five photos on Free while readings are held back. Returns the function that releases them. */
async function photographPastQuota(page) {
  const releaseReadings = await holdRequests(page, '**/api/extract');
  await photographReceipts(page, [STATIONERY, MIXED_RATES, CAFE, TAXI, UNDATED]);
  return releaseReadings;
}

function getRefusalNotice(page) {
  return getVisibleText(page, ja.plan.readingRefused);
}

test('a reading refused on the camera opens the Plan screen once', async ({page, openHome}) => {
  await openHome();
  const releaseReadings = await photographPastQuota(page);

  releaseReadings();

  await expect(getRefusalNotice(page)).toBeVisible();
  await tapButton(page, '戻る');
  await expect(getButton(page, '5枚目：上限超過')).toBeVisible();
});

test('a reading refused on its draft opens the Plan screen', async ({page, openHome}) => {
  await openHome();
  const releaseReadings = await photographPastQuota(page);
  await tapButton(page, /^4枚目/);

  releaseReadings();

  await expect(getRefusalNotice(page)).toBeVisible();
  await expectFinishedScreen(page, 'camera/plan-after-refusal');
});

test('a refusal does not interrupt a user who is typing the receipt in', async ({
  page,
  openHome,
}) => {
  await openHome();
  const releaseReadings = await photographPastQuota(page);
  await tapButton(page, /^4枚目/);
  await getField(page, '金額').fill('2500');

  releaseReadings();

  await expect(getVisibleText(page, ja.receipts.notices.quotaExceeded)).toBeVisible();
  await expectFinishedScreen(page, 'drafts/over-quota');
});

test('a refusal does not interrupt a user who has left the camera', async ({page, openHome}) => {
  await openHome();
  const releaseReadings = await photographPastQuota(page);
  await tapButton(page, '閉じる');
  await tapButton(page, /確認待ちの下書き/);

  releaseReadings();

  await expect(getButton(page, /上限超過/)).toHaveCount(2);
  await expectFinishedScreen(page, 'drafts/list-over-quota');
});

test('photos are uploaded at 2,400 pixels on the long side', async ({page, backend, openHome}) => {
  const user = await openHome();
  await photographReceipts(page, [await createBlankJpeg(3000, 4000)]);
  await expect(getButton(page, '1枚目：読取失敗')).toBeVisible();

  const {rows} = await backend.context.pool.query(
    'SELECT content FROM evidence_files WHERE user_id = $1',
    [user.id],
  );

  expect(await sharp(rows[0].content).metadata()).toMatchObject({width: 1800, height: 2400});
});

test('with the camera denied, a receipt can be added from the photo library', async ({
  page,
  openHome,
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await openHome();
  await tapButton(page, 'レシートを撮る');
  await expect(getButton(page, '設定を開く')).toBeVisible();
  await expectFinishedScreen(page, 'camera/denied');

  await chooseFile(page, '写真から選ぶ', {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderReceipt(STATIONERY),
  });

  await expect(getButton(page, '1枚目：¥1,320')).toBeVisible();
});

const INVALID_PHOTOS = [
  {kind: 'an empty', buffer: Buffer.alloc(0), message: 'ファイルが空です'},
  {kind: 'a corrupt', buffer: Buffer.from('not an image'), message: 'ファイルが壊れている'},
  {kind: 'an oversized', buffer: Buffer.alloc(LIMITS.evidenceBytes + 1), message: '上限の20MB'},
];

for (const {kind, buffer, message} of INVALID_PHOTOS) {
  test(`${kind} photo is refused with its cause`, async ({page, openHome}) => {
    await openHome();
    await tapButton(page, 'レシートを撮る');

    await chooseFile(page, '写真から選ぶ', {name: 'receipt.jpg', mimeType: 'image/jpeg', buffer});

    await expect(page.getByTestId('toast')).toContainText(message);
    await expect(getButton(page, /確認へ/)).toBeHidden();
  });
}
