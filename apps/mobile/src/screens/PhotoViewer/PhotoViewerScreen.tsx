import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function PhotoViewerScreen() {
  return (
    <Screen>
      <ScreenHeader title="PhotoViewer" />
    </Screen>
  );
}
