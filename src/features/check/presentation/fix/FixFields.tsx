import {AccountPicker} from '@/components/books/AccountPicker';
import {AmountField} from '@/components/form/AmountField';
import {DateField} from '@/components/form/DateField';
import {PickerField} from '@/components/form/SelectField';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {getAccount} from '@aotoji/books/books';
import type {Fix} from '@aotoji/books/checks/fixes';
import type {EntryLine} from '@aotoji/books/records/entry';
import {isTaxable} from '@aotoji/books/tax/rates';
import {useTranslation} from 'react-i18next';
import type {FixForm} from './useFixForm';

function getAmountLabelKey(fix: Fix) {
  if (fix.kind === 'addEntry') return 'common.amount';
  if (fix.kind === 'grossUp') return 'check.fix.gross';
  if (fix.kind !== 'splitLine') return 'check.fix.amount';
  return fix.targetAccountId === ACCOUNT_ID.loansPayable
    ? 'check.fix.principal'
    : 'check.fix.refundable';
}

/** The inputs that a fix takes. An empty field shows its error only once `isSubmitted`. */
export function FixFields({form, isSubmitted}: {form: FixForm; isSubmitted: boolean}) {
  const {t} = useTranslation();
  const {formatAccount, explainAccount, joinParts} = useFormatters();
  const books = useBooks();
  const accountPicker = useSheet();
  const {fix, setFix, amountText} = form;

  function describePart({accountId, taxCategory, isWithholding}: EntryLine): string {
    if (isWithholding) return t('check.fix.withholding');
    return joinParts(
      formatAccount(getAccount(books, accountId)),
      isTaxable(taxCategory) && t(`accounts.taxCategories.${taxCategory}`),
    );
  }

  if (fix.kind === 'moveAccount') {
    const account = books.accounts.get(fix.accountId ?? '');
    return (
      <>
        <PickerField
          label={t('check.fix.account')}
          valueLabel={account && formatAccount(account)}
          hint={account && explainAccount(account)}
          error={isSubmitted ? form.accountError : null}
          onPress={accountPicker.open}
        />
        <AccountPicker
          {...accountPicker.control}
          books={books}
          selectedAccountId={fix.accountId}
          isSelectable={({id}) => id !== fix.line.accountId && id !== ACCOUNT_ID.ownerCapital}
          onSelect={({id}) => {
            if (id !== fix.accountId) setFix({...fix, accountId: id, taxCategory: undefined});
          }}
        />
      </>
    );
  }
  return (
    <>
      {'amountYen' in fix && (
        <AmountField
          label={t(getAmountLabelKey(fix))}
          value={amountText}
          error={isSubmitted || amountText !== '' ? form.amountError : null}
          onChangeText={form.setAmountText}
        />
      )}
      {form.partFields.map(({lineIndex, line, text, error, setText}) => (
        <AmountField
          key={lineIndex}
          label={t('check.fix.part', {name: describePart(line)})}
          value={text}
          error={error}
          onChangeText={setText}
        />
      ))}
      {fix.kind === 'addEntry' && (
        <DateField
          label={t('common.date')}
          value={fix.date}
          onChange={date => setFix({...fix, date})}
        />
      )}
    </>
  );
}
