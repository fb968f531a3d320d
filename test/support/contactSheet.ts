import type {Page} from '@playwright/test';
import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp from 'sharp';

const GAP_PIXELS = 12;
const MAX_HEIGHT_PIXELS = 2400;

/** The height of the content that the top screen's scroll view hides. */
function getHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    if (document.querySelector('[aria-modal=true]')) return 0;
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter(element => {
        const {overflowY, visibility} = getComputedStyle(element);
        return /auto|scroll/.test(overflowY) && visibility === 'visible';
      })
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

/** A screenshot with the viewport extended to show what would otherwise need scrolling. */
export async function captureWholeScreen(page: Page) {
  const viewport = page.viewportSize()!;
  const height = Math.min(viewport.height + (await getHiddenHeight(page)), MAX_HEIGHT_PIXELS);
  await page.setViewportSize({...viewport, height});
  const image = await page.screenshot();
  await page.setViewportSize(viewport);
  return {image, width: viewport.width, height};
}

export type Screenshot = Awaited<ReturnType<typeof captureWholeScreen>>;

/** Writes the screenshots side by side as one PNG. */
export async function writeContactSheet(path: string, screenshots: Screenshot[]): Promise<void> {
  let width = 0;
  const overlays = screenshots.map(screenshot => {
    const left = width;
    width += screenshot.width + GAP_PIXELS;
    return {input: screenshot.image, left, top: 0};
  });
  const height = Math.max(...screenshots.map(screenshot => screenshot.height));
  await mkdir(dirname(path), {recursive: true});
  await sharp({create: {width, height, channels: 3, background: '#808080'}})
    .composite(overlays)
    .toFile(path);
}
