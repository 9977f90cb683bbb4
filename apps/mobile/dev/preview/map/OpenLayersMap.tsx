import { Text } from '@dorobar/shared/components';
import { useTheme } from '@dorobar/shared/theme';
import OlMap from 'ol/Map';
import { unByKey } from 'ol/Observable';
import { fromLonLat, toLonLat, transformExtent } from 'ol/proj';
import OlView from 'ol/View';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import {
  CAMERA_ANIMATION_MS,
  zoomLevels,
  type MapCamera,
  type MapViewport,
  type MapViewProps,
} from '../../../src/services/map';
import { MapMarkers } from './MapMarkers';
import { useBasemap } from './useBasemap';

/** OpenLayers counts zoom levels in 256-point tiles. */
const ZOOM_OFFSET = 1;

export function OpenLayersMap({
  ref,
  initialCamera,
  bottomInset = 0,
  hasTiles,
  onViewportChange,
  onBackgroundPress,
  onTileError,
  ...markerProps
}: MapViewProps & { hasTiles: boolean }) {
  const { colors } = useTheme();
  const targetRef = useRef<HTMLDivElement>(null);
  const [map] = useState(() => createMap(initialCamera));
  const attribution = useBasemap(map, hasTiles);
  const reportViewport = useEffectEvent(() => onViewportChange?.(readViewport(map)));
  const reportTileError = useEffectEvent(() => onTileError?.());
  const handleClick = useEffectEvent((target: Element) => {
    if (!target.closest('.ol-overlay-container')) {
      onBackgroundPress?.();
    }
  });

  useEffect(() => {
    const listenerKeys = [
      // The first frame raises no moveend.
      map.once('postrender', () => reportViewport()),
      map.on('moveend', () => reportViewport()),
      map.on('click', event => handleClick(event.originalEvent.target as Element)),
    ];
    map.setTarget(targetRef.current ?? undefined);
    return () => {
      unByKey(listenerKeys);
      map.setTarget(undefined);
    };
  }, [map]);

  useEffect(() => {
    if (!hasTiles) {
      reportTileError();
    }
  }, [hasTiles]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ lat, lng }, zoom) =>
      map.getView().animate({
        center: fromLonLat([lng, lat]),
        zoom: zoom && zoom + ZOOM_OFFSET,
        duration: CAMERA_ANIMATION_MS,
      }),
  }));

  return (
    <div style={{ position: 'absolute', inset: 0, background: colors.mapBackground }}>
      <div
        ref={targetRef}
        dir="ltr"
        data-testid="map"
        style={{ height: '100%', touchAction: 'none', userSelect: 'none' }}
      />
      <MapMarkers map={map} {...markerProps} />
      <div
        style={{
          position: 'absolute',
          insetInlineStart: 10,
          bottom: bottomInset + 4,
          pointerEvents: 'none',
        }}
      >
        <Text variant="caption" color="textMuted">
          {attribution}
        </Text>
      </div>
    </div>
  );
}

function createMap({ lat, lng, zoom }: MapCamera): OlMap {
  return new OlMap({
    controls: [],
    view: new OlView({
      center: fromLonLat([lng, lat]),
      zoom: zoom + ZOOM_OFFSET,
      minZoom: zoomLevels.min + ZOOM_OFFSET,
      maxZoom: zoomLevels.max + ZOOM_OFFSET,
      enableRotation: false,
    }),
  });
}

function readViewport(map: OlMap): MapViewport {
  const view = map.getView();
  const [lng, lat] = toLonLat(view.getCenter() as number[]) as [number, number];
  const extent = transformExtent(view.calculateExtent(), view.getProjection(), 'EPSG:4326');
  const [west, south, east, north] = extent as [number, number, number, number];
  return { lat, lng, zoom: Number(view.getZoom()) - ZOOM_OFFSET, west, south, east, north };
}
