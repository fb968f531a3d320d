import {buildBooks, buildReading, formatLines} from '../../../../test/support/books';
import {
  addEvidence,
  addReceiptDraft,
  applyFix,
  CHECKED_AT,
  describeFindings,
  formatFixedLines,
  listFindings,
  startYear,
} from '../../../../test/support/checks';
import {closeYears} from '../../../../test/support/yearEnd';
import {createRevision} from '../../revisions/revision';
import {toEntryWrite} from '../../entries/entries';

describe('drafts', () => {
  test('an undated receipt needs review', () => {
    const books = addReceiptDraft(buildBooks(), buildReading({date: null}));
    expect(describeFindings(books, 'needsReview')).toEqual(['doubtfulReading draft']);
  });

  test('a confidently read draft is only listed as unposted', () => {
    expect(describeFindings(addReceiptDraft(buildBooks(), buildReading()))).toEqual([
      'unpostedDrafts draft',
    ]);
  });

  test('next year’s draft is not listed', () => {
    const books = addReceiptDraft(
      startYear(buildBooks(), 2027),
      buildReading({date: '2027-01-05'}),
    );
    expect(describeFindings(books)).toEqual([]);
  });

  test('entering a missing amount clears both of the draft’s flags', () => {
    const books = addReceiptDraft(buildBooks(), buildReading({amountYen: null}));
    const [finding] = listFindings(books, 'amountUnconfirmed');
    expect(describeFindings(applyFix(books, finding, {amountYen: 880}))).toEqual([
      'unpostedDrafts draft',
    ]);
  });

  test('an unbalanced entry is an error worth its difference', () => {
    const books = buildBooks([['2026-03-01 文具 | 消耗品費 1,000 / 現金 900', {status: 'draft'}]]);
    expect(listFindings(books, 'unbalancedEntry')).toMatchObject([{isError: true, amountYen: 100}]);
  });
});

describe('no evidence', () => {
  test('expenses are grouped by payee', () => {
    const books = buildBooks([
      '2026-03-27 家賃 3月分 | 地代家賃 80,000 / 普通預金 80,000',
      '2026-04-02 切手 | 通信費 1,100 / 現金 1,100',
      '2026-04-27 家賃 4月分 | 地代家賃 80,000 / 普通預金 80,000',
    ]);
    expect(describeFindings(books, 'noEvidence')).toEqual(['noEvidence e1 e3', 'noEvidence e2']);
  });

  test('sales, year-end entries and expenses with evidence are not listed', () => {
    const books = buildBooks([
      '2026-03-01 店頭売上 | 現金 5,000 / 売上高 5,000',
      ['2026-03-02 文具 | 消耗品費 500 / 現金 500', {evidence: 'photo'}],
      ['2026-12-31 減価償却 | 減価償却費 37,500 / 工具器具備品 37,500', {source: 'depreciation'}],
    ]);
    expect(describeFindings(books, 'noEvidence')).toEqual([]);
  });
});

describe('duplicates', () => {
  const books = buildBooks([
    [
      '2026-05-09 カインズ | 消耗品費 1,080 taxable8 + 消耗品費 1,100 / 現金 2,180',
      {source: 'ocr', evidence: 'photo'},
    ],
    [
      '2026-05-10 CAINZ | 消耗品費 2,180 / 未払金 2,180',
      {source: 'import', batch: 'card', evidence: 'card'},
    ],
  ]);

  test('merging keeps the older entry with all evidence and voids the other', () => {
    const {entries} = applyFix(books, listFindings(books, 'duplicate')[0]);
    expect(entries.get('e1')).toMatchObject({status: 'posted', evidenceIds: ['photo', 'card']});
    expect(entries.get('e2').status).toBe('voided');
  });

  test('the merged entry has the receipt’s tax rates and the statement’s payment account', () => {
    expect(formatFixedLines(books, 'duplicate')).toBe(
      '消耗品費 1080 taxable8 + 消耗品費 1100 / 未払金 2180',
    );
  });

  test('merging never voids a posted entry in favour of an older draft', () => {
    const text = '2026-05-09 文具 | 消耗品費 500 / 現金 500';
    const draftBooks = buildBooks([[text, {status: 'draft'}], text]);
    const {entries} = applyFix(draftBooks, listFindings(draftBooks, 'duplicate')[0]);
    expect([entries.get('e1').status, entries.get('e2').status]).toEqual(['voided', 'posted']);
  });

  test('three copies make two findings', () => {
    const copies = buildBooks(Array(3).fill('2026-05-09 文具 | 消耗品費 500 / 現金 500'));
    expect(describeFindings(copies, 'duplicate')).toEqual([
      'similarEntries e1 e2',
      'similarEntries e1 e3',
    ]);
  });
});

describe('unapplied changes', () => {
  const books = buildBooks([
    '2026-05-09 文具 | 消耗品費 500 / 現金 500',
    '2026-06-09 切手 | 通信費 110 / 現金 110',
  ]);
  const editedBooks = buildBooks([
    '2026-05-09 文具 | 消耗品費 800 / 現金 800',
    '2026-06-09 切手 | 通信費 220 / 現金 220',
  ]);

  function buildConflicts(reason, changeId = 'change', now = CHECKED_AT) {
    return ['e1', 'e2'].map(id => {
      const author = {
        now,
        deviceId: 'phone',
        deviceName: 'Phone',
        createId: () => `${changeId}-${id}`,
      };
      const revision = createRevision(toEntryWrite(editedBooks.entries.get(id)), undefined, author);
      return {revision, changeId, reason};
    });
  }

  test.each([
    ['lost', 'lostChange e1 e2'],
    ['year_closed', 'rejectedChange e1 e2'],
  ])('a change that is %s is one finding', (reason, expected) => {
    expect(describeFindings(books, 'unappliedChange', {conflicts: buildConflicts(reason)})).toEqual(
      [expected],
    );
  });

  test('a change that is rejected when applied again is listed once', () => {
    const conflicts = [
      ...buildConflicts('lost'),
      ...buildConflicts('year_closed', 'retry', '2027-01-08T04:00:00.000Z'),
    ];
    expect(describeFindings(books, 'unappliedChange', {conflicts})).toEqual([
      'rejectedChange e1 e2',
    ]);
  });

  test('applying it again restores all of its records', () => {
    const input = {conflicts: buildConflicts('lost')};
    const fixedBooks = applyFix(books, listFindings(books, 'unappliedChange', input)[0]);
    expect(formatLines(books, fixedBooks.entries.get('e2').lines)).toBe('通信費 220 / 現金 220');
    expect(describeFindings(fixedBooks, 'unappliedChange', input)).toEqual([]);
  });
});

describe('receipt mismatch', () => {
  const books = buildBooks([
    ['2026-12-18 文具 | 消耗品費 1,230 / 現金 1,230', {evidence: 'photo'}],
  ]);

  test('the fix takes the confidently read amount', () => {
    expect(formatFixedLines(addEvidence(books, 'photo', buildReading()), 'receiptMismatch')).toBe(
      '消耗品費 1320 / 現金 1320',
    );
  });

  test('a doubtful reading that the user corrected is not listed', () => {
    const reading = buildReading({fieldConfidence: {date: 0.9, amountYen: 0.4, shop: 0.9}});
    expect(describeFindings(addEvidence(books, 'photo', reading), 'receiptMismatch')).toEqual([]);
  });
});

test('a duplicate of a closed year’s entry offers no merge', () => {
  const books = buildBooks([
    '2026-12-30 みなと文具店 | 消耗品費 1,320 / 事業主借 1,320',
    '2027-01-02 みなと文具店 | 消耗品費 1,320 / 事業主借 1,320',
  ]);
  expect(listFindings(closeYears(books, 2026), 'duplicate', {year: 2027})).toMatchObject([
    {cause: 'copyOfClosedEntry', fix: null},
  ]);
});
