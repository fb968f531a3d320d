import {SearchField} from '@/components/form/SearchField';
import {IconButton} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {ChipScroller} from '@/components/ui/ChipScroller';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {formatYen} from '@aotoji/books/yen';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type JournalFilter, parseAmountRange} from '../../domain/journalFilter';
import {FilterSheet, type FilterControl} from './FilterSheet';

interface Condition {
  label: string;
  /** The fields that remove the condition. */
  reset: JournalFilter;
}

function useConditions(filter: JournalFilter): Condition[] {
  const {t} = useTranslation();
  const {formatAccount, formatFullDate} = useFormatters();
  const books = useBooks();
  const {from, to, accountId, counterpartyId} = filter;
  const {minYen, maxYen} = parseAmountRange(filter);
  const formatBound = (amountYen?: number) => (amountYen === undefined ? '' : formatYen(amountYen));

  function formatRange(start = '', end = ''): string {
    if (start === '') return t('journal.filter.rangeUpTo', {end});
    return end === ''
      ? t('journal.filter.rangeFrom', {start})
      : t('journal.filter.range', {start, end});
  }

  const conditions: Condition[] = [];
  if (filter.entryIds)
    conditions.push({label: t('journal.filter.linkedEntries'), reset: {entryIds: undefined}});
  if (accountId) {
    const label = formatAccount(getAccount(books, accountId));
    conditions.push({label, reset: {accountId: undefined}});
  }
  if (counterpartyId !== undefined) {
    const label =
      getCounterpartyName(books, {counterpartyId}) || t('journal.filter.noCounterparty');
    conditions.push({label, reset: {counterpartyId: undefined}});
  }
  if (from || to) {
    const label = formatRange(from && formatFullDate(from), to && formatFullDate(to));
    conditions.push({label, reset: {from: undefined, to: undefined}});
  }
  if (minYen !== undefined || maxYen !== undefined) {
    const label = formatRange(formatBound(minYen), formatBound(maxYen));
    conditions.push({label, reset: {minAmountText: '', maxAmountText: ''}});
  }
  if (filter.includesVoided)
    conditions.push({label: t('journal.filter.includesVoided'), reset: {includesVoided: false}});
  return conditions;
}

/** The search field, the button that opens the filter sheet, and a removable chip per condition. */
export function FilterBar({filter, matchCount, onChange}: FilterControl) {
  const {t} = useTranslation();
  const sheet = useSheet();
  const conditions = useConditions(filter);
  return (
    <View className="gap-2 px-5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            placeholder={t('journal.filter.search')}
            value={filter.text ?? ''}
            onChangeText={text => onChange({...filter, text})}
          />
        </View>
        <IconButton
          variant={conditions.length > 0 ? 'primary' : 'secondary'}
          icon={SlidersHorizontal}
          label={t('journal.filter.title')}
          onPress={sheet.open}
        />
      </View>
      {conditions.length > 0 && (
        <ChipScroller>
          {conditions.map(({label, reset}) => (
            <Chip
              key={Object.keys(reset).join()}
              label={label}
              trailingIcon={X}
              onPress={() => onChange({...filter, ...reset})}
            />
          ))}
        </ChipScroller>
      )}
      {sheet.control.isOpen && (
        <FilterSheet
          filter={filter}
          matchCount={matchCount}
          onChange={onChange}
          onClose={sheet.control.onClose}
        />
      )}
    </View>
  );
}
