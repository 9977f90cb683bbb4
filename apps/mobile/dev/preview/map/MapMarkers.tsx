import { Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import type { Coordinates } from '@dorobar/shared/geo';
import { applyOpacity, createThemedStyles, radii, type Palette } from '@dorobar/shared/theme';
import type OlMap from 'ol/Map';
import { unByKey } from 'ol/Observable';
import Overlay from 'ol/Overlay';
import { fromLonLat } from 'ol/proj';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { View, type ViewStyle } from 'react-native';
import { CategoryPin } from '../../../src/components/CategoryPin';
import { MARKER_BORDER_WIDTH, markerRadii, type MapMarkerProps } from '../../../src/services/map';

/** Markers are DOM overlays, so that Playwright can count and click them. */
export function MapMarkers({
  map,
  features,
  selectedPin,
  userPosition,
  onPinPress,
  onClusterPress,
}: MapMarkerProps & { map: OlMap }) {
  const styles = useStyles();
  const { formatDigits } = useFormatters();
  return (
    <>
      {userPosition && (
        <Marker map={map} point={userPosition} zIndex={0} testID="map-position">
          <View style={styles.position} />
        </Marker>
      )}
      {features?.pins.map(pin => (
        <Marker
          key={pin.id}
          map={map}
          point={pin}
          zIndex={1}
          testID="map-pin"
          onPress={() => onPinPress?.(pin)}
        >
          <CategoryPin categoryId={pin.categoryId} radius={markerRadii.pin} />
        </Marker>
      ))}
      {features?.clusters.map(cluster => (
        <Marker
          key={`${cluster.lat},${cluster.lng}`}
          map={map}
          point={cluster}
          zIndex={2}
          testID="map-cluster"
          onPress={() => onClusterPress?.(cluster)}
        >
          <View style={styles.cluster}>
            <Text variant="secondary" weight="semibold" color="onFill" isLabel>
              {formatDigits(String(cluster.placeCount))}
            </Text>
          </View>
        </Marker>
      ))}
      {selectedPin && (
        <Marker map={map} point={selectedPin} zIndex={3} testID="map-selected-pin">
          <CategoryPin categoryId={selectedPin.categoryId} radius={markerRadii.selectedPin} />
        </Marker>
      )}
    </>
  );
}

interface MarkerProps {
  map: OlMap;
  point: Coordinates;
  zIndex: number;
  testID: string;
  onPress?: () => void;
  children: ReactNode;
}

function Marker({ map, point: { lat, lng }, zIndex, testID, onPress, children }: MarkerProps) {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const overlay = new Overlay({
      element,
      position: fromLonLat([lng, lat]),
      positioning: 'center-center',
      stopEvent: false,
    });
    map.addOverlay(overlay);
    element.parentElement?.style.setProperty('z-index', String(zIndex));
    return () => void map.removeOverlay(overlay);
  }, [element, lat, lng, map, zIndex]);

  // The map's click event, unlike the element's, does not fire after a drag.
  useEffect(() => {
    const listenerKey = map.on('click', event => {
      if (element.contains(event.originalEvent.target as Node)) {
        onPress?.();
      }
    });
    return () => unByKey(listenerKey);
  }, [element, map, onPress]);

  return createPortal(
    <div data-testid={testID} style={{ cursor: onPress && 'pointer' }}>
      {children}
    </div>,
    element,
  );
}

function createCircleStyle(radius: number, colors: Palette): ViewStyle {
  const size = 2 * (radius + MARKER_BORDER_WIDTH);
  return {
    minWidth: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: MARKER_BORDER_WIDTH,
    borderColor: colors.onFill,
  };
}

const useStyles = createThemedStyles(colors => ({
  cluster: {
    ...createCircleStyle(markerRadii.cluster, colors),
    backgroundColor: colors.toast,
    boxShadow: `0 2px 6px -1px ${colors.scrim}`,
  },
  position: {
    ...createCircleStyle(markerRadii.position, colors),
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 ${markerRadii.halo - markerRadii.position}px ${applyOpacity(colors.accent, 0.2)}`,
  },
}));
