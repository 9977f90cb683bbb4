import { Icon, ListRow } from '@dorobar/shared/components';
import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faHandshake } from '@fortawesome/free-solid-svg-icons/faHandshake';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { OSM_COPYRIGHT_URL } from '../../geo/attribution';
import { useOpenPolicyPage } from '../../hooks/useOpenPolicyPage';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services';
import { SettingsSection } from './SettingsSection';

export function AboutSection() {
  const { t } = useTranslation('account');
  const { linking } = useServices();
  const { showError } = useToast();
  const openPolicyPage = useOpenPolicyPage();
  return (
    <SettingsSection title={t('settings.about')}>
      <LinkRow
        icon={faHandshake}
        title={t('settings.rules')}
        onPress={() => openPolicyPage('rulesUrl')}
      />
      <LinkRow
        icon={faShieldHalved}
        title={t('settings.privacyPolicy')}
        onPress={() => openPolicyPage('privacyUrl')}
      />
      <LinkRow
        icon={faCircleInfo}
        title={t('settings.accountDeletion')}
        onPress={() => openPolicyPage('accountDeletionUrl')}
      />
      <LinkRow
        icon={faMap}
        title={t('settings.mapData')}
        subtitle={t('settings.mapCredit')}
        onPress={() => linking.openUrl(OSM_COPYRIGHT_URL).catch(showError)}
      />
    </SettingsSection>
  );
}

function LinkRow(props: ComponentProps<typeof ListRow>) {
  return (
    <ListRow
      hasChevron={false}
      trailing={<Icon icon={faArrowUpRightFromSquare} size={12} color="textMuted" />}
      {...props}
    />
  );
}
