import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BusinessPhotosScreen() {
  return (
    <Screen>
      <ScreenHeader title="BusinessPhotos" />
    </Screen>
  );
}
