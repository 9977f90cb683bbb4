import { createThemedStyles, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Keeps a focused field's error message visible above the footer. */
const FIELD_CLEARANCE = 40;

interface FormScreenProps extends ScreenHeaderProps {
  /** The submit button. It stays above the keyboard. */
  footer: ReactNode;
  /** True when the form goes through the offline queue. */
  isQueued?: boolean;
  children: ReactNode;
}

/** A screen whose fields scroll clear of the keyboard. */
export function FormScreen({ footer, isQueued, children, ...headerProps }: FormScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <OfflineBanner kind={isQueued ? 'queued' : 'required'} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottom + 12 }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1, gap: 20, padding: SCREEN_MARGIN },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    backgroundColor: colors.background,
  },
}));
