import {AccountField} from '@/components/books/AccountField';
import {AmountField} from '@/components/form/AmountField';
import {DateField} from '@/components/form/DateField';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {ChipScroller} from '@/components/ui/ChipScroller';
import {SwitchRow} from '@/components/ui/ListRow';
import {Sheet} from '@/components/ui/Sheet';
import {useFormatters} from '@/i18n/useFormatters';
import {validateAmountText} from '@/i18n/validation';
import {useSelectedYear} from '@/store/hooks';
import {type DateRange, getMonthRange} from '@aotoji/books/dates';
import {formatNumber} from '@aotoji/books/yen';
import {Children, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type JournalFilter, parseAmountRange} from '../../domain/journalFilter';
import {CounterpartyFilterField} from './CounterpartyFilterField';

export interface FilterControl {
  filter: JournalFilter;
  matchCount: number;
  onChange: (filter: JournalFilter) => void;
}

function MonthChips({
  filter,
  onSelect,
}: {
  filter: JournalFilter;
  onSelect: (range: DateRange) => void;
}) {
  const {formatMonth} = useFormatters();
  const year = useSelectedYear();
  const ranges = Array.from({length: 12}, (_, index) => getMonthRange(year, index + 1));
  return (
    <ChipScroller>
      {ranges.map(range => (
        <Chip
          key={range.from}
          label={formatMonth(range.from)}
          isSelected={filter.from === range.from && filter.to === range.to}
          onPress={() => onSelect(range)}
        />
      ))}
    </ChipScroller>
  );
}

/** Two fields side by side, or stacked on a narrow phone. */
function FieldPair({children}: {children: ReactNode}) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, field => (
        <View className="grow basis-40">{field}</View>
      ))}
    </View>
  );
}

/** Conditions apply as they are typed; the main button shows the count and closes the sheet. */
export function FilterSheet({
  filter,
  matchCount,
  onChange,
  onClose,
}: FilterControl & {onClose: () => void}) {
  const {t} = useTranslation();
  const {from, to, minAmountText = '', maxAmountText = ''} = filter;
  const {minYen = 0, maxYen = Infinity} = parseAmountRange(filter);
  const updateFilter = (fields: JournalFilter) => onChange({...filter, ...fields});
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('journal.filter.title')}
      footer={
        <>
          <Button variant="secondary" label={t('common.clear')} onPress={() => onChange({})} />
          <Button
            className="flex-1"
            label={t('journal.filter.show', {entryCount: formatNumber(matchCount)})}
            onPress={onClose}
          />
        </>
      }
    >
      <MonthChips filter={filter} onSelect={updateFilter} />
      <DateField
        label={t('journal.filter.from')}
        value={from ?? null}
        onChange={date => updateFilter({from: date})}
      />
      <DateField
        label={t('journal.filter.to')}
        error={from && to && from > to ? t('journal.filter.datesReversed') : null}
        value={to ?? null}
        onChange={date => updateFilter({to: date})}
      />
      <FieldPair>
        <AmountField
          label={t('journal.filter.minAmount')}
          placeholder=""
          error={validateAmountText(minAmountText, {isOptional: true})}
          value={minAmountText}
          onChangeText={text => updateFilter({minAmountText: text})}
        />
        <AmountField
          label={t('journal.filter.maxAmount')}
          placeholder=""
          error={
            minYen > maxYen
              ? t('journal.filter.amountsReversed')
              : validateAmountText(maxAmountText, {isOptional: true})
          }
          value={maxAmountText}
          onChangeText={text => updateFilter({maxAmountText: text})}
        />
      </FieldPair>
      <FieldPair>
        <CounterpartyFilterField
          value={filter.counterpartyId}
          onChange={counterpartyId => updateFilter({counterpartyId})}
        />
        <AccountField
          label={t('journal.filter.account')}
          emptyLabel={t('journal.filter.any')}
          accountId={filter.accountId ?? null}
          onSelect={({id}) => updateFilter({accountId: id})}
        />
      </FieldPair>
      <SwitchRow
        title={t('journal.filter.includesVoided')}
        subtitle={t('journal.filter.includesVoidedHint')}
        isOn={filter.includesVoided ?? false}
        onChange={includesVoided => updateFilter({includesVoided})}
      />
    </Sheet>
  );
}
