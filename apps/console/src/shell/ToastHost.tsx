import { Icon, IconButton, Text } from '@dorobar/shared/components';
import { createThemedStyles, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastDismissed } from '../store/toast';

const appearances = {
  success: { icon: faCircleCheck, color: 'switchTrack', durationMs: 5_000 },
  warning: { icon: faTriangleExclamation, color: 'star', durationMs: 15_000 },
} as const;

export function ToastHost() {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => dispatch(toastDismissed()),
        appearances[toast.tone].durationMs,
      );
      return () => clearTimeout(timer);
    }
  }, [dispatch, toast]);

  return (
    <View role="status" style={styles.host}>
      {toast && (
        <View style={styles.toast}>
          <Icon icon={appearances[toast.tone].icon} color={appearances[toast.tone].color} />
          <Text color="onFill" isLabel style={styles.message}>
            {toast.message}
          </Text>
          <IconButton
            icon={faXmark}
            color="onFill"
            label={t('actions.close')}
            onPress={() => dispatch(toastDismissed())}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  host: {
    position: 'absolute',
    top: 6,
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 16,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flexShrink: 1, paddingVertical: 8 },
}));
