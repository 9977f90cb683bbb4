import { Touchable } from '@dorobar/shared/components';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../hooks/useBackHandler';

const fullHeightOptions = {
  snapPoints: ['94%'],
  enableDynamicSizing: false,
  enableContentPanningGesture: false,
};

interface SheetProps {
  /** Read by screen readers. */
  label: string;
  /** Called once the sheet has slid away. The caller then stops rendering it. */
  onDismiss: () => void;
  /** Fills the screen, for content that has its own scrolling list. */
  isFullHeight?: boolean;
  /** Receives the function that slides the sheet away. */
  children: (closeSheet: () => void) => ReactNode;
}

/** A modal bottom sheet that is as tall as its content. It opens when it mounts. */
export function Sheet({ label, onDismiss, isFullHeight, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const closeSheet = useCallback(() => sheetRef.current?.dismiss(), []);
  useBackHandler(true, closeSheet);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={closeSheet}
      style={isFullHeight ? styles.fullHeightContent : { paddingBottom: bottom + 12 }}
    >
      {children(closeSheet)}
    </View>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={onDismiss}
      topInset={top}
      stackBehavior="push"
      backdropComponent={SheetBackdrop}
      {...sheetAppearance}
      {...(isFullHeight && fullHeightOptions)}
    >
      {isFullHeight ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
}

/** Themes a bottom sheet and removes the library's slider role, which hides the content from screen readers. */
export const sheetAppearance = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  handleComponent: SheetHandle,
  backgroundComponent: SheetBackground,
};

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.value + 1) * 0.7,
  }));
  return (
    <Animated.View style={[style, styles.backdrop, fadeStyle]}>
      <Touchable
        aria-label={t('actions.close')}
        onPress={() => close()}
        style={styles.backdropButton}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  background: {
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    backgroundColor: colors.elevated,
    boxShadow: `0 -2px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  backdrop: { backgroundColor: colors.scrim },
  backdropButton: { flex: 1 },
  fullHeightContent: { flex: 1 },
}));
