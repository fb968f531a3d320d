import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {t} from 'i18next';
import {type DefaultValues, type FieldValues, useForm} from 'react-hook-form';
import type {z} from 'zod';

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '') return t('common.validation.required');
  if (issue.code === 'too_small') return t('auth.passwordTooShort', {min: issue.minimum});
  if (issue.code === 'too_big') return t('common.validation.tooLong', {max: issue.maximum});
  return t('auth.emailInvalid');
}

/** A form of e-mail and password fields, validated by the schema that the backend uses. */
export function useAuthForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
) {
  const {control, handleSubmit, getValues, setFocus} = useForm<Values>({
    defaultValues,
    resolver: zodResolver(schema, {error: describeIssue}),
  });
  // gcTime 0 keeps passwords out of the mutation cache.
  const {mutate, isPending, error} = useMutation({mutationFn: onSubmit, gcTime: 0});

  function submitForm(): void {
    if (!isPending) void handleSubmit(values => mutate(values))();
  }

  return {control, getValues, setFocus, submitForm, isPending, error};
}
