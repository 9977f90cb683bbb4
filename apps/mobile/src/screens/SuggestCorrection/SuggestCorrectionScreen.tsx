import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SuggestCorrectionScreen() {
  return (
    <Screen>
      <ScreenHeader title="SuggestCorrection" />
    </Screen>
  );
}
