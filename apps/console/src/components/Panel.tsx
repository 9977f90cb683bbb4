import { Text, tones, type Tone } from '@dorobar/shared/components';
import { radii, useTheme } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PanelProps {
  label: string;
  tone?: Tone;
  children: ReactNode;
}

/** A tinted, labelled block for quoted content. */
export function Panel({ label, tone = 'neutral', children }: PanelProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.panel, { backgroundColor: colors[background] }]}
    >
      <Text aria-hidden variant="secondary" weight="semibold" color={foreground}>
        {label}
      </Text>
      {children}
    </View>
  );
}

/** Renders nothing when text is empty. */
export function TextPanel({ text, ...props }: Omit<PanelProps, 'children'> & { text?: string }) {
  return text ? (
    <Panel {...props}>
      <Text>{text}</Text>
    </Panel>
  ) : null;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 6, padding: 14, borderRadius: radii.control },
});
