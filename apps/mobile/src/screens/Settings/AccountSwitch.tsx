import type { User } from '@dorobar/shared/api';
import { SwitchRow, type IconDefinition } from '@dorobar/shared/components';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useUpdateAccountMutation } from '../../store/endpoints/account';

interface AccountSwitchProps {
  user: User;
  name: 'sharesCheckIns' | 'emailsUnreadMessages';
  icon: IconDefinition;
}

/** Shows the new value while it is saved, and the stored one again after a failure. */
export function AccountSwitch({ user, name, icon }: AccountSwitchProps) {
  const { t } = useTranslation('account');
  const { showError } = useToast();
  const [updateAccount, { isLoading, originalArgs }] = useUpdateAccountMutation();
  const pendingValue = isLoading ? originalArgs?.[name] : undefined;
  return (
    <SwitchRow
      icon={icon}
      label={t(`switches.${name}.label`)}
      subtitle={t(`switches.${name}.hint`)}
      value={pendingValue ?? user[name]}
      isDisabled={isLoading}
      onValueChange={value =>
        updateAccount({ [name]: value })
          .unwrap()
          .catch(showError)
      }
    />
  );
}
