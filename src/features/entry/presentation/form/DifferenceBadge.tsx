import {Badge} from '@/components/ui/Badge';
import {formatYen} from '@aotoji/books/yen';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {computeDifferenceYen} from '../../domain/lineForms';
import type {TransactionForm} from '../../domain/transactionForm';

/** Keeps advanced mode's difference in view beside the save button. Shows `children` at zero. */
export function DifferenceBadge({form, children}: {form: TransactionForm; children?: ReactNode}) {
  const {t} = useTranslation();
  const differenceYen = computeDifferenceYen(form.advancedLines ?? []);
  if (differenceYen === 0) return children;
  return <Badge tone="danger" label={t('common.imbalance', {amount: formatYen(differenceYen)})} />;
}
