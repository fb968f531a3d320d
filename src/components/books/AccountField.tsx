import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import type {Account} from '@aotoji/books/records/account';
import type {FieldText} from '../form/FormField';
import {PickerField} from '../form/SelectField';
import {AccountPicker} from './AccountPicker';

interface AccountFieldProps extends FieldText {
  accountId: string | null;
  /** Shown while `accountId` is null. */
  emptyLabel?: string;
  isSelectable?: (account: Account) => boolean;
  onSelect: (account: Account) => void;
}

/** A field that opens the account picker. */
export function AccountField({
  accountId,
  emptyLabel,
  isSelectable,
  onSelect,
  ...field
}: AccountFieldProps) {
  const {formatAccount} = useFormatters();
  const books = useBooks();
  const picker = useSheet();
  return (
    <>
      <PickerField
        {...field}
        valueLabel={accountId === null ? emptyLabel : formatAccount(getAccount(books, accountId))}
        onPress={picker.open}
      />
      <AccountPicker
        {...picker.control}
        books={books}
        selectedAccountId={accountId}
        isSelectable={isSelectable}
        onSelect={onSelect}
      />
    </>
  );
}
