import {useFormatters} from '@/i18n/useFormatters';
import {searchAccounts} from '@aotoji/books/accounts/search';
import type {Books} from '@aotoji/books/books';
import type {Account} from '@aotoji/books/records/account';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SearchField} from '../form/SearchField';
import {OptionRow} from '../ui/ListRow';
import {Notice} from '../ui/Notice';
import {Sheet, type SheetControl} from '../ui/Sheet';

interface AccountPickerProps extends SheetControl {
  books: Books;
  selectedAccountId?: string | null;
  isSelectable?: (account: Account) => boolean;
  onSelect: (account: Account) => void;
}

export function AccountPicker({
  books,
  selectedAccountId,
  isSelectable = () => true,
  onSelect,
  isOpen,
  onClose,
}: AccountPickerProps) {
  const {t} = useTranslation();
  const {formatAccount, explainAccount} = useFormatters();
  const [query, setQuery] = useState('');
  if (!isOpen) return null;
  const accounts = searchAccounts(books, query, explainAccount).filter(isSelectable);

  function closePicker() {
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={closePicker}
      title={t('accounts.picker.title')}
      header={
        <SearchField
          placeholder={t('accounts.picker.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      {accounts.length === 0 && <Notice tone="neutral" message={t('accounts.picker.noMatch')} />}
      <View role="radiogroup">
        {accounts.map(account => (
          <OptionRow
            key={account.id}
            title={formatAccount(account)}
            subtitle={explainAccount(account)}
            isSelected={account.id === selectedAccountId}
            onPress={() => {
              closePicker();
              onSelect(account);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
