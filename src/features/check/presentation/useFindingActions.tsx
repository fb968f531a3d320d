import {useAction} from '@/hooks/useAction';
import type {Books} from '@aotoji/books/books';
import type {CheckReport, ReportedFinding} from '@aotoji/books/checks/report';
import {getYearState} from '@aotoji/books/years';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FixSheet} from './fix/FixSheet';
import {ResolveSheet} from './ResolveSheet';
import {useResolveFindings} from './useResolveFindings';

export interface FindingActions {
  year: number;
  /** False in a closed year, whose findings can only be marked resolved. */
  canFix: boolean;
  openFix: (finding: ReportedFinding) => void;
  openResolve: (findings: readonly ReportedFinding[]) => void;
  /** Resolves a possible duplicate as two transactions. */
  markDistinct: (finding: ReportedFinding) => void;
}

/** Render `sheets` once per screen: a list row may be recycled while its sheet is open. */
export function useFindingActions(report: CheckReport): {
  actions: FindingActions;
  sheets: ReactNode;
} {
  const {t} = useTranslation();
  const {books, year} = report.input;
  const resolveFindings = useAction(useResolveFindings());
  const [fixTarget, setFixTarget] = useState<{finding: ReportedFinding; books: Books} | null>(null);
  const [resolveTargets, setResolveTargets] = useState<readonly ReportedFinding[] | null>(null);

  return {
    actions: {
      year,
      canFix: getYearState(books, year) === 'open',
      openFix: finding => setFixTarget({finding, books}),
      openResolve: setResolveTargets,
      markDistinct: finding => resolveFindings.run([finding], t('check.resolve.notDuplicate')),
    },
    sheets: (
      <>
        {fixTarget?.finding.fix && (
          <FixSheet
            {...fixTarget}
            proposedFix={fixTarget.finding.fix}
            onClose={() => setFixTarget(null)}
          />
        )}
        {resolveTargets && (
          <ResolveSheet findings={resolveTargets} onClose={() => setResolveTargets(null)} />
        )}
      </>
    ),
  };
}
