import { useIsRightToLeft, useLanguage } from '@dorobar/shared/i18n';
import { useTheme } from '@dorobar/shared/theme';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastHost } from './ToastHost';

/** Applies the language and its direction, and exposes the palette to global.css. */
export function Document({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const language = useLanguage();
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const customProperties = Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
  );

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = direction;
  }, [direction, language]);

  return (
    <div className="document" style={customProperties}>
      <View dir={direction} style={styles.content}>
        {children}
        <ToastHost />
      </View>
    </div>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
