import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ExploreScreen() {
  return (
    <Screen>
      <ScreenHeader title="Explore" />
    </Screen>
  );
}
