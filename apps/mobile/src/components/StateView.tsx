import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';

/** Fills the rest of a screen with a loading, empty or error state that scrolls at large text sizes. */
export function StateView({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset();

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
