import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

/** Guards unsaved input. The returned handler leaves the screen after a save, or shows its error. */
export function useSaveHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'formState' | 'getValues' | 'setError'>,
  successMessage: string,
): (result: { error?: unknown }) => void {
  const { showSuccess } = useToast();
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const handleSubmitError = useSubmitErrorHandler(form);

  return ({ error }) => {
    if (error) {
      handleSubmitError(error);
    } else {
      showSuccess(successMessage);
      leaveScreen();
    }
  };
}
