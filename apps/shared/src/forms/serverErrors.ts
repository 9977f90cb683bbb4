import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { isApiError } from '../api';

export type ErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

/** Shows a server error beside the fields that it names. Returns false when it names none. */
export function setServerFieldErrors<Values extends FieldValues>(
  form: ErrorTarget<Values>,
  error: unknown,
): boolean {
  const serverFields = (isApiError(error) && error.fields) || {};
  const fieldErrors = Object.entries(serverFields).filter(([name]) => name in form.getValues());
  fieldErrors.forEach(([name, message], index) =>
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
  );
  return fieldErrors.length > 0;
}
