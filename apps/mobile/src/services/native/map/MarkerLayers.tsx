import type { MapCluster, MapPin } from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import { getDistanceMeters } from '@dorobar/shared/geo';
import { useLanguage } from '@dorobar/shared/i18n';
import { useTheme } from '@dorobar/shared/theme';
import {
  CircleLayer,
  ShapeSource,
  SymbolLayer,
  type CircleLayerStyle,
  type SymbolLayerStyle,
} from '@rnmapbox/maps';
import type { ComponentProps } from 'react';
import { MARKER_BORDER_WIDTH, markerRadii, type MapMarkerProps } from '../../map';
import { buildDigitShape, buildPinShape, buildPointShape } from './markerShapes';

const imageStyle: SymbolLayerStyle = {
  iconImage: ['get', 'image'],
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
};

/** Every source stays mounted, because Mapbox stacks layers in the order in which they mount. */
export function MarkerLayers({
  features,
  selectedPin,
  userPosition,
  onPinPress,
  onClusterPress,
}: MapMarkerProps) {
  return (
    <>
      <PositionLayers positions={userPosition ? [userPosition] : []} />
      <PinLayers id="pin" pins={features?.pins ?? []} onPress={onPinPress} />
      <ClusterLayers clusters={features?.clusters ?? []} onPress={onClusterPress} />
      <PinLayers id="selectedPin" pins={selectedPin ? [selectedPin] : []} onPress={onPinPress} />
    </>
  );
}

function PositionLayers({ positions }: { positions: Coordinates[] }) {
  const { colors } = useTheme();
  const dotStyle = useCircleStyle(colors.accent, markerRadii.position);
  return (
    <ShapeSource id="position" shape={buildPointShape(positions)}>
      <CircleLayer
        id="position-halo"
        style={{ circleColor: colors.accent, circleOpacity: 0.2, circleRadius: markerRadii.halo }}
      />
      <CircleLayer id="position-dot" style={dotStyle} />
    </ShapeSource>
  );
}

interface PinLayersProps {
  id: 'pin' | 'selectedPin';
  pins: MapPin[];
  onPress?: (pin: MapPin) => void;
}

function PinLayers({ id, pins, onPress }: PinLayersProps) {
  const circleStyle = useCircleStyle(['get', 'color'], markerRadii[id]);
  return (
    <ShapeSource id={id} shape={buildPinShape(pins)} onPress={createPressHandler(pins, onPress)}>
      <CircleLayer id={`${id}-circle`} style={circleStyle} />
      <SymbolLayer
        id={`${id}-icon`}
        style={{ ...imageStyle, iconSize: markerRadii[id] / markerRadii.selectedPin }}
      />
    </ShapeSource>
  );
}

interface ClusterLayersProps {
  clusters: MapCluster[];
  onPress?: (cluster: MapCluster) => void;
}

function ClusterLayers({ clusters, onPress }: ClusterLayersProps) {
  const language = useLanguage();
  const circleStyle = useCircleStyle(useTheme().colors.toast, markerRadii.cluster);
  return (
    <>
      <ShapeSource
        id="cluster"
        shape={buildPointShape(clusters)}
        onPress={createPressHandler(clusters, onPress)}
      >
        <CircleLayer id="cluster-circle" style={circleStyle} />
      </ShapeSource>
      <ShapeSource id="digit" shape={buildDigitShape(clusters, language)}>
        <SymbolLayer id="digit-icon" style={{ ...imageStyle, iconOffset: ['get', 'offset'] }} />
      </ShapeSource>
    </>
  );
}

function useCircleStyle(
  circleColor: CircleLayerStyle['circleColor'],
  circleRadius: number,
): CircleLayerStyle {
  const { colors } = useTheme();
  return {
    circleColor,
    circleRadius,
    circleStrokeColor: colors.onFill,
    circleStrokeWidth: MARKER_BORDER_WIDTH,
  };
}

/** Mapbox's 44-point hitbox can hold several markers, so the one nearest to the touch is chosen. */
function createPressHandler<Marker extends Coordinates>(
  markers: Marker[],
  onPress?: (marker: Marker) => void,
): ComponentProps<typeof ShapeSource>['onPress'] {
  return ({ coordinates }) => {
    const touch = { lat: coordinates.latitude, lng: coordinates.longitude };
    const [nearestMarker] = [...markers].sort(
      (first, second) => getDistanceMeters(touch, first) - getDistanceMeters(touch, second),
    );
    if (nearestMarker) {
      onPress?.(nearestMarker);
    }
  };
}
