import { IconButton } from '@dorobar/shared/components';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/types';

export function SettingsButton() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={faGear}
      label={t('settings.title')}
      variant="surface"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
