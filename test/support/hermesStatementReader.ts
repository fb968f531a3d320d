// Bundled and run on Hermes by test/integration/statementsOnHermes.test.ts.
import {parseCsvTable} from '@aotoji/books/imports/csvTable';
import {proposeLayout} from '@aotoji/books/imports/layout';
import {readStatement} from '@aotoji/books/imports/readStatement';

export function readBytes(bytes: number[]) {
  const table = parseCsvTable(Uint8Array.from(bytes));
  return readStatement(table, {...proposeLayout(table, []), latestYear: 2026}, '2027-01-08');
}
