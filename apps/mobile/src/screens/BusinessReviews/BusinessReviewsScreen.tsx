import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function BusinessReviewsScreen() {
  return (
    <Screen>
      <ScreenHeader title="BusinessReviews" />
    </Screen>
  );
}
