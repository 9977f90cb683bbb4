import { Divider, Icon, Text, Touchable, type IconDefinition } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DetailRowProps {
  icon: IconDefinition;
  trailing?: ReactNode;
  children: ReactNode;
}

export function DetailRow({ icon, trailing, children }: DetailRowProps) {
  return (
    <>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon icon={icon} color="textMuted" />
        </View>
        <View style={styles.content}>{children}</View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <Divider />
    </>
  );
}

interface LinkRowProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
}

export function LinkRow({ icon, label, onPress }: LinkRowProps) {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <DetailRow icon={icon}>
        <Text color="accentText" isLabel>
          {label}
        </Text>
      </DetailRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SCREEN_MARGIN },
  icon: { paddingTop: 15, paddingEnd: 14 },
  content: { flex: 1, paddingVertical: 12 },
  trailing: { maxWidth: '50%', justifyContent: 'center', marginEnd: -12 },
});
