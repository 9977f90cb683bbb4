import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BusinessWebPageScreen() {
  return (
    <Screen>
      <ScreenHeader title="BusinessWebPage" />
    </Screen>
  );
}
