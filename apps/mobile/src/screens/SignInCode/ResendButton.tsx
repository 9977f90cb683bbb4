import { isApiError } from '@dorobar/shared/api';
import { Button, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { MIN_TOUCH_SIZE } from '@dorobar/shared/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { useRequestCodeMutation } from '../../store/endpoints/account';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 60;

interface ResendButtonProps {
  email: string;
  onResent: () => void;
}

/** A countdown that turns into the button once another code may be requested. */
export function ResendButton({ email, onResent }: ResendButtonProps) {
  const { t } = useTranslation('account');
  const { formatDigits } = useFormatters();
  const { showSuccess, showError } = useToast();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function resendCode() {
    const { error } = await requestCode({ email });
    if (error) {
      showError(error);
      restartCountdown((isApiError(error) && error.retryAfterSeconds) || 0);
    } else {
      showSuccess(t('code.resent'));
      restartCountdown(RESEND_DELAY_SECONDS);
      onResent();
    }
  }

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <Text variant="bodySmall" color="textMuted" align="center" style={styles.countdownText}>
          {t('code.resendIn', { time: formatDigits(formatDuration(remainingSeconds)) })}
        </Text>
      </View>
    );
  }
  return (
    <Button
      label={t('code.resend')}
      variant="plain"
      isCompact
      isBusy={isLoading}
      onPress={resendCode}
    />
  );
}

function formatDuration(seconds: number) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  countdownText: { fontVariant: ['tabular-nums'] },
});
