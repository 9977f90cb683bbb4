import { useLanguage } from '@dorobar/shared/i18n';
import { useEffect } from 'react';
import { useGetAccountQuery, useUpdateAccountMutation } from '../store/endpoints/account';
import { useCurrentUser } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';

/**
 * Keeps the stored user current, and sets the account's language, which the server uses for mail
 * and notifications, to the interface language. Mounted once.
 */
export function useAccountSync() {
  const user = useCurrentUser();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [updateAccount] = useUpdateAccountMutation();
  const isLanguageOutdated = user !== null && user.language !== language;
  useGetAccountQuery(undefined, { skip: !user, refetchOnFocus: true });

  useEffect(() => {
    if (isLanguageOutdated && isOnline) {
      void updateAccount({ language });
    }
  }, [isLanguageOutdated, isOnline, language, updateAccount]);
}
