import { isApiError } from '@dorobar/shared/api';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useToast } from '../hooks/useToast';

/** Returns a handler that shows a server error beside the fields that it names, or else as a toast. */
export function useSubmitErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: unknown) => void {
  const { showError } = useToast();
  return error => {
    const serverFields = (isApiError(error) && error.fields) || {};
    const fieldErrors = Object.entries(serverFields).filter(([name]) => name in form.getValues());
    if (fieldErrors.length === 0) {
      showError(error);
    }
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
    );
  };
}
