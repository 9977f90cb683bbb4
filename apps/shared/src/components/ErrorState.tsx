import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../api';
import { useErrorMessage } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { icon, titleKey } = selectAppearance(error);
  return (
    <EmptyState icon={icon} tone="warning" title={t(titleKey)} message={getErrorMessage(error)}>
      <Button label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

function selectAppearance(error: unknown) {
  switch (isApiError(error) && error.status) {
    case 0:
      return { icon: faWifi, titleKey: 'errors.offlineTitle' } as const;
    case 404:
      return { icon: faCircleQuestion, titleKey: 'errors.notFoundTitle' } as const;
    default:
      return { icon: faTriangleExclamation, titleKey: 'errors.title' } as const;
  }
}
