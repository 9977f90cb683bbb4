import { Icon, Text, type IconDefinition } from '@dorobar/shared/components';
import { createThemedStyles } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface DetailRowProps {
  icon: IconDefinition;
  title: string;
  subtitle?: string;
  /** A link at the end of the row. */
  children?: ReactNode;
}

export function DetailRow({ icon, title, subtitle, children }: DetailRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon icon={icon} color="textMuted" />
      <View style={styles.texts}>
        <Text isLabel>{title}</Text>
        {!!subtitle && (
          <Text variant="secondary" color="textMuted" isLabel>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  texts: { flex: 1, paddingVertical: 11 },
}));
