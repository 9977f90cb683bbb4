import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ConversationScreen() {
  return (
    <Screen>
      <ScreenHeader title="Conversation" />
    </Screen>
  );
}
