import {Card} from '@/components/ui/Card';
import {Chip, ChipRow} from '@/components/ui/Chip';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {getToday} from '@/services/today';
import {useBooks} from '@/store/hooks';
import {getYear} from '@aotoji/books/dates';
import type {StatementLayout} from '@aotoji/books/imports/layout';
import type {Statement} from '@aotoji/books/imports/readStatement';
import {listOpenYears} from '@aotoji/books/years';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

function QuestionCard({title, hint, children}: {title: string; hint: string; children: ReactNode}) {
  return (
    <Card>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="secondary" color="muted" className="-mt-2">
        {hint}
      </Text>
      <ChipRow>{children}</ChipRow>
    </Card>
  );
}

interface DateQuestionCardsProps {
  statement: Statement;
  layout: StatementLayout;
  onChange: (layout: StatementLayout) => void;
}

/** Asks for whatever the file's dates leave open. Nothing is chosen in advance. */
export function DateQuestionCards({
  statement: {isYearless, dateOrderQuestion},
  layout,
  onChange,
}: DateQuestionCardsProps) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const books = useBooks();
  const currentYear = getYear(getToday());
  const years = [...new Set([...listOpenYears(books), currentYear - 1, currentYear])].sort();
  return (
    <>
      {isYearless && (
        <QuestionCard
          title={t('imports.mapping.yearQuestion')}
          hint={t('imports.mapping.yearHint')}
        >
          {years.map(year => (
            <Chip
              key={year}
              label={t('common.year', {year})}
              isSelected={year === layout.latestYear}
              onPress={() => onChange({...layout, latestYear: year})}
            />
          ))}
        </QuestionCard>
      )}
      {dateOrderQuestion && (
        <QuestionCard
          title={t('imports.mapping.orderQuestion', {dateText: dateOrderQuestion.dateText})}
          hint={t('imports.mapping.orderHint')}
        >
          {dateOrderQuestion.choices.map(({order, date}) => (
            <Chip
              key={order}
              label={formatFullDate(date)}
              isSelected={order === layout.mapping.dateOrder}
              onPress={() => onChange({...layout, mapping: {...layout.mapping, dateOrder: order}})}
            />
          ))}
        </QuestionCard>
      )}
    </>
  );
}
