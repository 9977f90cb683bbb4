import { useErrorMessage } from '@dorobar/shared/i18n';
import { useMemo } from 'react';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/slices/toast';

export function useToast() {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  return useMemo(
    () => ({
      showSuccess: (message: string) => void dispatch(toastShown({ kind: 'success', message })),
      showInfo: (message: string) => void dispatch(toastShown({ kind: 'info', message })),
      /** Takes a failed request's error, or text that is already translated. */
      showError: (error: unknown) =>
        void dispatch(toastShown({ kind: 'error', message: getErrorMessage(error) })),
    }),
    [dispatch, getErrorMessage],
  );
}
