import { Card, Divider, Text } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SettingsSectionProps {
  title?: string;
  note?: string;
  /** The rows, which get a divider between them. */
  children: ReactNode;
}

export function SettingsSection({ title, note, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      {!!title && (
        <Text
          role="heading"
          variant="secondary"
          weight="semibold"
          color="textMuted"
          style={styles.text}
        >
          {title}
        </Text>
      )}
      <Card isList>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
      {!!note && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  text: { paddingHorizontal: SCREEN_MARGIN },
});
