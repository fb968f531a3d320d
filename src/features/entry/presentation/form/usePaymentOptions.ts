import {usePaymentChoices} from '@/components/books/choices';
import type {Choice} from '@/components/ui/ChoiceSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {listPaymentAccountIds, TRANSACTION_RULES} from '@aotoji/books/simpleEntry/transactionTypes';
import type {SimpleForm} from '../../domain/simpleForm';

/** The payment methods of the form's transaction type, in plain words where there are any. */
export function usePaymentOptions({type, paymentAccountId}: SimpleForm): Choice<string>[] {
  const {formatAccount, explainAccount} = useFormatters();
  const books = useBooks();
  const choices = usePaymentChoices(TRANSACTION_RULES[type].direction);
  return [...new Set([...listPaymentAccountIds(books, type), paymentAccountId])].map(value => {
    const account = getAccount(books, value);
    const fallback = {value, label: formatAccount(account), description: explainAccount(account)};
    return choices.find(choice => choice.value === value) ?? fallback;
  });
}
