import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import { createViewport } from '../../src/geo/viewport';
import type { MapCamera, MapViewProps } from '../../src/services/map';

/** A map for Jest: a camera, and one pressable element per marker. */
export function FakeMapView({
  ref,
  initialCamera,
  features,
  onViewportChange,
  onPinPress,
  onClusterPress,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);
  const reportCamera = useEffectEvent((next: MapCamera) =>
    onViewportChange?.(createViewport(next)),
  );

  useEffect(() => {
    reportCamera(camera);
  }, [camera]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ lat, lng }, zoom = camera.zoom) => setCamera({ lat, lng, zoom }),
  }));

  return (
    <View testID="map">
      {features?.pins.map(pin => (
        <Pressable key={pin.id} testID="map-pin" onPress={() => onPinPress?.(pin)} />
      ))}
      {features?.clusters.map((cluster, index) => (
        <Pressable key={index} testID="map-cluster" onPress={() => onClusterPress?.(cluster)} />
      ))}
    </View>
  );
}
