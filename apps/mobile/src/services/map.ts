import type { MapCluster, MapFeatures, MapPin } from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import type { Ref } from 'react';

/** Zoom levels of a map with 512-point tiles. */
export const zoomLevels = { min: 8, neighborhood: 14, street: 16.5, max: 19 };

export const markerRadii = { pin: 13, selectedPin: 20, cluster: 17, position: 6, halo: 23 };
export const MARKER_BORDER_WIDTH = 2;
export const CAMERA_ANIMATION_MS = 400;

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export type MapViewport = MapCamera & MapBounds;

export interface MapHandle {
  /** Keeps the current zoom when zoom is undefined. */
  moveCamera(center: Coordinates, zoom?: number): void;
}

export interface MapMarkerProps {
  features?: MapFeatures;
  /** Drawn enlarged, whether or not features holds it. */
  selectedPin?: MapPin;
  userPosition?: Coordinates | null;
  onPinPress?: (pin: MapPin) => void;
  onClusterPress?: (cluster: MapCluster) => void;
}

/** A map that fills its parent. */
export interface MapViewProps extends MapMarkerProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  /** The covered height at the bottom. The logo and the attribution stay above it. */
  bottomInset?: number;
  /** Called for the first viewport, then each time the camera stops. */
  onViewportChange?: (viewport: MapViewport) => void;
  onBackgroundPress?: () => void;
  /** Called, possibly repeatedly, when the style or a tile fails to load. */
  onTileError?: () => void;
}
