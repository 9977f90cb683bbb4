import { View } from 'react-native';
import { createThemedStyles, SCREEN_MARGIN } from '../theme';

/** The hairline between rows, inset by the screen margin. */
export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, marginHorizontal: SCREEN_MARGIN, backgroundColor: colors.hairline },
}));
