import {expect} from '@playwright/test';
import {renderReceipt} from '../../dev/receipts/renderReceipt';
import {listSampleReceipts} from '../../dev/receipts/sampleReceipts';
import {getButton, tapButton} from './page';

export const [STATIONERY, MIXED_RATES, CAFE, TAXI, UNDATED] = listSampleReceipts('2027-01-08');

/** From Home, opens the camera and photographs each receipt (content or JPEG) in turn. */
export async function photographReceipts(page, receipts) {
  const photos = await Promise.all(
    receipts.map(receipt => (Buffer.isBuffer(receipt) ? receipt : renderReceipt(receipt))),
  );
  let requestCount = 0;
  await page.route('**/sample-receipts/*', route =>
    route.fulfill({contentType: 'image/jpeg', body: photos[requestCount++ % photos.length]}),
  );
  await tapButton(page, 'レシートを撮る');
  for (let shotCount = 1; shotCount <= photos.length; shotCount++) {
    await tapButton(page, 'シャッター');
    await expect(getButton(page, `確認へ (${shotCount})`)).toBeVisible();
  }
}

export async function reviewReceipt(page, receipt) {
  await photographReceipts(page, [receipt]);
  await tapButton(page, '確認へ (1)');
}
