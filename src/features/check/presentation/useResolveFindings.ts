import {showToast} from '@/components/ui/Toast';
import {showErrorToast} from '@/hooks/useAction';
import {useSaveChange} from '@/store/hooks';
import type {ReportedFinding} from '@aotoji/books/checks/report';
import {reopenFinding, resolveFinding} from '@aotoji/books/checks/resolutions';
import {LIMITS} from '@aotoji/books/limits';
import {formatNumber} from '@aotoji/books/yen';
import {useTranslation} from 'react-i18next';

function splitIntoChanges(findings: readonly ReportedFinding[]): ReportedFinding[][] {
  const size = LIMITS.changeRevisions;
  return Array.from({length: Math.ceil(findings.length / size)}, (_, index) =>
    findings.slice(index * size, (index + 1) * size),
  );
}

/** Marks findings resolved and offers to undo it. */
export function useResolveFindings() {
  const {t} = useTranslation();
  const saveChange = useSaveChange();

  async function reopenFindings(findings: readonly ReportedFinding[]) {
    for (const batch of splitIntoChanges(findings))
      await saveChange(books => batch.flatMap(finding => reopenFinding(books, finding)));
  }

  return async function resolveFindings(findings: readonly ReportedFinding[], reason: string) {
    for (const batch of splitIntoChanges(findings))
      await saveChange((_, {now}) => batch.map(finding => resolveFinding(finding, reason, now)));
    showToast({
      message: t('check.resolve.done', {total: formatNumber(findings.length)}),
      action: {
        label: t('common.undo'),
        onPress: () => reopenFindings(findings).catch(showErrorToast),
      },
    });
  };
}
