import { Banner } from '@dorobar/shared/components';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** A failed request for more items, shown beside those that are loaded. */
export function RetryBanner({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Banner
      icon={faTriangleExclamation}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: 4 },
});
