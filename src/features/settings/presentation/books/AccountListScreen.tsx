import {SearchField} from '@/components/form/SearchField';
import {Badge} from '@/components/ui/Badge';
import {Button} from '@/components/ui/Button';
import {Chip} from '@/components/ui/Chip';
import {ChipScroller} from '@/components/ui/ChipScroller';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {useFormatters} from '@/i18n/useFormatters';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {listAccounts} from '@aotoji/books/accounts/accounts';
import {isDefaultAccountId} from '@aotoji/books/accounts/defaultChart';
import {type Account, type AccountType, accountTypeSchema} from '@aotoji/books/records/account';
import {foldText} from '@aotoji/books/text';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardList} from '../CardList';

/** The user's own accounts come first, and archived ones last. */
function getGroupRank({id, archived}: Account): number {
  if (archived) return 2;
  return isDefaultAccountId(id) ? 1 : 0;
}

function AccountBadge({account}: {account: Account}) {
  const {t} = useTranslation();
  if (account.archived) return <Badge label={t('settings.archived')} />;
  return (
    !isDefaultAccountId(account.id) && <Badge tone="accent" label={t('settings.accounts.added')} />
  );
}

export function AccountListScreen({navigation}: ScreenProps<'Accounts'>) {
  const {t} = useTranslation();
  const {formatAccount, explainAccount, joinParts} = useFormatters();
  const [query, setQuery] = useState('');
  const [typeFilter, setTypeFilter] = useState<AccountType | null>(null);

  const describeAccount = (account: Account) =>
    joinParts(account.code, t(`accounts.types.${account.type}`), explainAccount(account));
  const accounts = listAccounts(useBooks())
    .filter(account => typeFilter === null || account.type === typeFilter)
    .filter(account =>
      foldText(formatAccount(account) + describeAccount(account)).includes(foldText(query)),
    )
    .sort((left, right) => getGroupRank(left) - getGroupRank(right));

  return (
    <Screen
      title={t('settings.accounts.title')}
      isScrollable={false}
      footer={
        <Button
          className="flex-1"
          icon={Plus}
          label={t('settings.accounts.add')}
          onPress={() => navigation.navigate('AccountForm')}
        />
      }
    >
      <View className="gap-3 px-5 pb-3 pt-1">
        <SearchField
          placeholder={t('settings.accounts.search')}
          value={query}
          onChangeText={setQuery}
        />
        <ChipScroller>
          {accountTypeSchema.options.map(type => (
            <Chip
              key={type}
              label={t(`accounts.types.${type}`)}
              isSelected={type === typeFilter}
              onPress={() => setTypeFilter(type === typeFilter ? null : type)}
            />
          ))}
        </ChipScroller>
      </View>
      <CardList
        key={typeFilter}
        items={accounts}
        getKey={({id}) => id}
        emptyState={<Notice tone="neutral" message={t('accounts.picker.noMatch')} />}
        renderRow={account => (
          <ListRow
            title={formatAccount(account)}
            subtitle={describeAccount(account)}
            numberOfLines={2}
            trailing={<AccountBadge account={account} />}
            onPress={() => navigation.navigate('AccountForm', {accountId: account.id})}
          />
        )}
      />
    </Screen>
  );
}
