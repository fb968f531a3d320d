import {ErrorState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {Skeleton} from '@/components/ui/Skeleton';
import {useSelectedYear} from '@/store/hooks';
import type {CheckReport} from '@aotoji/books/checks/report';
import type {ReactNode} from 'react';
import {useCheckReport} from './useCheckReport';

interface ReportGateProps {
  title: string;
  children: (report: CheckReport) => ReactNode;
}

/** Shows a loading or error screen until the selected year's report exists. */
export function ReportGate({title, children}: ReportGateProps) {
  const {report, error, retry} = useCheckReport(useSelectedYear());
  if (report) return children(report);
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <Skeleton heights={[140, 170, 170]} />
      )}
    </Screen>
  );
}
