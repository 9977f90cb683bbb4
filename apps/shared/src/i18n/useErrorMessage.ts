import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../api';

/** Returns a function that turns any error into text for users. A string is already such text. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      if (typeof error === 'string') {
        return error;
      }
      if (!isApiError(error)) {
        return t('errors.unexpected');
      }
      if (error.status === 0) {
        return t(error.code === 'timeout' ? 'errors.timeout' : 'errors.network');
      }
      return error.message ?? t('errors.unexpected');
    },
    [t],
  );
}
