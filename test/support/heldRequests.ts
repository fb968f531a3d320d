import type {Page} from '@playwright/test';

/** Leaves matching requests unanswered. Returns the function that lets them through. */
export async function holdRequests(page: Page, urlPattern: string) {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route(urlPattern, route => released.then(() => route.continue()));
  return releaseRequests;
}
