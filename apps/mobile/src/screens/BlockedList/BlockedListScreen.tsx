import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BlockedListScreen() {
  return (
    <Screen>
      <ScreenHeader title="BlockedList" />
    </Screen>
  );
}
