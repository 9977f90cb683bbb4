import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BusinessDetailsScreen() {
  return (
    <Screen>
      <ScreenHeader title="BusinessDetails" />
    </Screen>
  );
}
