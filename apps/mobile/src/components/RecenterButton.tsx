import { IconButton } from '@dorobar/shared/components';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function RecenterButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation('map');
  return (
    <View style={styles.button}>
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
  // marginBottom clears the map's attribution button.
  button: { alignSelf: 'flex-end', marginEnd: 12, marginBottom: 40 },
});
