import {Button} from '@/components/ui/Button';
import {showToast} from '@/components/ui/Toast';
import {useBooks} from '@/store/hooks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {toggleAdvancedMode} from '../../domain/transactionForm';
import {Adjustments} from './Adjustments';
import {AdvancedLines} from './AdvancedLines';
import {DetailsCard} from './DetailsCard';
import type {FormControl} from './formControl';
import {MainAccountField} from './MainAccountField';
import {TypeAndAmountCard} from './TypeAndAmountCard';

export function ModeToggle({form, onChange}: FormControl) {
  const {t} = useTranslation();
  const books = useBooks();

  function toggleMode() {
    const toggledForm = toggleAdvancedMode(books, form);
    if (toggledForm) onChange(toggledForm);
    else showToast({message: t('entry.advanced.notExpressible'), isError: true});
  }

  return (
    <Button
      variant="text"
      size="compact"
      className="-mr-3"
      label={t(form.advancedLines ? 'entry.advanced.leave' : 'entry.advanced.enter')}
      onPress={toggleMode}
    />
  );
}

interface TransactionFieldsProps extends FormControl {
  /** Focuses the amount on mount. */
  autoFocus?: boolean;
  dateRow?: ReactNode;
  /** Shown under the amount in simple mode. */
  children?: ReactNode;
}

/** The fields that an entry and a template share. */
export function TransactionFields({
  autoFocus = false,
  dateRow,
  children,
  ...control
}: TransactionFieldsProps) {
  const {form, errors, onChange} = control;
  return (
    <>
      {form.advancedLines ? (
        <AdvancedLines
          lines={form.advancedLines}
          errors={errors}
          onChange={advancedLines => onChange({...form, advancedLines})}
        />
      ) : (
        <>
          <TypeAndAmountCard autoFocus={autoFocus} {...control} />
          <MainAccountField {...control} />
          {children}
        </>
      )}
      <DetailsCard dateRow={dateRow} {...control} />
      {!form.advancedLines && <Adjustments {...control} />}
    </>
  );
}
