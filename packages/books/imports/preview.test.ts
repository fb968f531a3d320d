import {postAllSteps} from '../../../dev/inspect/books/yearEnd';
import {buildBooks, formatLines} from '../../../test/support/books';
import {applyFix, listFindings} from '../../../test/support/checks';
import {readCsv, readFixture} from '../../../test/support/statements';
import {buildAsset, saveAssets} from '../../../test/support/yearEnd';
import {applyWrites} from '../books';
import {proposeEntry} from '../drafts/proposal';
import {confirmDrafts, isReadyToConfirm, listDraftReviews} from '../drafts/review';
import {listJournalEntries, toEntryWrite, voidEntry} from '../entries/entries';
import {createImportDraft, deriveRowKey, getRowFingerprint} from './importDraft';
import {applyQuota, previewRows} from './preview';

const HEADER = '日付,内容,出金,入金';
const BANK = 'ordinaryDeposit';
const CARD = 'otherPayables';
const PREPAID = 'prepayments';

/** `content` is a fixture's name or the lines below HEADER. */
function previewFile(books, accountId, content) {
  const statement = readCsv(Array.isArray(content) ? [HEADER, ...content] : readFixture(content));
  const {issuer} = statement.layout;
  const id = `batch${books.importBatches.size}`;
  const format = issuer?.format ?? 'csv';
  const source = {
    requestId: id,
    accountId,
    batchId: id,
    evidenceId: id,
    createdAt: '2027-01-08T01:00:00.000Z',
    format,
    issuerKind: issuer?.accountKind ?? null,
  };
  const rows = [...previewRows(books, statement.rows, source)];
  const drafts = rows.map(({importRow}) =>
    createImportDraft(
      importRow,
      deriveRowKey(accountId, getRowFingerprint(importRow), importRow.occurrenceIndex),
      source,
    ),
  );
  return {
    rows,
    exclusions: rows.map(row => row.exclusionReason),
    entries: drafts.map(draft => formatLines(books, proposeEntry(books, draft).entry.lines)),
    savedBooks: applyWrites(books, [
      {collection: 'importBatches', record: {id, accountId, format}},
      ...drafts.map(toEntryWrite),
    ]),
  };
}

test.each([
  [BANK, 'ＡＴＭ　セブン銀行,20000,', '現金 20000 / 普通預金 20000'],
  [BANK, 'カ－ド セブンギンコウ,20000,', '現金 20000 / 普通預金 20000'],
  [BANK, 'カード,,10000', '普通預金 10000 / 現金 10000'],
  [BANK, 'ＡＴＭ手数料,110,', '支払手数料 110 / 普通預金 110'],
  [BANK, 'ｻﾝﾌﾟﾙｶ-ﾄﾞ (ｶ,47720,', '未払金 47720 / 普通預金 47720'],
  [BANK, 'ラクテンカ－ト゛サ－ヒ゛ス,46502,', '未払金 46502 / 普通預金 46502'],
  [BANK, '利息,,57', '普通預金 57 / 事業主借 57'],
  [BANK, '国税,8,', '事業主貸 8 / 普通預金 8'],
  [BANK, '振込 カ）ミホン,,33000', '普通預金 33000 / 売上高 33000'],
  [CARD, '新宿駅　オートチャージ,3000,', '前払金 3000 / 未払金 3000'],
  [CARD, 'モバイルＳｕｉｃａ（Ａｐｐｌｅ）,3000,', '前払金 3000 / 未払金 3000'],
  [CARD, '航空券 燃油サーチャージ,3000,', '旅費交通費 3000 / 未払金 3000'],
  [CARD, 'みなと書店,,2200', '未払金 2200 / 新聞図書費 2200'],
  [PREPAID, '現金チャージ,,1000', '前払金 1000 / 現金 1000'],
  [PREPAID, '口座出金,5000,', '普通預金 5000 / 前払金 5000'],
  ['cash', '売上 返金,,△2000', '売上高 2000 / 現金 2000'],
  ['ownerContributions', 'タクシー,900,', '旅費交通費 900 / 事業主借 900'],
])('on %s, "%s" becomes %s', (accountId, row, expected) => {
  expect(previewFile(buildBooks(), accountId, [`2026/3/2,${row}`]).entries).toEqual([expected]);
});

test('a bank transfer made by card is neither a withdrawal nor a card settlement', () => {
  expect(
    previewFile(buildBooks(), BANK, ['2026/3/2,カード振込 ｻﾝﾌﾟﾙｲﾝｻﾂ,25000,']).rows[0].category,
  ).toBe('ordinary');
});

test('tolls become travel', () => {
  expect(previewFile(buildBooks(), CARD, 'etc-13col.csv').entries[0]).toBe(
    '旅費交通費 1060 / 未払金 1060',
  );
});

test('shopping with a transit card needs review', () => {
  const {rows} = previewFile(buildBooks(), PREPAID, 'sfcard-viewer.csv');
  expect(
    rows
      .filter(row => row.importRow.flags.includes('needsReview'))
      .map(row => row.importRow.description),
  ).toEqual(['物販']);
});

test('a PayPay payment by credit card leaves the prepaid balance alone', () => {
  expect(previewFile(buildBooks(), PREPAID, 'paypay.csv').entries).toContain(
    '旅費交通費 1200 / 未払金 1200',
  );
});

test('a shop gets the account chosen for it before', () => {
  const books = buildBooks(['2026-01-10 カクウ商会 | 広告宣伝費 900 / 現金 900']);
  expect(previewFile(books, CARD, ['2026/3/2,ｶｸｳ商会,1500,']).entries).toEqual([
    '広告宣伝費 1500 / 未払金 1500',
  ]);
});

test('a payee in bank kana gets the account chosen for its usual spelling', () => {
  const books = buildBooks(['2026-01-02 カクウデザイン | 外注工賃 900 / 現金 900']);
  expect(previewFile(books, BANK, 'mufg.csv').entries).toContain('外注工賃 55000 / 普通預金 55000');
});

test('a row that the user once booked as a transfer is a transfer again', () => {
  const books = buildBooks([
    ['2026-01-27 ミホンシンパン | 未払金 900 / 普通預金 900', {source: 'import'}],
  ]);
  expect(previewFile(books, BANK, ['2026/2/27,ﾐﾎﾝｼﾝﾊﾟﾝ,1500,']).entries).toEqual([
    '未払金 1500 / 普通預金 1500',
  ]);
});

test('a toll that returns with another amount is flagged', () => {
  const {savedBooks} = previewFile(buildBooks(), CARD, 'etc-13col.csv');
  const [row] = previewFile(savedBooks, CARD, ['2026/6/3,東名川崎 → 厚木,690,']).rows;
  expect(row.duplicate.draftFields.amountYen).toBe(980);
});

describe('a deposit', () => {
  const books = buildBooks(['2026-02-28 ロゴ制作 | 売掛金 110,000 / 売上高 110,000']);

  test('settles an open invoice once', () => {
    expect(
      previewFile(books, BANK, ['2026/3/31,振込 ミホン,,110000', '2026/3/31,振込 カクウ,,110000'])
        .entries,
    ).toEqual(['普通預金 110000 / 売掛金 110000', '普通預金 110000 / 売上高 110000']);
  });

  test('settles an invoice net of withholding and a bank fee', () => {
    expect(previewFile(books, BANK, ['2026/3/31,振込 ミホン,,99350']).entries).toEqual([
      '普通預金 99350 + 事業主貸 10210 + 支払手数料 440 / 売掛金 110000',
    ]);
  });

  test('does not settle an invoice that a draft already settles', () => {
    const {savedBooks} = previewFile(books, BANK, ['2026/3/31,振込 ミホン,,110000']);
    expect(previewFile(savedBooks, BANK, ['2026/4/30,振込 ミホン,,110000']).rows[0].category).toBe(
      'ordinary',
    );
  });

  test('settles its own month’s invoice in a file that lists the newest row first', () => {
    const monthlyBooks = buildBooks([
      '2026-01-31 保守 | 売掛金 55,000 / 売上高 55,000',
      '2026-02-28 保守 | 売掛金 55,000 / 売上高 55,000',
    ]);
    const {rows} = previewFile(monthlyBooks, BANK, [
      '2026/3/25,振込 ミホン,,55000',
      '2026/2/25,振込 ミホン,,55000',
    ]);
    expect(rows.map(row => row.category)).toEqual(['settlement', 'settlement']);
  });
});

describe('a payment', () => {
  const books = buildBooks([
    ['2026-02-28 挿絵 | 外注工賃 55,000 / 買掛金 55,000', {counterparty: '山田工房'}],
    ['2026-02-27 家賃 | 地代家賃 55,000 / 普通預金 55,000', {counterparty: 'みなと不動産'}],
  ]);

  test('settles its supplier’s open bill once', () => {
    expect(previewFile(books, BANK, Array(2).fill('2026/3/31,山田工房,55000,')).entries).toEqual([
      '買掛金 55000 / 普通預金 55000',
      '外注工賃 55000 / 普通預金 55000',
    ]);
  });

  test.each([
    ['2026/3/31,振込 山田工房,55000,', 'accountsPayable', []],
    ['2026/3/31,振込 ﾔﾏﾀﾞｺｳﾎﾞｳ,55000,', 'accountsPayable', ['needsReview']],
    ['2026/3/27,みなと不動産,55000,', 'rent', []],
    ['2026/1/30,山田工房,55000,', 'outsourcing', []],
  ])('"%s" goes to %s with the flags %j', (line, accountId, flags) => {
    expect(previewFile(books, BANK, [line]).rows).toMatchObject([{accountId, importRow: {flags}}]);
  });

  test('does not settle a bill that a draft already settles', () => {
    const {savedBooks} = previewFile(books, BANK, ['2026/3/31,山田工房,55000,']);
    expect(previewFile(savedBooks, BANK, ['2026/4/30,山田工房,55000,']).rows[0].category).toBe(
      'ordinary',
    );
  });
});

test('a refund from an unknown shop needs review', () => {
  const [row] = previewFile(buildBooks(), CARD, ['2026/3/2,ｶｸｳ,,2200']).rows;
  expect(row.importRow.flags).toEqual(['needsReview']);
});

test.each(['ｶｸｳ,4400,', 'ｶｸｳ,,4400'])(
  'the unknown row "%s" stays out of bulk confirmation',
  row => {
    const {rows, savedBooks} = previewFile(buildBooks(), BANK, [`2026/3/2,${row}`]);
    expect(rows[0].isAccountGuessed).toBe(true);
    expect(listDraftReviews(savedBooks).filter(isReadyToConfirm)).toEqual([]);
  },
);

test('two identical rows are two new drafts, neither flagged', () => {
  const {exclusions, savedBooks} = previewFile(buildBooks(), 'cash', [
    '2026/01/06,タクシー,900,',
    '2026/01/06,タクシー,900,',
  ]);
  expect(exclusions).toEqual([null, null]);
  expect(listDraftReviews(savedBooks).filter(isReadyToConfirm)).toHaveLength(2);
});

describe('importing again', () => {
  const PARKING_LINES = ['02', '08', '11'].map(day => `2026-02-${day},駐車場,600,`);
  const {savedBooks} = previewFile(buildBooks(), CARD, PARKING_LINES);

  test.each([
    ['drafts', []],
    ['posted', confirmDrafts(savedBooks, listDraftReviews(savedBooks))],
    ['discarded', listDraftReviews(savedBooks).map(({entry}) => voidEntry(entry))],
  ])('recognizes every row while its entries are %s', (_, writes) => {
    expect(previewFile(applyWrites(savedBooks, writes), CARD, PARKING_LINES).exclusions).toEqual(
      Array(3).fill('imported'),
    );
  });

  test('picks up a charge that was posted late', () => {
    const lines = ['2026/7/30,書店,900,', '2026/7/31,文具,500,', '2026/8/1,喫茶,700,'];
    const firstImport = previewFile(buildBooks(), CARD, [lines[0], lines[2]]);
    expect(previewFile(firstImport.savedBooks, CARD, lines).exclusions).toEqual([
      'imported',
      null,
      'imported',
    ]);
  });

  test('keeps a repeated row out of bulk confirmation', () => {
    const repeats = listDraftReviews(
      previewFile(savedBooks, CARD, PARKING_LINES).savedBooks,
    ).filter(({entry}) => !savedBooks.entries.has(entry.id));
    expect(repeats.map(isReadyToConfirm)).toEqual([false, false, false]);
  });

  test('costs quota only for new rows', () => {
    const {rows} = previewFile(savedBooks, CARD, [
      ...PARKING_LINES,
      '2026-03-01,文具,500,',
      '2026-03-02,切手,110,',
    ]);
    expect(applyQuota(rows, 1)).toEqual({
      quotaCost: 1,
      processedRows: rows.slice(0, 4),
      deferredRows: new Set([rows[4]]),
    });
  });
});

test('the row key stays the same between releases', () => {
  const fingerprint = getRowFingerprint({
    date: '2026-02-02',
    direction: 'out',
    amountYen: 600,
    description: 'ﾊﾟｰｷﾝｸﾞ 本町',
  });
  expect(deriveRowKey(CARD, fingerprint, 0)).toBe('row:2185547257834d8de1d58a29');
});

describe('a movement on two statements', () => {
  const cardImport = previewFile(buildBooks(), CARD, ['2026/3/2,モバイルSuica,3000,']);

  test('is left out of the second, once for each entry', () => {
    const {exclusions} = previewFile(cardImport.savedBooks, PREPAID, [
      '2026/3/2,カードチャージ,,3000',
      '2026/3/3,カードチャージ,,3000',
    ]);
    expect(exclusions).toEqual(['alreadyBooked', null]);
  });

  test('is not confused with the next top-up of the same card', () => {
    expect(
      previewFile(cardImport.savedBooks, CARD, ['2026/3/3,モバイルSuica,3000,']).exclusions,
    ).toEqual([null]);
  });

  test('includes a withdrawal that was typed by hand', () => {
    const books = buildBooks(['2026-03-01 つり銭 | 現金 20,000 / 普通預金 20,000']);
    expect(previewFile(books, BANK, ['2026/3/2,ATM,20000,']).exclusions).toEqual(['alreadyBooked']);
  });

  test('includes a toll on the statement of the card that it is billed to', () => {
    const {savedBooks} = previewFile(buildBooks(), CARD, 'etc-13col.csv');
    expect(previewFile(savedBooks, CARD, ['2026/5/16,ＥＴＣカード売上,1350,']).exclusions).toEqual([
      'alreadyBooked',
    ]);
  });
});

describe('one purchase on a card file and a bank file', () => {
  function importAndMerge(initialBooks, amountYen) {
    const cardBooks = previewFile(initialBooks, CARD, [
      `2026/7/2,ﾋﾞｯｸｶﾒﾗ,${amountYen},`,
    ]).savedBooks;
    const draftBooks = previewFile(cardBooks, BANK, [
      `2026/8/27,ｻﾝﾌﾟﾙｶ-ﾄﾞ (ｶ,${amountYen},`,
    ]).savedBooks;
    const postedBooks = applyWrites(
      draftBooks,
      confirmDrafts(draftBooks, listDraftReviews(draftBooks)),
    );
    const books = applyFix(postedBooks, listFindings(postedBooks, 'duplicate')[0]);
    return listJournalEntries(books, 2026).map(entry => formatLines(books, entry.lines));
  }

  test('is expensed once beside its receipt', () => {
    const books = buildBooks([
      ['2026-07-01 ビックカメラ | 消耗品費 88,000 / 現金 88,000', {source: 'ocr'}],
    ]);
    expect(importAndMerge(books, 88_000)).toEqual([
      '消耗品費 88000 / 未払金 88000',
      '未払金 88000 / 普通預金 88000',
    ]);
  });

  test('is not expensed beside its fixed asset', () => {
    const books = saveAssets(
      buildBooks(),
      buildAsset({origin: {kind: 'purchase', paymentAccountId: CARD}}),
    );
    expect(importAndMerge(books, 300_000)).toEqual([
      '工具器具備品 300000 / 未払金 300000',
      '未払金 300000 / 普通預金 300000',
    ]);
  });
});

test('the deposit for an asset sold in the ledger is left out', () => {
  const asset = buildAsset({
    disposedOn: '2026-11-10',
    sale: {priceYen: 200_000, paymentAccountId: BANK},
  });
  const books = postAllSteps(saveAssets(buildBooks(), asset), 2026);
  expect(previewFile(books, BANK, ['2026/11/11,振込 ｶｸｳ,,200000']).exclusions).toEqual([
    'alreadyBooked',
  ]);
});

test('a transfer on a private statement is left out', () => {
  expect(
    previewFile(buildBooks(), 'ownerContributions', 'view-card.csv').exclusions.slice(0, 2),
  ).toEqual(['privateTransfer', null]);
});

test('a row of a closed year is left out', () => {
  const books = applyWrites(buildBooks(), [
    {collection: 'yearClosings', record: {id: '2026', year: 2026, status: 'closed'}},
  ]);
  expect(
    previewFile(books, CARD, ['2026/12/30,文具,500,', '2027/1/4,文具,700,']).exclusions,
  ).toEqual(['yearClosed', null]);
});
