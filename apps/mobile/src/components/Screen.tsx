import { createThemedStyles } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** Lets the content extend under the status bar, as a photo or a map does. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

export function Screen({ isEdgeToEdge, children }: ScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, !isEdgeToEdge && { paddingTop: top }]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
