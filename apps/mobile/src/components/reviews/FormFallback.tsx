import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/** The frame of a form's screen while it shows a skeleton, an error or an explanation instead. */
export function FormFallback({ title, children }: { title?: string; children: ReactNode }) {
  const paddingBottom = useBottomInset();
  return (
    <Screen>
      <ScreenHeader title={title} leading="close" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
