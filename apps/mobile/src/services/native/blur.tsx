import { useTheme } from '@dorobar/shared/theme';
import { BlurView } from '@react-native-community/blur';
import { View } from 'react-native';
import type { BlurViewProps } from '../device';

export function IosBlurView({ style }: BlurViewProps) {
  const { scheme, colors } = useTheme();
  return (
    <BlurView
      style={style}
      blurType={scheme === 'dark' ? 'chromeMaterialDark' : 'chromeMaterialLight'}
      reducedTransparencyFallbackColor={colors.elevated}
    />
  );
}

/** A nearly opaque color, because the library's blur has known crashes on Android. */
export function AndroidBlurView({ style }: BlurViewProps) {
  const { colors } = useTheme();
  return <View style={[style, { backgroundColor: colors.translucent }]} />;
}
