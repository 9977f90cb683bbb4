import { Badge, Icon, Text } from '@dorobar/shared/components';
import { createThemedStyles, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectToast, toastDismissed } from '../store/slices/toast';

const toastKinds = {
  success: { icon: faCircleCheck, durationMs: 3_000 },
  info: { icon: faCircleInfo, durationMs: 4_000 },
  error: { icon: faCircleExclamation, durationMs: 6_000 },
};

/** Shows the current toast at the top, where neither the keyboard nor the tab bar covers it. */
export function ToastHost() {
  const styles = useStyles();
  const { t } = useTranslation('app');
  const { top } = useSafeAreaInsets();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.awardedPoints) {
      haptics.playFeedback('success');
    }
    const timer = setTimeout(() => dispatch(toastDismissed()), toastKinds[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, haptics, toast]);

  return (
    <View style={[styles.host, { top: top + 4 }]}>
      {toast && (
        <Animated.View role="status" entering={FadeInUp} exiting={FadeOut} style={styles.toast}>
          <Icon icon={toastKinds[toast.kind].icon} color="onFill" />
          <Text variant="bodySmall" weight="semibold" color="onFill" isLabel style={styles.message}>
            {toast.message}
          </Text>
          {!!toast.awardedPoints && (
            <Animated.View entering={ZoomIn.delay(200)}>
              <Badge
                tone="points"
                icon={faBolt}
                label={t('awardedPoints', { points: toast.awardedPoints })}
              />
            </Animated.View>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  host: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
