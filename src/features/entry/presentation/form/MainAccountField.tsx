import {AccountPicker} from '@/components/books/AccountPicker';
import {usePaymentChoices} from '@/components/books/choices';
import {FormField} from '@/components/form/FormField';
import {Chip, ChipRow} from '@/components/ui/Chip';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {searchAccounts} from '@aotoji/books/accounts/search';
import type {Account} from '@aotoji/books/records/account';
import {
  hasDedicatedType,
  isMainAccount,
  isPurchasedAsset,
} from '@aotoji/books/simpleEntry/transactionTypes';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {editTransactionType} from '../../domain/prefill';
import {editMainAccount} from '../../domain/transactionForm';
import type {FormControl} from './formControl';

/** An English name includes the Japanese one, so each chip takes a row of a narrow phone. */
const CHIP_COUNTS = {ja: 5, en: 3};

/** The most used accounts as chips, and the picker. Hidden for a type with one account. */
export function MainAccountField({form, errors, onChange}: FormControl) {
  const {t} = useTranslation();
  const {language, formatAccount, explainAccount} = useFormatters();
  const chipCount = CHIP_COUNTS[language];
  const books = useBooks();
  const picker = useSheet();
  const paymentChoices = usePaymentChoices('out');
  const {type, accountId} = form.simple;
  const selectedAccount = books.accounts.get(accountId ?? '');
  const accounts = searchAccounts(books, '', explainAccount).filter(account =>
    isMainAccount(type, account),
  );
  const chipAccounts = new Set(
    accounts.filter(({id}) => !hasDedicatedType(type, id)).slice(0, chipCount),
  );
  if (selectedAccount) chipAccounts.add(selectedAccount);
  if (selectedAccount && chipAccounts.size === 1) return null;

  // A search for 年金 or 住民税 among expenses must lead to owner's drawings, not to no result.
  const isPrivateCost = ({id}: Account) => type === 'expense' && id === ACCOUNT_ID.ownerDrawings;

  function selectAccount(account: Account) {
    if (isPrivateCost(account)) onChange(editTransactionType(books, form, 'ownerDraw'));
    else if (account.id !== accountId) onChange(editMainAccount(form, account));
  }

  // Users would not look for the destination of a top-up under 前払金.
  function getLabel(account: Account): string {
    const choice = paymentChoices.find(({value}) => value === account.id);
    return type === 'moneyTransfer' && choice ? choice.label : formatAccount(account);
  }

  function getHint(account: Account): string {
    return isPurchasedAsset(account) ? t('entry.form.fixedAssetHint') : explainAccount(account);
  }

  const labelKey = type === 'expense' || type === 'moneyTransfer' ? type : 'other';
  return (
    <FormField
      label={t(`entry.form.accountLabels.${labelKey}`)}
      hint={selectedAccount && getHint(selectedAccount)}
      error={errors.account}
    >
      <ChipRow>
        {[...chipAccounts].map(account => (
          <Chip
            key={account.id}
            label={getLabel(account)}
            isSelected={account.id === accountId}
            onPress={() => selectAccount(account)}
          />
        ))}
        {accounts.length > chipCount && (
          <Chip label={t('entry.form.findAccount')} trailingIcon={Search} onPress={picker.open} />
        )}
      </ChipRow>
      <AccountPicker
        {...picker.control}
        books={books}
        selectedAccountId={accountId}
        isSelectable={account => isMainAccount(type, account) || isPrivateCost(account)}
        onSelect={selectAccount}
      />
    </FormField>
  );
}
