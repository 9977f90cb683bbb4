import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface BannerProps {
  message: string;
  icon: IconDefinition;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, icon, tone = 'warning', action, style }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={14} color={foreground} />
      <Text variant="secondary" weight="semibold" color={foreground} isLabel style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="plain" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.control,
  },
  message: { flexShrink: 1, paddingVertical: 8 },
  action: { maxWidth: '50%', marginStart: 'auto', marginEnd: -12 },
});
