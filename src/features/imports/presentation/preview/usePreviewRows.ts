import {useBooks} from '@/store/hooks';
import {deriveBatchId} from '@aotoji/books/imports/importDraft';
import {type PreviewRow, previewRows} from '@aotoji/books/imports/preview';
import {useEffect, useState} from 'react';
import {getBatchFormat, type OpenedStatement} from '../../domain/importSteps';

/** How long the preview is computed before the screen gets a turn. */
const SLICE_DURATION_MS = 50;

function compareLines(left: PreviewRow, right: PreviewRow): number {
  return left.importRow.line - right.importRow.line;
}

/**
 * The file's rows as drafts of `accountId`, kept up to date with the books. `rows` is null until
 * the first result for that account; `fraction` is the share computed so far.
 */
export function usePreviewRows(
  file: OpenedStatement,
  accountId: string,
  requestId: string,
): {rows: readonly PreviewRow[] | null; fraction: number} {
  const books = useBooks();
  const [result, setResult] = useState<{accountId: string; rows: PreviewRow[]} | null>(null);
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const {evidence, layout, statement} = file;
    const generator = previewRows(books, statement.rows, {
      requestId,
      accountId,
      batchId: deriveBatchId(accountId, evidence.sha256),
      evidenceId: evidence.id,
      createdAt: new Date().toISOString(),
      format: getBatchFormat(file),
      issuerKind: layout.issuer?.accountKind ?? null,
    });
    const rows: PreviewRow[] = [];
    let timer = setTimeout(computeSlice, 0);

    function computeSlice() {
      const deadlineMs = Date.now() + SLICE_DURATION_MS;
      do {
        const next = generator.next();
        if (next.done) return setResult({accountId, rows: rows.sort(compareLines)});
        rows.push(next.value);
      } while (Date.now() < deadlineMs);
      setFraction(rows.length / statement.rows.length);
      timer = setTimeout(computeSlice, 0);
    }

    return () => clearTimeout(timer);
  }, [books, file, accountId, requestId]);

  return {rows: result?.accountId === accountId ? result.rows : null, fraction};
}
