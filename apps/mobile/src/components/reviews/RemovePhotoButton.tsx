import { Icon, Touchable } from '@dorobar/shared/components';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@dorobar/shared/theme';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { View } from 'react-native';

/** Positions itself in the top end corner of a thumbnail. */
export function RemovePhotoButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.circle}>
        <Icon icon={faXmark} size={12} color="onFill" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 5,
  },
  circle: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
