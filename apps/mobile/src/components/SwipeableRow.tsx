import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { useIsRightToLeft } from '@dorobar/shared/i18n';
import { createThemedStyles } from '@dorobar/shared/theme';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { PromptAction } from './PromptProvider';

interface SwipeableRowProps {
  /** Hidden from screen readers, so the row must offer them in a menu too. */
  actions: PromptAction[];
  children: ReactNode;
}

/** Reveals actions at the end of a row. In a recycling list, key it by the item's ID. */
export function SwipeableRow({ actions, children }: SwipeableRowProps) {
  const styles = useStyles();
  const isRightToLeft = useIsRightToLeft();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const closeRow = () => swipeableRef.current?.close();

  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            closeRow();
            onPress();
          }}
          style={[styles.action, isDestructive && styles.destructive]}
        >
          <Icon icon={icon} size={18} color="onFill" />
          <Text variant="secondary" weight="semibold" color="onFill" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      testID="swipeable-row"
      renderLeftActions={isRightToLeft ? renderActions : undefined}
      renderRightActions={isRightToLeft ? undefined : renderActions}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.content}
    >
      {children}
      {isOpen && <Pressable aria-hidden onPress={closeRow} style={StyleSheet.absoluteFill} />}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { backgroundColor: colors.background },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 8,
    backgroundColor: colors.accentFill,
  },
  destructive: { backgroundColor: colors.dangerFill },
}));
