import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ProfileSetupScreen() {
  return (
    <Screen>
      <ScreenHeader title="ProfileSetup" />
    </Screen>
  );
}
