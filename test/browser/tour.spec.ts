import {en} from '../../src/i18n/en';
import {buildBooks} from '../support/books';
import {expect, test} from '../support/browser';
import {expectFinishedScreen} from '../support/finishedScreen';
import {getButton} from '../support/page';
import {buildAsset, saveAssets} from '../support/yearEnd';

test.use({locale: 'en-US', viewport: {width: 320, height: 568}});

const LONG_NAME = 'インターナショナル・クリエイティブ・ソリューションズ東日本第二営業部';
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

async function checkScreen(page, name: string) {
  await expect(page.getByLabel(en.common.loading).filter({visible: true})).toHaveCount(0);
  await expectFinishedScreen(page, `tour/${name.slice(0, 40).replaceAll(/[ /]/g, '-')}`);
}

async function visitScreen(page, step: Step) {
  const [name, ...nextSteps] = typeof step === 'string' ? [step] : step;
  await test.step(name, async () => {
    await page.getByRole('button', {name}).first().click();
    // A sheet's button follows that of the screen under it. The trial click waits for animations.
    const exitButton = getButton(page, /^(Back|Close)$/).last();
    await exitButton.click({trial: true});
    await checkScreen(page, name);
    for (const nextStep of nextSteps) await visitScreen(page, nextStep);
    await exitButton.click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

for (const [area, steps] of Object.entries(TOURS)) {
  test(`the ${area} screens fit long names and large amounts`, async ({page, openHome}) => {
    await openHome({books: buildTourBooks()});

    for (const step of steps) await visitScreen(page, step);
  });
}

test('Home and the receipt screens fit long names and large amounts', async ({page, openHome}) => {
  await openHome({books: buildTourBooks()});
  await checkScreen(page, 'Home');

  await getButton(page, home.scan).click();
  await getButton(page, evidence.camera.shutter).click();
  await expect(getButton(page, 'Photo 1: Review')).toBeVisible();
  await checkScreen(page, 'Camera');
  await getButton(page, en.common.close).click();

  await visitScreen(page, [
    home.drafts,
    ['みなと文具店', evidence.enlarge, 'Start the books for 2027', 'Tax: 10%'],
  ]);
});
