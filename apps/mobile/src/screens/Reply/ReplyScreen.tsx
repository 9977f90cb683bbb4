import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ReplyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Reply" />
    </Screen>
  );
}
