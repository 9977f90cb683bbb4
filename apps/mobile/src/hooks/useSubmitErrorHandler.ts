import { setServerFieldErrors, type ErrorTarget } from '@dorobar/shared/forms';
import type { FieldValues } from 'react-hook-form';
import { useToast } from './useToast';

/** Returns a handler that shows a server error beside the fields that it names, or else as a toast. */
export function useSubmitErrorHandler<Values extends FieldValues>(
  form: ErrorTarget<Values>,
): (error: unknown) => void {
  const { showError } = useToast();
  return error => {
    if (!setServerFieldErrors(form, error)) {
      showError(error);
    }
  };
}
