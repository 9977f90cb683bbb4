import { Text } from '@dorobar/shared/components';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface FormSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ title, hint, children }: FormSectionProps) {
  return (
    <View style={styles.section}>
      <View>
        <Text role="heading" variant="bodySmall" weight="semibold">
          {title}
        </Text>
        {hint && (
          <Text variant="secondary" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
});
