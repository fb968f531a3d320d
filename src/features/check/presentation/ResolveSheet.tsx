import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {Chip, ChipRow} from '@/components/ui/Chip';
import {Notice} from '@/components/ui/Notice';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {useAction} from '@/hooks/useAction';
import {validateText} from '@/i18n/validation';
import type {ReportedFinding} from '@aotoji/books/checks/report';
import {LIMITS} from '@aotoji/books/limits';
import {formatNumber} from '@aotoji/books/yen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useResolveFindings} from './useResolveFindings';

const SHEET_HEIGHT = 400;
const WARNING_HEIGHT = 90;

interface ResolveSheetProps {
  findings: readonly ReportedFinding[];
  onClose: () => void;
}

export function ResolveSheet({findings, onClose}: ResolveSheetProps) {
  const {t} = useTranslation();
  const resolveFindings = useResolveFindings();
  const [reason, setReason] = useState('');
  const reasonError = validateText(reason, LIMITS.descriptionLength, {isOptional: true});
  const hasError = findings.some(finding => finding.isError);
  const commonReasons =
    findings[0]?.check === 'noEvidence'
      ? [t('check.resolve.reasons.paper'), t('check.resolve.reasons.notIssued')]
      : [t('check.resolve.reasons.correct')];

  const submitResolution = useAction(async () => {
    await resolveFindings(findings, reason);
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      height={SHEET_HEIGHT + (hasError ? WARNING_HEIGHT : 0)}
      title={
        findings.length > 1
          ? t('check.resolve.all', {total: formatNumber(findings.length)})
          : t('check.resolve.action')
      }
      footer={
        <Button
          className="flex-1"
          label={t('check.resolve.action')}
          isDisabled={reasonError !== null}
          isLoading={submitResolution.isPending}
          onPress={submitResolution.run}
        />
      }
    >
      <Text variant="secondary" color="muted">
        {t('check.resolve.explanation')}
      </Text>
      {hasError && <Notice tone="warning" message={t('check.resolve.errorWarning')} />}
      <TextField
        label={t('check.resolve.reason')}
        value={reason}
        error={reasonError}
        returnKeyType="done"
        onChangeText={setReason}
      />
      <ChipRow>
        {commonReasons.map(label => (
          <Chip key={label} label={label} onPress={() => setReason(label)} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
