import { ErrorState } from '@dorobar/shared/components';
import { useRouteError } from 'react-router';

export function RouteError() {
  return <ErrorState error={useRouteError()} onRetry={() => location.reload()} />;
}
