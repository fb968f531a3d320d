import type {TransactionForm} from '../../domain/transactionForm';
import type {FormErrors} from '../../domain/validation';

/** The props of every part of the transaction form. */
export interface FormControl {
  form: TransactionForm;
  /** Empty until saving has been attempted. */
  errors: FormErrors;
  onChange: (form: TransactionForm) => void;
}
