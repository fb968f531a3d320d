import {LIMITS} from '@aotoji/books/limits';
import {isReviewNeeded} from '@aotoji/books/records/receiptReading';
import {sumYen} from '@aotoji/books/yen';
import {createCanvas, loadImage} from '@napi-rs/canvas';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {FONT_FAMILY} from '../../dev/receipts/renderPhoto';
import {renderReceipt} from '../../dev/receipts/renderReceipt';
import {listSampleReceipts} from '../../dev/receipts/sampleReceipts';
import {createPdf, ENCRYPTED_PDF} from '../../test/support/pdf';
import {createDocumentReader, MAX_QUEUED_DOCUMENT_COUNT} from './createDocumentReader';

const SAMPLES = listSampleReceipts('2027-01-08');
const PHOTO = await renderReceipt(SAMPLES[0]);
const PHOTO_FIELDS = {shop: 'みなと文具店', date: '2027-01-07', amountYen: 1320};
const INVOICE_LINES = [
  '請求書',
  'みなと制作室 御中',
  '発行日 2026年11月30日',
  'ご請求金額 ¥33,000',
  'お支払期限 2026年12月31日',
  '株式会社ひばり印刷',
  'TEL 03-0123-4567',
];
const GRID_LINES = [
  'みなと文具店',
  '2027年1月7日',
  '合計 ¥1,320',
  '返品交換は当日中に限ります',
  '印紙税申告納付につき承認済',
  '会員登録で毎月五日は割引日',
  '営業時間は午前十時より八時',
];

const reader = createDocumentReader();
after(() => reader.close());

async function readFields(content, mime = 'image/jpeg') {
  const {shop, date, amountYen} = await reader.readReceipt({content, mime});
  return {shop, date, amountYen};
}

function drawInvoice(context) {
  context.font = `14px "${FONT_FAMILY}"`;
  INVOICE_LINES.forEach((line, index) => context.fillText(line, 60, 100 + 30 * index));
}

/** Its characters are as far apart as its lines. */
function renderGridReceipt() {
  const canvas = createCanvas(300, 400);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'black';
  context.font = `16px "${FONT_FAMILY}"`;
  context.letterSpacing = '3px';
  GRID_LINES.forEach((line, index) => context.fillText(line, 20, 40 + 19 * index));
  return canvas.encodeSync('jpeg');
}

for (const sample of SAMPLES) {
  test(`reads every field of the sample from ${sample.shop}`, async () => {
    const reading = await reader.readReceipt({
      content: await renderReceipt(sample),
      mime: 'image/jpeg',
    });
    const {shop, date, amountYen, total8, payment, registrationNumber, phoneNumber} = reading;
    assert.deepEqual(
      {shop, date, amountYen, total8, payment, registrationNumber, phoneNumber},
      {
        shop: sample.shop,
        date: sample.date,
        amountYen: sumYen(sample.items, item => item.amountYen),
        total8: sumYen(sample.items, item => (item.isReducedRate ? item.amountYen : 0)) || null,
        payment: sample.payment,
        registrationNumber: sample.registrationNumber ?? null,
        phoneNumber: sample.phoneNumber.replaceAll('-', ''),
      },
    );
    assert.equal(isReviewNeeded(reading), sample.date === null);
  });
}

for (const degrees of [20, 90, 180, 270]) {
  test(`reads a photo rotated by ${degrees} degrees`, async () => {
    assert.deepEqual(await readFields(await sharp(PHOTO).rotate(degrees).toBuffer()), PHOTO_FIELDS);
  });
}

for (const format of ['png', 'webp']) {
  test(`reads a ${format} file`, async () => {
    const content = await sharp(PHOTO).ensureAlpha().toFormat(format).toBuffer();
    assert.deepEqual(await readFields(content, `image/${format}`), PHOTO_FIELDS);
  });
}

test('reads a small photo that is half in shadow', async () => {
  const shadow = {create: {width: 200, height: 500, channels: 4, background: '#00000080'}};
  const content = await sharp(PHOTO)
    .resize(400)
    .composite([{input: shadow, gravity: 'east'}])
    .toBuffer();
  assert.deepEqual(await readFields(content), PHOTO_FIELDS);
});

test('reads the registration number on a small, blurred photo', async () => {
  const content = await sharp(await renderReceipt(SAMPLES[1]))
    .resize(320)
    .blur(0.9)
    .jpeg({quality: 50})
    .toBuffer();
  const {registrationNumber} = await reader.readReceipt({content, mime: 'image/jpeg'});
  assert.equal(registrationNumber, SAMPLES[1].registrationNumber);
});

for (const degrees of [90, 270]) {
  test(`reads the lines, not the columns, of grid-like print rotated by ${degrees} degrees`, async () => {
    const content = await sharp(renderGridReceipt()).rotate(degrees).toBuffer();
    assert.deepEqual(await readFields(content), PHOTO_FIELDS);
  });
}

test('places field boxes on the stored photo, not on the upright text', async () => {
  const readTotalBox = async content =>
    (await reader.readReceipt({content, mime: 'image/jpeg'})).fieldBoxes.amountYen;
  const upright = await readTotalBox(PHOTO);
  const sideways = await readTotalBox(await sharp(PHOTO).rotate(90).toBuffer());
  const expected = {
    x: 1 - upright.y - upright.height,
    y: upright.x,
    width: upright.height,
    height: upright.width,
  };
  for (const [key, value] of Object.entries(expected))
    assert.ok(
      Math.abs(sideways[key] - value) < 0.02,
      `${key}: ${sideways[key]}, expected ${value}`,
    );
});

test('reads nothing from a blank picture', async () => {
  const content = await sharp({create: {width: 600, height: 1, channels: 3, background: 'white'}})
    .jpeg()
    .toBuffer();
  assert.deepEqual(await readFields(content), {shop: null, date: null, amountYen: null});
});

test('reads a PDF invoice from its text layer', async () => {
  assert.deepEqual(await readFields(createPdf(drawInvoice), 'application/pdf'), {
    shop: '株式会社ひばり印刷',
    date: '2026-11-30',
    amountYen: 33000,
  });
});

test('reads a scanned PDF by OCR', async () => {
  const image = await loadImage(PHOTO);
  const content = createPdf(context => {
    context.scale(0.7, 0.7);
    context.fillStyle = context.createPattern(image, 'no-repeat');
    context.fillRect(0, 0, image.width, image.height);
  });
  assert.deepEqual(await readFields(content, 'application/pdf'), PHOTO_FIELDS);
});

test('returns the positioned text of each PDF page', async () => {
  const pages = await reader.readPages({
    content: createPdf(drawInvoice, 2),
    mime: 'application/pdf',
  });
  const titles = pages.map(({spans: [{text, x, y}]}) => [text, Math.round(x), Math.round(y)]);
  assert.deepEqual(titles, [
    ['請求書', 60, 86],
    ['請求書', 60, 86],
  ]);
});

test('reports each PDF page that needs OCR', async () => {
  const reports = [];
  await reader.readPages(
    {content: createPdf(() => {}, 2), mime: 'application/pdf'},
    {onScannedPage: async progress => void reports.push(progress)},
  );
  assert.deepEqual(reports, [
    {pageNumber: 1, pageCount: 2},
    {pageNumber: 2, pageCount: 2},
  ]);
});

test('returns the text of a sideways photo in reading order', async () => {
  const [{spans}] = await reader.readPages({
    content: await sharp(PHOTO).rotate(270).toBuffer(),
    mime: 'image/jpeg',
  });
  assert.deepEqual([spans[0].text, spans.at(-1).text], ['みなと文具店', 'ありがとうございました']);
});

const REJECTED_FILES = {
  'a truncated JPEG': [PHOTO.subarray(0, 300), 'image/jpeg', 'file_corrupt'],
  'a corrupt PDF': [Buffer.from('%PDF-1.7 no objects'), 'application/pdf', 'file_corrupt'],
  'an encrypted PDF': [ENCRYPTED_PDF, 'application/pdf', 'pdf_encrypted'],
  'a PDF over the page limit': [
    createPdf(() => {}, LIMITS.pdfPages + 1),
    'application/pdf',
    'pdf_too_long',
  ],
  'a CSV file': [Buffer.from('a,b'), 'text/csv', 'file_unsupported'],
};

for (const [name, [content, mime, code]] of Object.entries(REJECTED_FILES)) {
  test(`rejects ${name} with ${code}`, async () => {
    await assert.rejects(reader.readReceipt({content, mime}), {name: 'ApiError', code});
  });
}

test('rejects only the documents beyond the queue limit with server_busy', async () => {
  const codes = await Promise.all(
    Array.from({length: MAX_QUEUED_DOCUMENT_COUNT + 1}, () =>
      readFields(Buffer.from('not an image')).catch(error => error.code),
    ),
  );
  assert.deepEqual(codes, [
    ...Array(MAX_QUEUED_DOCUMENT_COUNT).fill('file_corrupt'),
    'server_busy',
  ]);
});

test('stops reading pages once the signal is aborted', async () => {
  await assert.rejects(
    reader.readPages({content: PHOTO, mime: 'image/jpeg'}, {signal: AbortSignal.abort()}),
    {name: 'AbortError'},
  );
});
