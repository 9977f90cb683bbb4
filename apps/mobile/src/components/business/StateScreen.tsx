import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { Screen } from '../Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader';

/** A header above a loading, empty, error or result state that scrolls at large text sizes. */
export function StateScreen({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }) {
  const bottomInset = useBottomInset();

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
