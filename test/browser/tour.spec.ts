import {en} from '../../src/i18n/en';
import {buildBooks} from '../support/books';
import {expect, expectAccessible, test} from '../support/browser';
import {listOverflowingTexts} from '../support/overflow';
import {getButton, getVisibleText} from '../support/page';
import {buildAsset, saveAssets} from '../support/yearEnd';

test.use({locale: 'en-US', colorScheme: 'dark', viewport: {width: 320, height: 568}});

const LONG_NAME = 'インターナショナル・クリエイティブ・ソリューションズ東日本第二営業部';
const TRANSLATION_KEY = new RegExp(`^(${Object.keys(en).join('|')})\\.[\\w.]+$|\\{\\{`);
const {auth, check, entry, evidence, home, journal, reports, settings, yearEnd} = en;

function buildTourBooks() {
  const books = buildBooks(
    [
      [
        '2026-12-20 Logo design | 売掛金 9,999,999,999 / 売上高 9,999,999,999',
        {counterparty: LONG_NAME},
      ],
      '2026-12-18 Phone bill | 通信費 8,800 / 普通預金 8,800',
    ],
    {
      name: LONG_NAME,
      taxStatus: 'general',
      opening: {現金: 9_999_999_999, 普通預金: 9_999_999_999},
    },
  );
  return saveAssets(books, buildAsset({name: 'Laptop'}));
}

/** Part of a button's name, alone or followed by the steps to take on the screen that it opens. */
type Step = string | [buttonName: string, ...steps: Step[]];

const TOURS: Record<string, Step[]> = {
  'entry, journal and consultation': [
    home.simpleEntry,
    home.import,
    [home.transport, entry.calendar.addRoute],
    [home.templates, entry.templates.create],
    [home.journal, journal.filter.title, ['Logo design', en.common.edit]],
    home.consult,
  ],
  'check and year-end': [
    [home.check, check.checks.noEvidence, check.resolved.title],
    [
      home.yearEnd,
      yearEnd.steps.apportion.title,
      [yearEnd.steps.depreciation.title, 'Register an asset', 'Laptop'],
      yearEnd.steps.inventory.title,
      yearEnd.steps.close.title,
    ],
  ],
  report: [[home.reports, ...Object.values(reports.purposes)]],
  settings: [
    home.quota,
    [
      home.settings,
      settings.profile.title,
      settings.tax.title,
      settings.opening.title,
      [settings.accounts.title, settings.accounts.add],
      [settings.counterparties.title, LONG_NAME],
      [auth.security.title, auth.security.changePassword],
      settings.export.title,
      [settings.licenses, 'MIT'],
      [settings.deletion.title, settings.deletion.proceed],
    ],
  ],
};

async function expectFinishedScreen(page) {
  await expect(page.getByLabel(en.common.loading).filter({visible: true})).toHaveCount(0);
  await expect.poll(() => listOverflowingTexts(page)).toEqual([]);
  await expect(getVisibleText(page, TRANSLATION_KEY)).toHaveCount(0);
  await expectAccessible(page);
}

async function visitScreen(page, step: Step) {
  const [name, ...nextSteps] = typeof step === 'string' ? [step] : step;
  await test.step(name, async () => {
    await page.getByRole('button', {name}).first().click();
    // A sheet's button follows that of the screen under it. The trial click waits for animations.
    const exitButton = getButton(page, /^(Back|Close)$/).last();
    await exitButton.click({trial: true});
    await expectFinishedScreen(page);
    for (const nextStep of nextSteps) await visitScreen(page, nextStep);
    await exitButton.click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

for (const [area, steps] of Object.entries(TOURS)) {
  test(`the ${area} screens fit 320 points and are accessible`, async ({page, openHome}) => {
    await openHome({books: buildTourBooks()});

    for (const step of steps) await visitScreen(page, step);
  });
}

test('Home and the receipt screens fit 320 points and are accessible', async ({page, openHome}) => {
  await openHome({books: buildTourBooks()});
  await expectFinishedScreen(page);

  await getButton(page, home.scan).click();
  await getButton(page, evidence.camera.shutter).click();
  await expect(getButton(page, 'Photo 1: Review')).toBeVisible();
  await expectFinishedScreen(page);
  await getButton(page, en.common.close).click();

  await visitScreen(page, [
    home.drafts,
    ['みなと文具店', evidence.enlarge, 'Start the books for 2027', 'Tax: 10%'],
  ]);
});
