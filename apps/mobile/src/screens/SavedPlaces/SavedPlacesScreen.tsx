import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SavedPlacesScreen() {
  return (
    <Screen>
      <ScreenHeader title="SavedPlaces" />
    </Screen>
  );
}
