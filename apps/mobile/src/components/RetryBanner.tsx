import { Banner } from '@dorobar/shared/components';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface RetryBannerProps {
  /** A failed request's error, or text that is already translated. */
  error: unknown;
  isBusy?: boolean;
  onRetry: () => void;
}

/** A failed request, shown beside the content that is loaded. */
export function RetryBanner({ error, isBusy, onRetry }: RetryBannerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <Banner
      icon={faTriangleExclamation}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), isBusy, onPress: onRetry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
});
