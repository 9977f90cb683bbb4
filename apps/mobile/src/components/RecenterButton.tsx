import { IconButton } from '@dorobar/shared/components';
import { useIsRightToLeft } from '@dorobar/shared/i18n';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Stays opposite the map's logo, which has the same corner in both layout directions. */
export function RecenterButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation('map');
  const alignSelf = useIsRightToLeft() ? 'flex-start' : 'flex-end';
  return (
    <View style={[styles.button, { alignSelf }]}>
      <IconButton
        icon={faLocationCrosshairs}
        label={t('recenter')}
        variant="floating"
        color="accent"
        isDisabled={isBusy}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { margin: 12 },
});
