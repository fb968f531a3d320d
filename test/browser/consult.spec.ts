import {askEndpoint} from '@aotoji/books/api/consult';
import {queryPostedLines} from '../support/backend';
import {expect, expectSynced, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {reviewReceipt, STATIONERY} from '../support/camera';
import {getButton, getVisibleText, tapButton} from '../support/page';

function getQuestionField(page) {
  return page.getByRole('textbox', {name: '質問'});
}

function getLastAnswer(page) {
  return page.getByTestId('answer').last();
}

async function sendQuestion(page, text) {
  await getQuestionField(page).fill(text);
  await tapButton(page, '送信');
}

test('the account suggested for a draft is applied and posted', async ({
  page,
  backend,
  openHome,
}) => {
  const user = await openHome();
  await reviewReceipt(page, STATIONERY);
  await expect(page.getByRole('textbox', {name: '金額', exact: true})).toHaveValue('1,320');
  await tapButton(page, 'AIに相談');
  await expect(page.getByTestId('attached-draft')).toContainText('みなと文具店¥1,320');

  await sendQuestion(page, 'プレゼントを買いました');
  await expect(getLastAnswer(page)).toContainText('条件によります');
  await expectFinishedScreen(page, 'consult/draft-follow-up');
  await tapButton(page, '取引先・お客さま');
  await expect(getLastAnswer(page)).toContainText(/^経費になります.*税務上の助言ではありません/);
  await getButton(page, '下書きにこの科目を使う').last().click();

  await expect(page.getByRole('radio', {name: '接待交際費'})).toBeChecked();
  await tapButton(page, '記帳する');
  await expectSynced(page);
  await expect
    .poll(() => queryPostedLines(backend, user))
    .toContainEqual(expect.stringContaining('debit entertainment 1320'));
});

test('a starter question and its answer are still there after a restart', async ({
  page,
  openHome,
}) => {
  await openHome();
  await tapButton(page, 'AI相談');
  await expect(getVisibleText(page, '質問の例')).toBeVisible();
  await expectFinishedScreen(page, 'consult/starters');
  await tapButton(page, '16万円のパソコンは経費になる？');
  await expect(getLastAnswer(page)).toBeVisible();

  await page.reload();
  await tapButton(page, 'AI相談');

  await expect(getLastAnswer(page)).toContainText(/^いったん資産にします.*工具器具備品/);
});

test('offline, sending is disabled and the typed text is kept', async ({
  page,
  context,
  openHome,
}) => {
  await openHome();
  await tapButton(page, 'AI相談');
  await getQuestionField(page).fill('名刺代は？');

  await context.setOffline(true);
  await expect(getVisibleText(page, /オフラインのため送信できません/)).toBeVisible();
  await expect(getButton(page, '送信')).toBeDisabled();
  await context.setOffline(false);
  await tapButton(page, '送信');

  await expect(getLastAnswer(page)).toContainText('広告宣伝費');
  await expect(getQuestionField(page)).toHaveValue('');
});

test('a refused question disables sending and is kept for a retry', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'AI相談');
  const error = {code: 'rate_limited', message: 'Rate limit exceeded'};
  await page.route('**/ai/ask', route => route.fulfill({status: 429, json: {error}}), {times: 1});

  await sendQuestion(page, '名刺代は？');

  await expect(page.getByRole('alert')).toContainText('一時的に止めています');
  await expect(getButton(page, '送信')).toBeDisabled();
  await expect(getQuestionField(page)).toHaveValue('名刺代は？');
  await expectFinishedScreen(page, 'consult/refused');
  await tapButton(page, 'もう一度試す');
  await expect(getLastAnswer(page)).toContainText('広告宣伝費');
});

test('history that failed to load is fetched again after an answer', async ({page, openHome}) => {
  const {api} = await openHome();
  await api.call(askEndpoint, {text: '国民年金は？'});
  await page.route('**/ai/history', route => route.abort(), {times: 1});
  await tapButton(page, 'AI相談');
  await expect(getVisibleText(page, /読み込めませんでした/)).toBeVisible();

  await sendQuestion(page, '名刺代は？');

  await expect(page.getByTestId('answer')).toHaveCount(2);
});

test('a question over the length limit names the limit', async ({page, openHome}) => {
  await openHome();
  await tapButton(page, 'AI相談');

  await getQuestionField(page).fill('あ'.repeat(2001));

  await expect(page.getByRole('alert')).toContainText(/2,?000文字以内/);
  await expect(getButton(page, '送信')).toBeDisabled();
});
