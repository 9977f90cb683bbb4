import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type ColorScheme, type Palette } from './palette';

export type ThemePreference = ColorScheme | 'system';

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Builds one style sheet per color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(buildStyles(palettes.light)),
    dark: StyleSheet.create<Styles>(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
