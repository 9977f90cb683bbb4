import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BusinessMessagesScreen() {
  return (
    <Screen>
      <ScreenHeader title="BusinessMessages" />
    </Screen>
  );
}
