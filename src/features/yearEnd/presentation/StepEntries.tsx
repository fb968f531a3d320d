import {EntryLinesCard} from '@/components/books/EntryLinesCard';
import {Button} from '@/components/ui/Button';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {useFormatters} from '@/i18n/useFormatters';
import {useMainNavigation} from '@/navigation/routes';
import type {StepPlan} from '@aotoji/books/closing/steps';
import History from 'lucide-react-native/icons/history';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

/** The entries that a step posts, each with a link to its history once it has one. */
export function StepEntries({plan}: {plan: StepPlan}) {
  const {t} = useTranslation();
  const {formatMonthDay, joinParts} = useFormatters();
  const navigation = useMainNavigation();
  if (plan.plannedEntries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t(plan.status === 'done' ? 'yearEnd.step.postedEntries' : 'common.resultingEntry')}
      />
      {plan.plannedEntries.map(({id, date, description, lines}) => (
        <Fragment key={id}>
          <EntryLinesCard title={joinParts(formatMonthDay(date), description)} lines={lines} />
          {plan.postedEntries.some(entry => entry.id === id) && (
            <Button
              variant="text"
              size="compact"
              icon={History}
              label={t('yearEnd.step.history')}
              onPress={() => navigation.navigate('EntryDetail', {entryId: id, tab: 'history'})}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}
