import { Banner } from '@dorobar/shared/components';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

/** Renders nothing when error is undefined. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error === undefined) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={faTriangleExclamation}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
