import type { ReactNode } from 'react';
import { Screen } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StateView } from './StateView';

/** A header above a StateView. */
export function StateScreen({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }) {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <StateView>{children}</StateView>
    </Screen>
  );
}
