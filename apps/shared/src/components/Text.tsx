import {
  I18nManager,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useIsRightToLeft } from '../i18n';
import {
  fontFamilies,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Relative to the interface direction, whatever the language of the text. */
  align?: 'start' | 'center' | 'end';
  /** Centers the glyphs beside an icon or inside a control: Vazirmatn's Latin glyphs sit high. */
  isLabel?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  isLabel,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: resolveTextAlign(align, isRightToLeft) },
        weight && { fontFamily: fontFamilies[weight] },
        isLabel && !isRightToLeft && styles.latinLabel,
        style,
      ]}
      {...props}
    />
  );
}

/** React Native has no start or end alignment, and swaps left and right in a right-to-left layout. */
function resolveTextAlign(align: 'start' | 'center' | 'end', isRightToLeft: boolean) {
  if (align === 'center') {
    return 'center';
  }
  const isStartLeft = isRightToLeft === I18nManager.getConstants().isRTL;
  return (align === 'start') === isStartLeft ? 'left' : 'right';
}

const styles = StyleSheet.create({
  latinLabel: { transform: [{ translateY: 1.5 }] },
});
