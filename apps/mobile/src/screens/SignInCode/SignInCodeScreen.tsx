import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SignInCodeScreen() {
  return (
    <Screen>
      <ScreenHeader title="SignInCode" />
    </Screen>
  );
}
