import type { Review } from '@dorobar/shared/api';
import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { useIsRightToLeft } from '@dorobar/shared/i18n';
import { createThemedStyles } from '@dorobar/shared/theme';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDeletionPrompts } from '../../../components/reviews/useDeletionPrompts';
import { useOpenReviewForm } from '../../../components/reviews/useOpenReviewForm';

/** Reveals Edit and Delete at the end of the row. Screen readers use the row's menu instead. */
export function SwipeableReview({ review, children }: { review: Review; children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isRightToLeft = useIsRightToLeft();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const openReviewForm = useOpenReviewForm(review.placeId);
  const { confirmReviewDeletion } = useDeletionPrompts();
  const actions = [
    { name: 'edit', icon: faPen, onPress: openReviewForm },
    { name: 'delete', icon: faTrash, onPress: () => confirmReviewDeletion(review) },
  ] as const;

  const renderActions = () => (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ name, icon, onPress }) => (
        <Touchable
          key={name}
          onPress={() => {
            swipeableRef.current?.close();
            onPress();
          }}
          style={[styles.action, styles[name]]}
        >
          <Icon icon={icon} size={18} color="onFill" />
          <Text variant="secondary" weight="semibold" color="onFill">
            {t(`actions.${name}`)}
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
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  actions: { flexDirection: 'row' },
  action: { minWidth: 76, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 8 },
  edit: { backgroundColor: colors.accentFill },
  delete: { backgroundColor: colors.dangerFill },
}));
