import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface IconTileProps {
  icon: IconDefinition;
  tone?: Tone;
}

/** The large tinted icon above the title of an empty state, a prompt or a confirmation. */
export function IconTile({ icon, tone = 'accent' }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon icon={icon} size={30} color={tones[tone].foreground} />
    </View>
  );
}

interface EmptyStateProps extends IconTileProps {
  title: string;
  message?: string;
  /** The next actions, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.block}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.block}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 32 },
  tile: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: 24 },
  block: { width: '100%', maxWidth: 320, gap: 4 },
});
