import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { FakeDevice } from '../fakes/device';

/** The status bar and the home bar of a phone with a notch. */
const insets = { top: 47, bottom: 24, left: 0, right: 0 };

export function PhoneFrame({ device, children }: { device: FakeDevice; children: ReactNode }) {
  const isRightToLeft = useSyncExternalStore(
    device.subscribe,
    () => device.getState().isRightToLeft,
  );
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 390, height: 844 });
  // react-native-web takes the layout direction from these props, which React Native does not declare.
  const localeProps = isRightToLeft ? { dir: 'rtl', lang: 'fa' } : { dir: 'ltr', lang: 'en' };
  return (
    <main className="phone">
      <View
        {...localeProps}
        style={styles.screen}
        onLayout={event => setFrame(event.nativeEvent.layout)}
      >
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </main>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
