import type { CategoryId, MapPin } from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import { createThemedStyles, MIN_TOUCH_SIZE } from '@dorobar/shared/theme';
import BottomSheet, { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ComponentType } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CategoryChips } from '../../components/CategoryChips';
import { RecenterButton } from '../../components/RecenterButton';
import { Screen } from '../../components/Screen';
import { sheetAppearance } from '../../components/Sheet';
import { StatusBarScrim } from '../../components/StatusBarScrim';
import { createViewport } from '../../geo/viewport';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { MapViewProps } from '../../services/map';
import { useAppSelector } from '../../store/hooks';
import { selectDevicePosition } from '../../store/slices/location';
import { MapNotice } from './MapNotice';
import { MapPlaceList } from './MapPlaceList';
import { PlaceListHeader } from './PlaceListHeader';
import { PlacePreviewCard } from './PlacePreviewCard';
import { useDenseAreaZoom } from './useDenseAreaZoom';
import { useMapCamera } from './useMapCamera';
import { useMapPlaces } from './useMapPlaces';
import { useMapSheet } from './useMapSheet';
import { useTileStatus } from './useTileStatus';

const FILTER_MARGIN = 6;

interface MapBrowserProps {
  MapView: ComponentType<MapViewProps>;
  origin: Coordinates;
}

export function MapBrowser({ MapView, origin }: MapBrowserProps) {
  const styles = useStyles();
  const filterTop = useSafeAreaInsets().top + FILTER_MARGIN;
  const userPosition = useAppSelector(selectDevicePosition);
  const { mapRef, ...map } = useMapCamera(origin);
  const tiles = useTileStatus();
  // A map that fails to load may never report its viewport.
  const estimatedViewport = tiles.hasFailed ? createViewport(map.camera) : undefined;
  const places = useMapPlaces(map.viewport ?? estimatedViewport, origin);
  const sheet = useMapSheet();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const [selectedPin, setSelectedPin] = useState<MapPin>();
  const [cardHeight, setCardHeight] = useState(0);

  function openPreview(pin: MapPin) {
    setSelectedPin(pin);
    sheet.snapTo('collapsed');
    map.moveCamera(pin);
  }

  function closePreview() {
    if (selectedPin) {
      setSelectedPin(undefined);
      sheet.snapTo('half');
    }
  }

  function selectCategory(categoryId: CategoryId | undefined) {
    places.setCategory(categoryId);
    closePreview();
  }

  useDenseAreaZoom(places.placeCount, () => map.zoomIn(map.camera));
  useBackHandler(useIsFocused() && !!selectedPin, closePreview);

  return (
    <Screen isEdgeToEdge>
      <Animated.View style={[styles.map, sheet.mapStyle]}>
        <MapView
          key={tiles.mapKey}
          ref={mapRef}
          initialCamera={map.camera}
          features={places.features}
          selectedPin={selectedPin}
          userPosition={userPosition}
          bottomInset={sheet.coveredMapHeight + (selectedPin ? cardHeight : 0)}
          onViewportChange={map.updateViewport}
          onPinPress={openPreview}
          onClusterPress={map.zoomIn}
          onBackgroundPress={closePreview}
          onTileError={tiles.reportFailure}
        />
      </Animated.View>
      <StatusBarScrim color="background" opacity={0.95} />
      <View style={[styles.overlay, { top: filterTop }]}>
        <CategoryChips selectedId={places.category} onSelect={selectCategory} isFloating />
        <MapNotice
          places={places}
          haveTilesFailed={tiles.hasFailed}
          onReloadMap={tiles.reloadMap}
        />
      </View>
      <Animated.View style={[styles.overlay, sheet.controlsStyle]}>
        <RecenterButton isBusy={map.isLocating} onPress={map.centerOnDevice} />
        {selectedPin && (
          <View onLayout={event => setCardHeight(event.nativeEvent.layout.height)}>
            <PlacePreviewCard placeId={selectedPin.id} origin={origin} />
          </View>
        )}
      </Animated.View>
      <BottomSheet
        {...sheetAppearance}
        {...sheet.sheetProps}
        topInset={filterTop + MIN_TOUCH_SIZE + FILTER_MARGIN}
        animateOnMount={false}
        enableDynamicSizing={false}
        onAnimate={(_fromIndex, toIndex) => toIndex > 0 && setSelectedPin(undefined)}
      >
        <PlaceListHeader
          places={places}
          isExpanded={sheet.isExpanded}
          onTitlePress={() => sheet.snapTo(sheet.isExpanded ? 'half' : 'expanded')}
        />
        <MapPlaceList
          places={places}
          renderScrollComponent={SheetScrollView}
          onWiden={map.zoomOut}
        />
      </BottomSheet>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: colors.mapBackground },
  overlay: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
}));
