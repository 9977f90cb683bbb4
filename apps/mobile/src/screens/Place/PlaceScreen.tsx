import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PlaceScreen() {
  return (
    <Screen>
      <ScreenHeader title="Place" />
    </Screen>
  );
}
