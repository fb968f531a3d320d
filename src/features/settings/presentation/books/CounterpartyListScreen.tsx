import {SearchField} from '@/components/form/SearchField';
import {Badge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {EmptyState} from '@/components/ui/EmptyState';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {useFormatters} from '@/i18n/useFormatters';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import type {Books} from '@aotoji/books/books';
import {compareText, foldText} from '@aotoji/books/text';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardList} from '../CardList';

/** By name, with archived ones last. */
function sortCounterparties(counterparties: Books['counterparties']) {
  return [...counterparties.values()]
    .map(counterparty => ({...counterparty, foldedName: foldText(counterparty.name)}))
    .sort(
      (left, right) =>
        Number(left.archived) - Number(right.archived) ||
        compareText(left.foldedName, right.foldedName),
    );
}

export function CounterpartyListScreen({navigation}: ScreenProps<'Counterparties'>) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const {counterparties} = useBooks();
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query);
  const sortedCounterparties = useMemo(() => sortCounterparties(counterparties), [counterparties]);
  const isEmpty = counterparties.size === 0;
  const describeRegistration = (registeredOn: string | null) =>
    registeredOn
      ? t('settings.counterparties.registeredFrom', {date: formatFullDate(registeredOn)})
      : t('settings.counterparties.unregistered');
  return (
    <Screen
      title={t('settings.counterparties.title')}
      isScrollable={false}
      footer={
        <Button
          className="flex-1"
          icon={Plus}
          label={t('settings.counterparties.add')}
          onPress={() => navigation.navigate('CounterpartyForm')}
        />
      }
    >
      {!isEmpty && (
        <View className="px-5 pb-3 pt-1">
          <SearchField
            placeholder={t('settings.counterparties.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <CardList
        items={sortedCounterparties.filter(({foldedName}) => foldedName.includes(foldedQuery))}
        getKey={({id}) => id}
        emptyState={
          isEmpty ? (
            <EmptyState
              icon={Users}
              title={t('settings.counterparties.emptyTitle')}
              message={t('settings.counterparties.emptyMessage')}
            />
          ) : (
            <Notice tone="neutral" message={t('accounts.picker.noMatch')} />
          )
        }
        renderRow={({id, name, archived, isUnregisteredSupplier, registeredOn}) => (
          <ListRow
            title={name}
            subtitle={isUnregisteredSupplier ? describeRegistration(registeredOn) : undefined}
            numberOfLines={2}
            trailing={archived && <Badge label={t('settings.archived')} />}
            onPress={() => navigation.navigate('CounterpartyForm', {counterpartyId: id})}
          />
        )}
      />
    </Screen>
  );
}
