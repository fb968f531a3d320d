import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useValidationToast} from '@/hooks/useValidationToast';
import {useMainNavigation} from '@/navigation/routes';
import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {findFirstError, type FormErrors} from '../../domain/validation';

/** Form state whose errors show once saving is attempted, and that asks before it is discarded. */
export function useValidatedForm<Values>(
  createValues: () => Values,
  getErrors: (values: Values) => FormErrors,
  selectInput: (values: Values) => unknown = values => values,
) {
  const navigation = useMainNavigation();
  const [initialValues, setInitialValues] = useState(createValues);
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(!isEqual(selectInput(values), selectInput(initialValues)));
  const showValidationToast = useValidationToast(values);

  /** The toast repeats the first error, whose field may be scrolled out of view. */
  function validateForm(): boolean {
    const message = findFirstError(getErrors(values));
    if (message === null) return true;
    setIsSubmitted(true);
    showValidationToast(message);
    return false;
  }

  function resetForm(newValues: Values): void {
    setInitialValues(newValues);
    setValues(newValues);
    setIsSubmitted(false);
  }

  /** Call it after saving. A repeated call must not also close the screen underneath. */
  function closeScreen(): void {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const errors = isSubmitted ? getErrors(values) : {};
  return {values, setValues, errors, validateForm, resetForm, closeScreen};
}
