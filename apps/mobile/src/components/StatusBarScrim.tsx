import { useTheme, type ColorName } from '@dorobar/shared/theme';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const HEIGHT_BELOW_STATUS_BAR = 72;

/** A gradient that keeps the status bar and the controls below it readable over a photo or a map. */
export function StatusBarScrim({ color, opacity }: { color: ColorName; opacity: number }) {
  const stopColor = useTheme().colors[color];
  const { top } = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={top + HEIGHT_BELOW_STATUS_BAR}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={stopColor} stopOpacity={opacity} />
            <Stop offset="0.55" stopColor={stopColor} stopOpacity={opacity * 0.75} />
            <Stop offset="1" stopColor={stopColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
