import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ManageBusinessScreen() {
  return (
    <Screen>
      <ScreenHeader title="ManageBusiness" />
    </Screen>
  );
}
