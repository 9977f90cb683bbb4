import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ClaimBusinessScreen() {
  return (
    <Screen>
      <ScreenHeader title="ClaimBusiness" />
    </Screen>
  );
}
