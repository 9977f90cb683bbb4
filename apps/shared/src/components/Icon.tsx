import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsRightToLeft } from '../i18n';
import { useTheme, type ColorName } from '../theme';

export type { IconDefinition };

const DIRECTIONAL_ICON_NAME = /left|right|reply|paper-plane/;

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
  /** A color from outside the palette, such as a category's. Overrides color. */
  tint?: string;
}

/** A decorative icon. Icons that point sideways are mirrored in a right-to-left interface. */
export const Icon = memo(function Icon({ icon, size = 16, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICON_NAME.test(icon.iconName);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <FontAwesomeIcon icon={icon} size={size} color={tint ?? colors[color]} />
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
