import {queryPostedLines} from '../support/backend';
import {buildBooks} from '../support/books';
import {expect, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {getField, openProfitAndLoss, tapOption} from '../support/entryForm';
import {getButton, getVisibleText, tapButton} from '../support/page';

const RENT = '2026-11-27 事務所の家賃 | 地代家賃 88,000 / 普通預金 88,000';

async function openCalendarWithRoute(page) {
  await tapButton(page, '交通費');
  await tapButton(page, 'ルートを追加');
  await getField(page, '区間や行き先').fill('三鷹 ⇔ 渋谷');
  await getField(page, '1日分の運賃').fill('420');
  await tapButton(page, '保存');
  await expect(page.getByRole('radio', {name: '三鷹 ⇔ 渋谷 ¥420'})).toBeChecked();
}

test('@acceptance 7: five days of a ¥420 route post five entries of ¥2,100 in all', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await openCalendarWithRoute(page);
  const days = [1, 2, 3, 4, 7];
  for (const day of days) await page.getByRole('checkbox', {name: `12月${day}日`}).click();
  await expect(page.getByTestId('fare-summary')).toHaveText('5日分¥2,100');
  await expectFinishedScreen(page, 'templates/calendar-selected');

  await getButton(page, '記帳する').dblclick();

  await expect(page.getByRole('checkbox', {name: '記帳済み'})).toHaveCount(5);
  await expect
    .poll(() => queryPostedLines(backend, user))
    .toEqual(
      days.flatMap(day => [`2026-12-0${day} debit travel 420`, `2026-12-0${day} credit cash 420`]),
    );
  await tapButton(page, '戻る');
  await openProfitAndLoss(page);
  await expect(page.getByTestId('report-expenses')).toHaveText('¥2,100');
});

test('selecting all weekdays skips recorded days, and undo removes only that run', async ({
  page,
  openHome,
}) => {
  await openHome({books: buildBooks(['2026-12-01 三鷹 ⇔ 渋谷 | 旅費交通費 420 / 現金 420'])});
  await openCalendarWithRoute(page);
  await tapButton(page, '月〜金をすべて選ぶ');
  await expect(page.getByTestId('fare-summary')).toHaveText('22日分¥9,240');
  await tapButton(page, '記帳する');
  await expect(page.getByRole('checkbox', {name: '記帳済み'})).toHaveCount(23);

  await tapButton(page, '元に戻す');

  await expect(page.getByRole('checkbox', {name: '記帳済み'})).toHaveCount(1);
});

test('a template saved from an entry prefills simple entry', async ({page, openHome}) => {
  await openHome({books: buildBooks([RENT])});
  await tapButton(page, /^事務所の家賃/);
  await tapButton(page, /^ひな形として保存/);
  await expect(getField(page, 'ひな形の名前')).toHaveValue('事務所の家賃');
  await expectFinishedScreen(page, 'templates/form-from-entry');
  await tapButton(page, '保存');
  await expect(getButton(page, '編集')).toBeVisible();
  await tapButton(page, '戻る');
  await tapButton(page, 'ひな形');
  await expectFinishedScreen(page, 'templates/list');

  await tapButton(page, /^事務所の家賃/);

  await expect(getField(page, '金額')).toHaveValue('88,000');
  await expect(page.getByRole('radio', {name: '地代家賃'})).toBeChecked();
  await expect(getButton(page, '支払い: 普通預金')).toBeVisible();
});

test('a template is created without an amount, edited and deleted', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'ひな形');

  await tapButton(page, 'ひな形を作る');
  await getField(page, 'ひな形の名前').fill('携帯料金');
  await tapOption(page, '通信費');
  await tapButton(page, '保存');
  await expect(getButton(page, /^携帯料金.*金額は毎回入力・通信費/)).toBeVisible();

  await tapButton(page, '「携帯料金」を編集');
  await getField(page, '金額').fill('7700');
  await tapButton(page, '保存');
  await expect(getButton(page, /^携帯料金.*¥7,700/)).toBeVisible();

  await tapButton(page, '「携帯料金」を編集');
  await tapButton(page, '削除');
  await expect(getVisibleText(page, 'ひな形はまだありません')).toBeVisible();
});

test('posting a route again on a recorded day asks first', async ({page, openHome}) => {
  await openHome({books: buildBooks(['2026-12-01 三鷹 ⇔ 渋谷 | 旅費交通費 420 / 現金 420'])});
  await openCalendarWithRoute(page);
  await page.getByRole('checkbox', {name: '12月1日'}).click();

  await tapButton(page, '記帳する');

  await expect(getButton(page, '別の取引として記帳する')).toBeVisible();
});

test('a template without a name is refused with a message that names the field', async ({
  page,
  openHome,
}) => {
  await openHome();
  await tapButton(page, 'ひな形');
  await tapButton(page, 'ひな形を作る');

  await tapButton(page, '保存');

  await expect(page.getByTestId('toast')).toHaveText('名前を入力してください。');
});
