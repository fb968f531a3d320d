import {TransactionSummary} from '@/components/books/TransactionSummary';
import type {StatementRow} from '@aotoji/books/imports/readStatement';
import {formatYen} from '@aotoji/books/yen';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface StatementRowContentProps {
  row: Pick<StatementRow, 'description' | 'direction' | 'amountYen'>;
  subtitle: string;
  isMuted?: boolean;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function StatementRowContent({row, ...props}: StatementRowContentProps) {
  const {t} = useTranslation();
  const isIncoming = row.direction === 'in';
  return (
    <TransactionSummary
      title={row.description || t('imports.noDescription')}
      amountText={(isIncoming ? '+' : '−') + formatYen(row.amountYen)}
      isIncoming={isIncoming}
      {...props}
    />
  );
}
