import {usePlan} from '@/store/usePlan';
import {applyQuota, type PreviewRow} from '@aotoji/books/imports/preview';
import type {ImportBatch} from '@aotoji/books/records/importBatch';
import {useMemo, useState} from 'react';

/** A choice lapses when a sync shows the row to be imported or booked after all. */
function getChoiceKey({importRow, exclusionReason}: PreviewRow): string {
  return `${importRow.line} ${importRow.direction} ${exclusionReason}`;
}

/** Which rows are chosen, and which of those the remaining quota covers. */
export function useRowSelection(
  rows: readonly PreviewRow[] | null,
  resumedBatch: ImportBatch | null,
) {
  const {remainingCount} = usePlan();
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  const selection = useMemo(() => {
    const resumedLines = resumedBatch && new Set(resumedBatch.unprocessedLines);
    const isChosenByDefault = ({exclusionReason, importRow}: PreviewRow) =>
      exclusionReason === null && (resumedLines?.has(importRow.line) ?? true);
    const chosenRows = (rows ?? []).filter(
      row => choices.get(getChoiceKey(row)) ?? isChosenByDefault(row),
    );
    return {chosenRows: new Set(chosenRows), ...applyQuota(chosenRows, remainingCount ?? Infinity)};
  }, [rows, resumedBatch, choices, remainingCount]);

  function setChosen(changedRows: readonly PreviewRow[], isChosen: boolean) {
    setChoices(
      current =>
        new Map([...current, ...changedRows.map(row => [getChoiceKey(row), isChosen] as const)]),
    );
  }

  return {...selection, remainingCount, setChosen};
}

export type RowSelection = ReturnType<typeof useRowSelection>;
