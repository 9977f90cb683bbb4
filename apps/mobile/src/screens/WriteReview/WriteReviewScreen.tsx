import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function WriteReviewScreen() {
  return (
    <Screen>
      <ScreenHeader title="WriteReview" />
    </Screen>
  );
}
