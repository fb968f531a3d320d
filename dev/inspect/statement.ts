import {ApiError} from '@aotoji/books/api/errors';
import {getJapanDate} from '@aotoji/books/dates';
import {parseCsvTable} from '@aotoji/books/imports/csvTable';
import {proposeLayout, type StatementLayout} from '@aotoji/books/imports/layout';
import {readStatement, type Statement} from '@aotoji/books/imports/readStatement';
import type {Table} from '@aotoji/books/imports/table';
import {readFile} from 'node:fs/promises';
import {basename} from 'node:path';
import {identifyFile} from '../../backend/evidence/fileType';
import {parseDocument} from '../../backend/imports/parseDocument';
import {createDocumentReader} from '../../backend/reader/createDocumentReader';
import type {DocumentReader} from '../../backend/reader/types';

/** Where the Import screen would ask for the year, the file's name answers. */
function readWithNamedYear(table: Table, layout: StatementLayout, file: string): Statement {
  const today = getJapanDate(new Date());
  const statement = readStatement(table, layout, today);
  const yearText = /20\d\d/.exec(basename(file))?.[0];
  return statement.isAnswerNeeded && yearText
    ? readStatement(table, {...layout, latestYear: Number(yearText)}, today)
    : statement;
}

/** `error` is whatever the Import screen would ask or list as unreadable. */
function describeTable(table: Table, file: string): object {
  const layout = proposeLayout(table, []);
  const {rows, unreadLines, isAnswerNeeded, isYearless} = readWithNamedYear(table, layout, file);
  if (isAnswerNeeded)
    return {error: isYearless ? 'The year is unknown' : 'The order of day and month is ambiguous'};
  const problems = unreadLines.map(({line, reason}) => `line ${line}: ${reason}`);
  if (rows.length === 0) problems.push('No row is a transaction');
  // On a bank statement a top-up is printed as "out", like every other transfer.
  const isBank = layout.issuer?.accountKind === 'bank';
  return {
    rows: rows.map(({date, amountYen, direction, kind, description}) => ({
      date,
      amountYen,
      direction: kind === 'topup' && !isBank ? 'topup' : direction,
      description,
    })),
    error: problems.join('; ') || undefined,
  };
}

async function inspectFile(reader: DocumentReader, file: string): Promise<object> {
  const content = await readFile(file);
  const isImage = /\.(jpe?g|png|webp)$/i.test(file);
  const mime = await identifyFile(content, isImage ? undefined : 'text/csv');
  if (mime === 'text/csv') return describeTable(parseCsvTable(content), file);
  const document = parseDocument(await reader.readPages({content, mime}), mime);
  if (document.kind === 'statement') return describeTable(document.table, file);
  const {date, amountYen, shop} = await reader.readReceipt({content, mime});
  return {rows: [{date, amountYen, direction: 'out', description: shop}]};
}

export async function* inspectFiles(filePaths: string[]): AsyncGenerator<object> {
  const reader = createDocumentReader();
  try {
    for (const file of filePaths) {
      const result = await inspectFile(reader, file).catch((error: unknown) => {
        if (error instanceof ApiError) return {error: `${error.code}: ${error.message}`};
        throw error;
      });
      yield {file, ...result};
    }
  } finally {
    await reader.close();
  }
}
