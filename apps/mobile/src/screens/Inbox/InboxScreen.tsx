import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function InboxScreen() {
  return (
    <Screen>
      <ScreenHeader title="Inbox" />
    </Screen>
  );
}
