import type { FakeDevice } from '../../fakes/device';
import { FakeMapView } from '../../fakes/FakeMapView';

export function createPreviewMapView(device: FakeDevice) {
  return device && FakeMapView;
}
