import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BusinessClosureScreen() {
  return (
    <Screen>
      <ScreenHeader title="BusinessClosure" />
    </Screen>
  );
}
