import {useBooks} from '@/store/hooks';
import {type EntryForm, selectTypedInput} from '../../domain/entryForm';
import {validateEntryForm} from '../../domain/validation';
import type {FormControl} from './formControl';
import {useValidatedForm} from './useValidatedForm';

export function useEntryForm(createForm: () => EntryForm) {
  const books = useBooks();
  const state = useValidatedForm(
    createForm,
    form => validateEntryForm(books, form),
    selectTypedInput,
  );
  const control: FormControl = {
    form: state.values.transaction,
    errors: state.errors,
    onChange: transaction => state.setValues(form => ({...form, transaction})),
  };
  return {...state, control};
}

export type EntryFormState = ReturnType<typeof useEntryForm>;
