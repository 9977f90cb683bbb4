import { radii } from '@dorobar/shared/theme';
import type BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp, useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBottomInset } from '../../hooks/useBottomInset';

const HANDLE_HEIGHT = 21;
const HEADER_HEIGHT = 48;
const HALF_HEIGHT_RATIO = 0.42;
const snapIndexes = { collapsed: 0, half: 1, expanded: 2 };

/** The sheet's position, and the styles that keep the map centered in the space above it. */
export function useMapSheet() {
  const sheetRef = useRef<BottomSheet>(null);
  const [index, setIndex] = useState(snapIndexes.half);
  const animatedIndex = useSharedValue(snapIndexes.half);
  const collapsedHeight =
    useBottomInset() + HANDLE_HEIGHT + HEADER_HEIGHT * clamp(useWindowDimensions().fontScale, 1, 2);
  const halfHeight = Math.max(
    Math.round(useSafeAreaFrame().height * HALF_HEIGHT_RATIO),
    collapsedHeight + HEADER_HEIGHT,
  );
  const snapPoints = useMemo(
    () => [collapsedHeight, halfHeight, '100%'],
    [collapsedHeight, halfHeight],
  );
  const maxOffset = halfHeight - collapsedHeight;
  const offset = useDerivedValue(() => clamp(animatedIndex.value, 0, 1) * maxOffset);
  const mapShiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -offset.value / 2 }],
  }));
  const controlsShiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -offset.value }],
  }));
  const isCollapsed = index === snapIndexes.collapsed;
  const isExpanded = index === snapIndexes.expanded;

  function snapTo(position: keyof typeof snapIndexes) {
    sheetRef.current?.snapToIndex(snapIndexes[position]);
  }

  useBackHandler(useIsFocused() && isExpanded, () => snapTo('half'));

  return {
    sheetProps: {
      ref: sheetRef,
      index: snapIndexes.half,
      snapPoints,
      animatedIndex,
      onChange: setIndex,
    },
    isExpanded,
    snapTo,
    mapStyle: [{ bottom: collapsedHeight - radii.card }, mapShiftStyle],
    controlsStyle: [{ bottom: collapsedHeight }, controlsShiftStyle],
    coveredMapHeight: radii.card + (isCollapsed ? 0 : maxOffset / 2),
  };
}
