import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { Suspense, use } from 'react';
import type { AppServices } from '../..';
import type { MapViewProps } from '../../map';
import { MapboxMap } from './MapboxMap';

/** Returns null without accessToken, because Android crashes when a map mounts without one. */
export function createNativeMapView(accessToken: string | undefined): AppServices['MapView'] {
  if (!accessToken) {
    return null;
  }
  const configuration = setAccessToken(accessToken).then(() => setTelemetryEnabled(false));

  function ConfiguredMap(props: MapViewProps) {
    use(configuration);
    return <MapboxMap {...props} />;
  }

  return function NativeMapView(props: MapViewProps) {
    return (
      <Suspense>
        <ConfiguredMap {...props} />
      </Suspense>
    );
  };
}
