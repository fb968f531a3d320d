import {AccountField} from '@/components/books/AccountField';
import {AmountField} from '@/components/form/AmountField';
import {SelectField} from '@/components/form/SelectField';
import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {Sheet, type SheetControl} from '@/components/ui/Sheet';
import {useAction} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import {useBooks, useSaveChange} from '@/store/hooks';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {type Books, getAccount} from '@aotoji/books/books';
import {isMainAccount} from '@aotoji/books/simpleEntry/transactionTypes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type SimpleForm, toAccountFields} from '../../domain/simpleForm';
import {buildTemplate, type TemplateForm, toTemplateWrite} from '../../domain/templateForm';
import {createTransactionForm, editSimpleForm} from '../../domain/transactionForm';
import {findFirstError, validateTemplateForm} from '../../domain/validation';
import {usePaymentOptions} from '../form/usePaymentOptions';

const SHEET_HEIGHT = 600;

function createRouteForm(books: Books): TemplateForm {
  const travelFields = toAccountFields(getAccount(books, ACCOUNT_ID.travel));
  const transaction = editSimpleForm(createTransactionForm(books, 'expense'), travelFields);
  return {name: '', isTransportRoute: true, transaction};
}

/** Creates a route template. Keep it mounted, so that input survives an accidental dismissal. */
export function RouteSheet({
  onCreate,
  ...sheet
}: SheetControl & {onCreate: (routeId: string) => void}) {
  const {t} = useTranslation();
  const {createId} = useServices();
  const books = useBooks();
  const saveChange = useSaveChange();
  const [form, setForm] = useState(() => createRouteForm(books));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {simple} = form.transaction;
  const paymentOptions = usePaymentOptions(simple);
  const errors = isSubmitted ? validateTemplateForm(form) : {};
  const editFields = (fields: Partial<SimpleForm>) =>
    setForm({...form, transaction: editSimpleForm(form.transaction, fields)});

  const saveRoute = useAction(async () => {
    if (findFirstError(validateTemplateForm(form))) return setIsSubmitted(true);
    const route = buildTemplate(createId(), form);
    await saveChange(() => [toTemplateWrite(route)]);
    sheet.onClose();
    setForm(createRouteForm(books));
    setIsSubmitted(false);
    onCreate(route.id);
  });

  return (
    <Sheet
      {...sheet}
      title={t('entry.calendar.addRoute')}
      height={SHEET_HEIGHT}
      footer={<Button className="flex-1" label={t('common.save')} onPress={saveRoute.run} />}
    >
      <TextField
        label={t('entry.calendar.routeName')}
        placeholder={t('entry.calendar.routeNamePlaceholder')}
        error={errors.name}
        value={form.name}
        onChangeText={name => setForm({...form, name})}
      />
      <AmountField
        label={t('entry.calendar.fare')}
        hint={t('entry.calendar.fareHint')}
        error={errors.amount}
        value={simple.amountText}
        onChangeText={amountText => editFields({amountText})}
      />
      <SelectField
        label={t('accounts.payment.title')}
        choices={paymentOptions}
        value={simple.paymentAccountId}
        onChange={paymentAccountId => editFields({paymentAccountId})}
      />
      <AccountField
        label={t('entry.form.account')}
        accountId={simple.accountId}
        isSelectable={account => account.type === 'expense' && isMainAccount('expense', account)}
        onSelect={account => editFields(toAccountFields(account))}
      />
    </Sheet>
  );
}
