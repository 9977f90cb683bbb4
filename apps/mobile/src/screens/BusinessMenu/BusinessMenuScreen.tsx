import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BusinessMenuScreen() {
  return (
    <Screen>
      <ScreenHeader title="BusinessMenu" />
    </Screen>
  );
}
