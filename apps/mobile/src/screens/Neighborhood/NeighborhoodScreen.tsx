import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function NeighborhoodScreen() {
  return (
    <Screen>
      <ScreenHeader title="Neighborhood" />
    </Screen>
  );
}
