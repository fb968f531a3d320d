import {parseCsvTable} from '@aotoji/books/imports/csvTable';
import {proposeLayout} from '@aotoji/books/imports/layout';
import {readStatement, type Statement} from '@aotoji/books/imports/readStatement';
import type {Table} from '@aotoji/books/imports/table';
import {readdirSync, readFileSync} from 'node:fs';

const FIXTURE_DIRECTORY = 'test/fixtures/statements';
const TODAY = '2027-01-08';

export function listFixtureNames(pattern: RegExp) {
  return readdirSync(FIXTURE_DIRECTORY).filter(name => pattern.test(name));
}

export function readFixture(name: string) {
  return readFileSync(`${FIXTURE_DIRECTORY}/${name}`);
}

/** Reads a table with the proposed layout, changed by `answers`. */
export function readTable(table: Table, {latestYear = null, ...mapping} = {}) {
  const proposedLayout = proposeLayout(table, []);
  const layout = {...proposedLayout, latestYear, mapping: {...proposedLayout.mapping, ...mapping}};
  return {layout, ...readStatement(table, layout, TODAY)};
}

/** `content` is the file's bytes or its lines. */
export function readCsv(content: Uint8Array | string[], answers = {}) {
  return readTable(
    parseCsvTable(Array.isArray(content) ? Buffer.from(content.join('\n')) : content),
    answers,
  );
}

/** Each row as "2026-01-05 -1200 文具"; the amount is negative for money out. */
export function formatRows({rows}: Pick<Statement, 'rows'>) {
  return rows.map(
    row => `${row.date} ${row.direction === 'out' ? '-' : '+'}${row.amountYen} ${row.description}`,
  );
}

/** The rows in the form of a fixture's labels, beside those labels. */
export function pairWithLabels(name: string, {rows}: Statement) {
  const expected = JSON.parse(readFixture(name.replace(/\w+$/, 'expected.json')).toString()).rows;
  const actual = rows.map(({date, amountYen, direction, kind, description}, index) => {
    const descriptionHas = expected[index]?.descriptionHas;
    return {
      date,
      amountYen,
      direction: kind === 'topup' ? 'topup' : direction,
      descriptionHas: description.includes(descriptionHas) ? descriptionHas : description,
    };
  });
  return {actual, expected};
}
