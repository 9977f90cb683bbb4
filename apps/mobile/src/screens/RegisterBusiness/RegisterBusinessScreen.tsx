import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function RegisterBusinessScreen() {
  return (
    <Screen>
      <ScreenHeader title="RegisterBusiness" />
    </Screen>
  );
}
