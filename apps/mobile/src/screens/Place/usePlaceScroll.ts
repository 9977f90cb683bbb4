import { radii } from '@dorobar/shared/theme';
import { useCallback, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { clamp, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { HEADER_HEIGHT } from '../../components/ScreenHeader';
import {
  findActiveSection,
  getSectionOffset,
  type SectionHeights,
  type SectionKey,
} from './sections/sectionLayout';

const FADE_DISTANCE = 56;

/** Derives the state of the title bar and the tabs from the scroll offset. */
export function usePlaceScroll(
  sectionKeys: SectionKey[],
  coverHeight: number,
  titleBarHeight: number,
) {
  const scrollRef = useRef<ScrollView>(null);
  /** The scroll offset at which the tabs reach the title bar. */
  const pinOffset = useRef(Infinity);
  const sectionHeights = useRef<SectionHeights>({});
  const isMotionReduced = useReducedMotion();
  const collapseProgress = useSharedValue(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const [activeKey, setActiveKey] = useState<SectionKey>('overview');

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = event.nativeEvent.contentOffset.y;
    const visibleCoverHeight = coverHeight - radii.card - HEADER_HEIGHT - offset;
    collapseProgress.set(clamp(1 - visibleCoverHeight / FADE_DISTANCE, 0, 1));
    setIsCollapsed(visibleCoverHeight < FADE_DISTANCE / 4);
    setAreTabsPinned(offset >= pinOffset.current);
    setActiveKey(
      findActiveSection(sectionKeys, sectionHeights.current, offset - pinOffset.current),
    );
  }

  function scrollToSection(key: SectionKey) {
    const y = pinOffset.current + getSectionOffset(sectionKeys, sectionHeights.current, key);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function measureHeader(event: LayoutChangeEvent) {
    pinOffset.current = event.nativeEvent.layout.height - titleBarHeight;
  }

  const measureSection = useCallback((key: SectionKey, event: LayoutChangeEvent) => {
    sectionHeights.current[key] = event.nativeEvent.layout.height;
  }, []);

  return {
    scrollRef,
    collapseProgress,
    isCollapsed,
    areTabsPinned,
    activeKey,
    handleScroll,
    scrollToSection,
    measureHeader,
    measureSection,
  };
}
