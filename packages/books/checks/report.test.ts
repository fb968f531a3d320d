import {buildBooks} from '../../../test/support/books';
import {
  buildReport,
  CHECKED_AT,
  describeFindings,
  listFindings,
} from '../../../test/support/checks';
import {applyWrites} from '../books';
import {toEntryWrite} from '../entries/entries';
import {getFilingDeadline} from './filingDeadline';
import {reopenFinding, resolveFinding} from './resolutions';

test('groups list certain errors first, then by yen at stake', () => {
  const books = buildBooks([
    ['2026-03-01 住民税 | 租税公課 77,000 / 事業主借 77,000', {evidence: 'slip'}],
    ['2026-04-01 カメラ | 消耗品費 180,000 / 事業主借 180,000', {evidence: 'invoice'}],
    ['2026-05-01 切手 | 通信費 110 / 現金 110', {evidence: 'receipt'}],
  ]);
  expect(buildReport(books).groups.map(group => group.check)).toEqual([
    'negativeBalance',
    'likelyFixedAsset',
    'privateExpense',
  ]);
});

describe('resolutions', () => {
  const buildCameraBooks = amountYen =>
    buildBooks([
      [`2026-04-01 カメラ | 消耗品費 ${amountYen} / 事業主借 ${amountYen}`, {evidence: 'invoice'}],
    ]);
  const [finding] = listFindings(buildCameraBooks(180_000));
  const books = applyWrites(buildCameraBooks(180_000), [
    resolveFinding(finding, '2台分', CHECKED_AT),
  ]);

  test('a resolved finding leaves the count and keeps its reason', () => {
    expect(buildReport(books)).toMatchObject({
      openCount: 0,
      resolved: [{resolution: {reason: '2台分'}}],
    });
  });

  test('a resolution lapses when the amount changes', () => {
    const editedBooks = {...books, entries: buildCameraBooks(280_000).entries};
    expect(describeFindings(editedBooks)).toEqual(['likelyFixedAsset e1']);
  });

  test('a resolution survives more evidence and an entry number', () => {
    const entry = {...books.entries.get('e1'), evidenceIds: ['invoice', 'photo'], entryNumber: 7};
    expect(describeFindings(applyWrites(books, [toEntryWrite(entry)]))).toEqual([]);
  });

  test('undo reopens the finding', () => {
    expect(describeFindings(applyWrites(books, reopenFinding(books, finding)))).toEqual([
      'likelyFixedAsset e1',
    ]);
  });
});

describe('a resolved group of entries without evidence', () => {
  const buildStampBooks = (...amounts) =>
    buildBooks(
      amounts.map(
        (amountYen, index) =>
          `2026-0${index + 1}-01 切手 | 通信費 ${amountYen} / 事業主借 ${amountYen}`,
      ),
    );
  const resolveFirstFinding = books =>
    applyWrites(books, [resolveFinding(listFindings(books)[0], '', CHECKED_AT)]);
  const resolvedBooks = resolveFirstFinding(buildStampBooks(110, 220));
  const setAmounts = (...amounts) => ({
    ...resolvedBooks,
    entries: buildStampBooks(...amounts).entries,
  });

  test('stays resolved when another entry joins it', () => {
    expect(describeFindings(setAmounts(110, 220, 330))).toEqual(['noEvidence e3']);
  });

  test('reopens only the entry whose amount changes', () => {
    expect(describeFindings(setAmounts(140, 220))).toEqual(['noEvidence e1']);
  });

  test('stays resolved when its changed first entry is resolved again', () => {
    expect(describeFindings(resolveFirstFinding(setAmounts(140, 220)))).toEqual([]);
  });

  test('can be reopened after its first entry has left it', () => {
    const books = setAmounts(140, 220);
    const [{finding}] = buildReport(books).resolved;
    expect(describeFindings(applyWrites(books, reopenFinding(books, finding)))).toEqual([
      'noEvidence e1 e2',
    ]);
  });
});

test.each([
  [2026, '2027-03-15'],
  [2025, '2026-03-16'],
  [2024, '2025-03-17'],
])('the return for %d is due on %s', (year, expected) => {
  expect(getFilingDeadline(year)).toBe(expected);
});
