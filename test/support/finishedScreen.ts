import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {join} from 'node:path';
import {en} from '../../src/i18n/en';
import {captureWholeScreen, type Screenshot, writeContactSheet} from './contactSheet';
import {listBrokenAmounts, listOverflowingTexts} from './overflow';
import {getVisibleText, setBrowserLocale} from './page';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 430, height: 932},
];
const LAYOUTS = ['ja-JP', 'en-US'].flatMap(locale =>
  VIEWPORTS.map(viewport => ({locale, viewport})),
);
const TRANSLATION_KEY = new RegExp(`^(${Object.keys(en).join('|')})\\.[\\w.]+$|\\{\\{`);
const LAYOUT_TIMEOUT_MS = 5_000;

async function applyLayout(page: Page, {locale, viewport}: (typeof LAYOUTS)[number]) {
  await setBrowserLocale(page, locale);
  await page.setViewportSize(viewport);
  // Components that measure themselves render once more after the resize.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
}

async function listTextDefects(page: Page): Promise<string[]> {
  return [
    ...(await listOverflowingTexts(page)),
    ...(await listBrokenAmounts(page)),
    ...(await getVisibleText(page, TRANSLATION_KEY).allTextContents()),
  ];
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Keyboard focus for scroll views does not apply to a touch screen.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

async function saveContactSheets(page: Page, pathPrefix: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    const screenshots: Screenshot[] = [];
    for (const layout of LAYOUTS) {
      await applyLayout(page, layout);
      screenshots.push(await captureWholeScreen(page));
    }
    await writeContactSheet(`${pathPrefix}.${colorScheme}.png`, screenshots);
  }
}

/**
 * Checks the current screen for clipped text in both languages at both widths, and for serious
 * axe violations in both color schemes. With SCREENSHOT_DIRECTORY set, it also saves all eight
 * combinations there.
 */
export async function expectFinishedScreen(page: Page, screenName: string) {
  const originalLayout = {
    locale: await page.evaluate(() => navigator.language),
    viewport: page.viewportSize()!,
  };
  const softExpect = expect.configure({soft: true, timeout: LAYOUT_TIMEOUT_MS});

  for (const layout of LAYOUTS) {
    await applyLayout(page, layout);
    const message = `${screenName} in ${layout.locale} at width ${layout.viewport.width}`;
    await softExpect.poll(() => listTextDefects(page), message).toEqual([]);
  }
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    await applyLayout(page, originalLayout);
    softExpect(await listSeriousViolations(page), `${screenName} in ${colorScheme}`).toEqual([]);
  }
  if (process.env.SCREENSHOT_DIRECTORY) {
    await saveContactSheets(page, join(process.env.SCREENSHOT_DIRECTORY, screenName));
  }

  await page.emulateMedia({colorScheme: 'light'});
  await applyLayout(page, originalLayout);
}
