import type { User } from '@dorobar/shared/api';
import { ListRow } from '@dorobar/shared/components';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/types';
import { useServices } from '../../services';
import { useExportAccountMutation } from '../../store/endpoints/account';
import { AccountSwitch } from './AccountSwitch';
import { ActionRow } from './ActionRow';
import { SettingsSection } from './SettingsSection';

export function PrivacySection({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <SettingsSection title={t('settings.privacy')}>
      <AccountSwitch user={user} name="sharesCheckIns" icon={faLocationDot} />
      <AccountSwitch user={user} name="emailsUnreadMessages" icon={faEnvelope} />
      <ListRow
        icon={faBan}
        title={t('settings.blockedList')}
        onPress={() => navigation.navigate('BlockedList')}
      />
      <ExportRow />
    </SettingsSection>
  );
}

function ExportRow() {
  const { t } = useTranslation('account');
  const { sharing } = useServices();
  const { showError } = useToast();
  const [exportAccount, { isLoading }] = useExportAccountMutation();

  async function shareExport() {
    const accountData = await exportAccount().unwrap();
    await sharing.shareJsonFile('dorobar-data.json', JSON.stringify(accountData, null, 2));
  }

  return (
    <ActionRow
      icon={faDownload}
      title={t('settings.export')}
      subtitle={t('settings.exportHint')}
      isBusy={isLoading}
      onPress={() => shareExport().catch(showError)}
    />
  );
}
