import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { useIsRightToLeft } from '@dorobar/shared/i18n';
import { createThemedStyles } from '@dorobar/shared/theme';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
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

  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            swipeableRef.current?.close();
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
      renderLeftActions={isRightToLeft ? renderActions : undefined}
      renderRightActions={isRightToLeft ? undefined : renderActions}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.content}
    >
      {children}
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
