import type {Books} from '@aotoji/books/books';
import {proposeLayout, type StatementLayout} from '@aotoji/books/imports/layout';
import type {PreviewRow} from '@aotoji/books/imports/preview';
import {readStatement, type Statement} from '@aotoji/books/imports/readStatement';
import {suggestStatementAccountId} from '@aotoji/books/imports/statementAccounts';
import type {Table} from '@aotoji/books/imports/table';
import type {Evidence} from '@aotoji/books/records/evidence';
import type {ImportBatch} from '@aotoji/books/records/importBatch';

export interface OpenedStatement {
  evidence: Evidence;
  table: Table;
  layout: StatementLayout;
  statement: Statement;
  /** The account that the preview starts with. Null makes it ask. */
  accountId: string | null;
  /** The earlier import whose unprocessed rows are being taken up again. */
  resumedBatch: ImportBatch | null;
}

export interface ImportOutcome {
  draftCount: number;
  unprocessedRows: PreviewRow[];
}

export type ImportStep =
  | {name: 'pick'}
  | {name: 'receipt'; evidence: Evidence}
  | {name: 'mapping' | 'preview'; file: OpenedStatement}
  | {name: 'result'; outcome: ImportOutcome};

/** A file that a preset reads goes straight to its preview; any other needs its mapping checked. */
export function createFirstStep(
  books: Books,
  {evidence, table, resumedBatch}: Pick<OpenedStatement, 'evidence' | 'table' | 'resumedBatch'>,
  today: string,
): ImportStep {
  const proposedLayout = proposeLayout(table, books.importPresets.values());
  const layout = {
    ...proposedLayout,
    mapping: resumedBatch?.mappingPreset ?? proposedLayout.mapping,
    latestYear: resumedBatch?.latestYear ?? null,
  };
  const statement = readStatement(table, layout, today);
  // A file without a header matches a saved preset by its column count alone.
  const hasTrustedPreset = layout.savedPreset
    ? layout.headerIndex !== null
    : layout.issuer !== null;
  const isSettled = (hasTrustedPreset || resumedBatch !== null) && statement.rows.length > 0;
  const accountId =
    resumedBatch?.accountId ?? suggestStatementAccountId(books, layout, evidence.id);
  return {
    name: isSettled ? 'preview' : 'mapping',
    file: {evidence, table, layout, statement, accountId, resumedBatch},
  };
}

export function getBatchFormat({layout, table}: OpenedStatement): ImportBatch['format'] {
  return layout.issuer?.format ?? table.source;
}
