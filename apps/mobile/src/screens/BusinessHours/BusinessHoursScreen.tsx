import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BusinessHoursScreen() {
  return (
    <Screen>
      <ScreenHeader title="BusinessHours" />
    </Screen>
  );
}
