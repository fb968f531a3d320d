import {applyWrites} from '@aotoji/books/books';
import {toEntryWrite} from '@aotoji/books/entries/entries';
import {toTemplateContent} from '@aotoji/books/simpleEntry/templates';
import {buildBooks, formatLines} from '../../../../test/support/books';
import {buildEditWrites, buildPostWrites, NO_EVIDENCE_EDITS} from './entryForm';
import {editAmount} from './prefill';
import {editDescription, loadTransactionForm, toggleAdvancedMode} from './transactionForm';

const MIXED_RATES = '消耗品費 323 taxable8 + 消耗品費 890 / 現金 1,213';
const WITHHELD_FEE = '事業主貸 10,210 + 普通預金 99,790 / 売掛金 110,000';

function openImportedEntry(lines) {
  const initialBooks = buildBooks([
    [`2026-05-01 振込 | ${lines}`, {source: 'import', batch: 'bank-05', counterparty: 'あおば'}],
  ]);
  const entry = {...initialBooks.entries.get('e1'), importRowKey: 'row1'};
  const books = applyWrites(initialBooks, [toEntryWrite(entry)]);
  const transaction = loadTransactionForm(books, toTemplateContent(books, entry));
  return {books, entry, form: {transaction, date: entry.date, evidenceEdits: NO_EVIDENCE_EDITS}};
}

test.each([MIXED_RATES, WITHHELD_FEE, '会議費 500 / 雑費 500 outside'])(
  'saving %s unchanged writes nothing',
  lines => {
    const {books, entry, form} = openImportedEntry(lines);

    expect(buildEditWrites(books, form, entry)).toEqual([]);
  },
);

test('switching to advanced mode changes nothing', () => {
  const {books, entry, form} = openImportedEntry(WITHHELD_FEE);

  const transaction = toggleAdvancedMode(books, form.transaction);

  expect(buildEditWrites(books, {...form, transaction}, entry)).toEqual([]);
});

test('editing the description keeps the lines, source, batch and row key', () => {
  const {books, entry, form} = openImportedEntry(MIXED_RATES);

  const transaction = editDescription(form.transaction, 'お茶と洗剤');

  expect(buildEditWrites(books, {...form, transaction}, entry)).toEqual([
    toEntryWrite({...entry, description: 'お茶と洗剤'}),
  ]);
});

test('withholding follows an edited amount and is marked', () => {
  const {books, entry, form} = openImportedEntry(WITHHELD_FEE);
  const transaction = editAmount(form.transaction, '220,000');

  const [{record}] = buildEditWrites(books, {...form, transaction}, entry);

  expect(formatLines(books, record.lines)).toBe('普通預金 199580 + 事業主貸 20420 / 売掛金 220000');
  expect(record.lines[1].isWithholding).toBe(true);
});

test('a field that another device changed while the form was open is kept', () => {
  const {books, entry, form} = openImportedEntry(MIXED_RATES);
  const pulledBooks = applyWrites(books, [toEntryWrite({...entry, description: '別の端末'})]);

  const [{record}] = buildEditWrites(pulledBooks, {...form, date: '2026-05-02'}, entry);

  expect(record).toMatchObject({date: '2026-05-02', description: '別の端末'});
});

test('a form that is already posted is not posted again', () => {
  const {books, form} = openImportedEntry(MIXED_RATES);
  const postForm = currentBooks =>
    buildPostWrites(
      currentBooks,
      form,
      {id: 'new', isFromTemplate: false},
      '2026-05-01T00:00:00.000Z',
    );

  const postedBooks = applyWrites(books, postForm(books));

  expect(postedBooks.entries.get('new').status).toBe('posted');
  expect(postForm(postedBooks)).toEqual([]);
});
