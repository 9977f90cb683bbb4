import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ColumnsProps {
  /** Columns that would be narrower wrap onto the next line. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Lays its children out in columns of equal width. */
export function Columns({ minColumnWidth = 130, children }: ColumnsProps) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, { flexBasis: minColumnWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  column: { flexGrow: 1, flexShrink: 1 },
});
