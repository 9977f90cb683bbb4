import { useSyncExternalStore } from 'react';
import type { MapViewProps } from '../../../src/services/map';
import type { FakeDevice } from '../../fakes/device';
import { OpenLayersMap } from './OpenLayersMap';

export function createPreviewMapView(device: FakeDevice) {
  function canLoadTiles() {
    const { isOnline, areMapTilesFailing } = device.getState();
    return isOnline && !areMapTilesFailing;
  }

  return function PreviewMapView(props: MapViewProps) {
    const hasTiles = useSyncExternalStore(device.subscribe, canLoadTiles);
    return <OpenLayersMap {...props} hasTiles={hasTiles} />;
  };
}
