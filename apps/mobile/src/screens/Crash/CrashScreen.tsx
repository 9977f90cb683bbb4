import { Button, EmptyState } from '@dorobar/shared/components';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('app');
  const { splash } = useServices();
  useEffect(() => splash.hide(), [splash]);
  return (
    <Screen>
      <EmptyState
        icon={faTriangleExclamation}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
