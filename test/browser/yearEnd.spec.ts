import {postAllSteps} from '../../dev/inspect/books/yearEnd';
import {queryPostedLines} from '../support/backend';
import {buildBooks, buildReading} from '../support/books';
import {expect, expectSynced, test} from '../support/browser';
import {addReceiptDraft, startYear} from '../support/checks';
import {expectFinishedScreen} from '../support/finishedScreen';
import {blockApi, getButton, getVisibleText, tapButton} from '../support/page';
import {buildAsset, closeYears, saveAssets} from '../support/yearEnd';

const PHONE_BILL = '2026-04-01 電話 | 通信費 100,000 / 事業主借 100,000';
const PURCHASE = {kind: 'purchase', paymentAccountId: 'ownerContributions'};

function getField(page, name) {
  return page.getByLabel(name, {exact: true}).filter({visible: true});
}

async function openStep(page, stepName) {
  await tapButton(page, '決算');
  await tapButton(page, stepName);
}

async function expectPostedLines(page, backend, user, expectedLines) {
  await expect.poll(() => queryPostedLines(backend, user)).toEqual(expectedLines);
  await expectSynced(page);
}

async function startAssetForm(page, costText, acquiredOn) {
  await openStep(page, /^減価償却/);
  await tapButton(page, '固定資産を登録');
  await getField(page, '名前').fill('ノートパソコン');
  await getField(page, '取得価額').fill(costText);
  await getField(page, '買った日').fill(acquiredOn);
}

test('@acceptance 8: 60% business use of ¥100,000 moves ¥40,000 to owner’s drawings', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome({books: buildBooks([PHONE_BILL])});
  await openStep(page, /^家事按分/);

  await getField(page, '通信費 事業で使う割合').fill('60');
  await getField(page, '通信費 割合の根拠').fill('通話時間');
  await expect(page.getByTestId('profit-effect')).toHaveText('+¥40,000');
  await expectFinishedScreen(page, 'yearEnd/apportionment');
  await tapButton(page, '記帳する');

  await expect(getButton(page, /^家事按分.* 完了$/)).toBeVisible();
  await expectFinishedScreen(page, 'yearEnd/steps');
  await expectPostedLines(page, backend, user, [
    '2026-04-01 debit communication 100000',
    '2026-04-01 credit ownerContributions 100000',
    '2026-12-31 debit ownerDrawings 40000',
    '2026-12-31 credit communication 40000',
  ]);
});

test('@acceptance 9: a ¥300,000 4-year asset acquired on 1 July posts ¥37,500', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await startAssetForm(page, '300000', '2026-07-01');
  await tapButton(page, /^種類/);
  await page.getByRole('radio', {name: /^パソコン/}).click();
  await page.getByRole('radio', {name: '普通預金'}).click();
  await expectFinishedScreen(page, 'yearEnd/asset-form');
  await tapButton(page, '登録する');

  await expect(page.getByTestId('profit-effect')).toHaveText('−¥37,500');
  await expectFinishedScreen(page, 'yearEnd/asset-ledger');
  await tapButton(page, '記帳する');

  await expectPostedLines(page, backend, user, [
    '2026-07-01 debit equipment 300000',
    '2026-07-01 credit ordinaryDeposit 300000',
    '2026-12-31 debit depreciation 37500',
    '2026-12-31 credit equipment 37500',
  ]);
});

test('a changed ratio makes the step out of date, and posting again replaces the entry', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome({
    books: postAllSteps(buildBooks([PHONE_BILL], {businessUse: {通信費: 60}}), 2026),
  });
  await openStep(page, /^家事按分/);
  await getField(page, '通信費 事業で使う割合').fill('７５％');
  await tapButton(page, '保存のみ');
  await expect(getButton(page, '保存のみ')).toBeHidden();
  await tapButton(page, '戻る');

  await tapButton(page, /^家事按分.*要更新$/);
  await tapButton(page, '記帳し直す');

  await expectPostedLines(page, backend, user, [
    '2026-04-01 debit communication 100000',
    '2026-04-01 credit ownerContributions 100000',
    '2026-12-31 debit ownerDrawings 25000',
    '2026-12-31 credit communication 25000',
  ]);
});

test('the small-amount method is offered for ¥350,000 only from April 2026', async ({
  page,
  openHome,
}) => {
  await openHome();
  const methods = page.getByRole('radiogroup', {name: '償却方法'}).getByRole('radio');

  await startAssetForm(page, '350,000', '2026-03-31');
  await expect(methods).toHaveText([/^定額法/, /^定率法/]);

  await getField(page, '買った日').fill('2026-04-01');
  await expect(methods).toHaveText([/^定額法/, /^定率法/, /^少額特例/]);
});

test('a small-amount asset in books that start in December asks for the months in business', async ({
  page,
  openHome,
}) => {
  await openHome();
  await startAssetForm(page, '350,000', '2026-12-01');
  await page.getByRole('radio', {name: /^少額特例/}).click();
  await expect(page.getByRole('alert')).toContainText('事業をした月数を選んでください');
  await expectFinishedScreen(page, 'yearEnd/asset-months-required');

  await tapButton(page, /^2026年に事業をした月数/);
  await page.getByRole('radio', {name: /^12か月/}).click();

  await expect(getVisibleText(page, /^少額特例の上限は ¥3,000,000/)).toBeVisible();
});

test('an asset from before April 2007 is refused with the reason', async ({page, openHome}) => {
  await openHome();
  await startAssetForm(page, '9,000,000', '2007-03-31');
  await getField(page, '耐用年数').fill('24');

  await tapButton(page, '登録する');

  await expect(getVisibleText(page, /^入力に足りないところがあります/)).toBeVisible();
  await expect(getVisibleText(page, /^2007年3月31日以前に取得した資産は/)).toBeVisible();
});

test('registering an asset that was expensed converts that entry instead of adding one', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome({
    books: buildBooks(['2026-07-01 家電店 | 消耗品費 168,300 / 未払金 168,300']),
  });
  await startAssetForm(page, '168,300', '2026-07-01');
  await page.getByRole('radio', {name: /^一括償却/}).click();

  await tapButton(page, '登録する');

  await expectPostedLines(page, backend, user, [
    '2026-07-01 debit lumpSumAssets 168300',
    '2026-07-01 credit otherPayables 168300',
  ]);
});

test('an expense becomes an asset from its entry', async ({page, backend, openHome}) => {
  const user = await openHome({
    books: buildBooks(['2026-07-01 液晶タブレット | 消耗品費 168,300 / 未払金 168,300']),
  });
  await tapButton(page, /^液晶タブレット/);
  await tapButton(page, /^固定資産にする/);
  await page.getByRole('radio', {name: /^少額特例/}).click();

  await tapButton(page, '登録する');

  await expectPostedLines(page, backend, user, [
    '2026-07-01 debit equipment 168300',
    '2026-07-01 credit otherPayables 168300',
  ]);
});

test('the statement step is done once opened, and out of date after a posting', async ({
  page,
  openHome,
}) => {
  await openHome({books: buildBooks([PHONE_BILL], {businessUse: {通信費: 60}})});
  await openStep(page, /^青色申告決算書/);
  await tapButton(page, '戻る');
  await expect(getButton(page, /^青色申告決算書.* 完了$/)).toBeVisible();

  await tapButton(page, '次へ：家事按分');
  await tapButton(page, '記帳する');

  await expect(getButton(page, /^青色申告決算書.*要更新$/)).toBeVisible();
});

test('the statement step is done on a second device too', async ({
  page,
  openHome,
  openSecondDevice,
}) => {
  const user = await openHome({books: buildBooks([PHONE_BILL])});
  await Promise.all([page.waitForResponse('**/sync/push'), openStep(page, /^青色申告決算書/)]);

  const secondPage = await openSecondDevice(user);
  await tapButton(secondPage, '決算');

  await expect(getButton(secondPage, /^青色申告決算書.* 完了$/)).toBeVisible();
});

test('the schedule says where the filing site shows ¥1 more', async ({page, openHome}) => {
  await openHome({
    books: saveAssets(
      buildBooks(),
      buildAsset({acquiredOn: '2026-03-07', costYen: 455_800, origin: PURCHASE}),
    ),
  });
  await openStep(page, /^減価償却/);

  await tapButton(page, /^パソコン/);

  await expect(page.getByTestId('schedule-2026')).toHaveText(/94,958.*1円多い ¥94,959/);
  await expect(page.getByTestId('schedule-2027')).toHaveText('2027113,950246,892');
  await expectFinishedScreen(page, 'yearEnd/asset-detail');
});

test('selling an asset posts the payment, and the gain as an owner’s contribution', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome({
    books: saveAssets(buildBooks(), buildAsset({acquiredOn: '2025-07-01'})),
  });
  await openStep(page, /^減価償却/);
  await tapButton(page, /^パソコン/);
  await tapButton(page, '売却・廃棄');
  await getField(page, '売った日').fill('2026-06-15');
  await getField(page, '売った金額（税込）').fill('230,000');
  await expectFinishedScreen(page, 'yearEnd/asset-sale');

  await tapButton(page, '記帳する');

  await expectPostedLines(page, backend, user, [
    '2026-06-15 debit ordinaryDeposit 230000',
    '2026-06-15 credit equipment 225000',
    '2026-06-15 credit ownerContributions 5000',
  ]);
});

test('a count by item is posted offline and syncs later', async ({page, backend, openHome}) => {
  const user = await openHome({books: buildBooks([], {opening: {商品: 80_000}})});
  const unblockApi = await blockApi(page);
  await openStep(page, /^棚卸/);
  await expect(getField(page, '年初の在庫の金額')).toHaveValue('80,000');
  await expectFinishedScreen(page, 'yearEnd/inventory-opening');
  await tapButton(page, '次へ');
  await tapButton(page, '品目を追加');
  await getField(page, '品名').fill('ジャム');
  await getField(page, '数量').fill('120');
  await getField(page, '仕入単価').fill('550');
  await tapButton(page, '追加');
  await expect(page.getByTestId('closing-stock')).toHaveText('¥66,000');
  await expectFinishedScreen(page, 'yearEnd/inventory-count');
  await tapButton(page, '次へ');
  await expectFinishedScreen(page, 'yearEnd/inventory-review');

  await tapButton(page, '記帳する');
  await expect(getButton(page, /^棚卸.* 完了$/)).toBeVisible();
  await unblockApi();

  await expectPostedLines(page, backend, user, [
    '2026-01-01 debit merchandise 80000',
    '2026-01-01 credit ownerCapital 80000',
    '2026-12-31 debit purchases 80000',
    '2026-12-31 credit merchandise 80000',
    '2026-12-31 debit merchandise 66000',
    '2026-12-31 credit purchases 66000',
  ]);
});

test('closing shows what is still open, then makes the steps read-only', async ({
  page,
  openHome,
}) => {
  await openHome({books: buildBooks([PHONE_BILL], {businessUse: {通信費: 60}})});
  await openStep(page, /^年を締める/);
  await expect(page.getByTestId('open-items')).toContainText('家事按分');
  await expectFinishedScreen(page, 'yearEnd/close');

  await tapButton(page, '2026年を締める');
  await tapButton(page, '締める');

  await expect(getButton(page, '2027年の帳簿へ')).toBeVisible();
  await tapButton(page, '戻る');
  await tapButton(page, /^家事按分/);
  await expect(getVisibleText(page, /^60%$/)).toBeVisible();
  await expect(getButton(page, '記帳する')).toBeHidden();
});

test('closing does not list a photographed receipt of the next year', async ({page, openHome}) => {
  await openHome({
    books: addReceiptDraft(startYear(buildBooks(), 2027), buildReading({date: '2027-01-05'})),
  });

  await openStep(page, /^年を締める/);

  await expect(page.getByTestId('open-items').getByRole('button')).toHaveText([/^青色申告決算書/]);
});

test('closing links to a consumption tax that is still an estimate', async ({page, openHome}) => {
  await openHome({books: buildBooks([PHONE_BILL], {taxStatus: 'general'})});
  await openStep(page, /^年を締める/);
  await expectFinishedScreen(page, 'yearEnd/close-tax-estimate');

  await tapButton(page, /^消費税の確認/);

  await expect(getButton(page, /^課税事業者になった日/)).toBeVisible();
});

test('the ledger shows a large remaining value in full', async ({page, openHome}) => {
  await openHome({
    books: saveAssets(
      buildBooks(),
      buildAsset({costYen: 9_999_999_999, method: 'decliningBalance', origin: PURCHASE}),
    ),
  });

  await openStep(page, /^減価償却/);

  await expect(getButton(page, /^パソコン/)).toContainText('残り ¥7,500,000,000');
  await expectFinishedScreen(page, 'yearEnd/large-asset');
});

test('closing without a connection says so and leaves the year open', async ({page, openHome}) => {
  await openHome();
  await openStep(page, /^年を締める/);
  await tapButton(page, '2026年を締める');
  await blockApi(page);

  await tapButton(page, '締める');

  await expect(getVisibleText(page, /^サーバーにつながりません/)).toBeVisible();
  await expect(getButton(page, '2026年を締める')).toBeVisible();
});

test('reopening is listed with its reason', async ({page, openHome}) => {
  await openHome({books: closeYears(buildBooks([PHONE_BILL]), 2026)});
  await tapButton(page, '2027年');
  await page.getByRole('radio', {name: /^2026年/}).click();
  await openStep(page, /^年を締める/);
  await getField(page, '解除する理由（任意）').fill('領収書の入れ忘れ');
  await expectFinishedScreen(page, 'yearEnd/reopen');

  await tapButton(page, '締めを解除');
  await tapButton(page, '解除する');

  await expect(page.getByTestId('closing-history')).toHaveText(
    /^締めの解除2027年1月8日.*領収書の入れ忘れ締め2027年1月8日/,
  );
});
