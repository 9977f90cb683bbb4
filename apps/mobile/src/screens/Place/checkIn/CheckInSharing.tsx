import type { CheckIn } from '@dorobar/shared/api';
import { Banner, SwitchRow } from '@dorobar/shared/components';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from '../../../hooks/useToast';
import { useUpdateCheckInMutation } from '../../../store/endpoints/checkIns';

export function CheckInSharing({ checkIn }: { checkIn: CheckIn }) {
  const styles = useStyles();
  const { t } = useTranslation('checkIn');
  const { showError } = useToast();
  const [updateCheckIn, { isLoading }] = useUpdateCheckInMutation();
  const [isShared, setIsShared] = useState(checkIn.isShared);

  async function saveSharing(value: boolean) {
    setIsShared(value);
    const { error } = await updateCheckIn({ id: checkIn.id, isShared: value });
    if (error) {
      setIsShared(!value);
      showError(error);
    }
  }

  if (!checkIn.isShareable) {
    return <Banner icon={faLock} tone="neutral" message={t('alwaysPrivate')} />;
  }
  return (
    <View style={styles.block}>
      <SwitchRow
        label={t('share')}
        subtitle={t('shareHint')}
        value={isShared}
        isDisabled={isLoading}
        onValueChange={saveSharing}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: radii.control, backgroundColor: colors.elevatedSurface },
}));
