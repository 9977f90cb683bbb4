import { useTheme } from '@dorobar/shared/theme';
import { Camera, MapView, type MapState } from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';
import { CAMERA_ANIMATION_MS, zoomLevels, type MapViewport, type MapViewProps } from '../../map';
import { MarkerImages } from './MarkerImages';
import { MarkerLayers } from './MarkerLayers';

const CAMERA_IDLE_MS = 150;
const ORNAMENT_MARGIN = 8;

const styleUrls = {
  light: 'mapbox://styles/mapbox/light-v11',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

export function MapboxMap({
  ref,
  initialCamera,
  bottomInset = 0,
  onViewportChange,
  onBackgroundPress,
  onTileError,
  ...markerProps
}: MapViewProps) {
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef<Camera>(null);
  const loadedStyleUrl = useRef<string>(undefined);
  const [hasStyleFailed, setHasStyleFailed] = useState(false);
  const [defaultSettings] = useState({
    centerCoordinate: [initialCamera.lng, initialCamera.lat],
    zoomLevel: initialCamera.zoom,
  });
  const styleUrl = styleUrls[scheme];
  const bottom = bottomInset + ORNAMENT_MARGIN;

  // onMapIdle alone would delay the pins until every tile has loaded.
  const reportViewport = useDebouncedCallback(
    (state: MapState) => onViewportChange?.(toViewport(state)),
    CAMERA_IDLE_MS,
  );
  useEffect(() => reportViewport.cancel, [reportViewport]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ lat, lng }, zoomLevel) =>
      cameraRef.current?.setCamera({
        centerCoordinate: [lng, lat],
        zoomLevel,
        animationMode: 'easeTo',
        animationDuration: isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
      }),
  }));

  function handleLoadingError() {
    // Layers need a loaded style. A loaded one is kept, since its cached tiles still draw.
    if (loadedStyleUrl.current !== styleUrl) {
      setHasStyleFailed(true);
    }
    onTileError?.();
  }

  return (
    <MapView
      style={styles.map}
      {...(hasStyleFailed
        ? { styleJSON: buildOfflineStyle(colors.mapBackground) }
        : { styleURL: styleUrl })}
      projection="mercator"
      // Android cannot clip or animate a SurfaceView.
      surfaceView={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // Mapbox reads left and right as start and end.
      logoPosition={{ bottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom, right: ORNAMENT_MARGIN }}
      onCameraChanged={reportViewport}
      onMapIdle={reportViewport}
      onPress={onBackgroundPress}
      onDidFinishLoadingStyle={() => {
        loadedStyleUrl.current = styleUrl;
      }}
      onMapLoadingError={handleLoadingError}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={defaultSettings}
        minZoomLevel={zoomLevels.min}
        maxZoomLevel={zoomLevels.max}
      />
      <MarkerImages />
      <MarkerLayers {...markerProps} />
    </MapView>
  );
}

function buildOfflineStyle(backgroundColor: string): string {
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
    ],
  });
}

function toViewport({ properties: { center, zoom, bounds } }: MapState): MapViewport {
  const [lng, lat] = center as [number, number];
  const [west, south] = bounds.sw as [number, number];
  const [east, north] = bounds.ne as [number, number];
  return { lat, lng, zoom, west, south, east, north };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
