import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Wrapping chips of which one is selected. label is read by screen readers. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
