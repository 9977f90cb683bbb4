import type { Place, PlaceDetail } from '@dorobar/shared/api';
import { TabStrip } from '@dorobar/shared/components';
import { MIN_TOUCH_SIZE } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { HEADER_HEIGHT } from '../../components/ScreenHeader';
import { getCoverHeight } from './header/PlaceCover';
import { PlaceHeader } from './header/PlaceHeader';
import { PlaceTitleBar } from './header/PlaceTitleBar';
import { PlaceSections } from './sections/PlaceSections';
import { listSectionKeys } from './sections/sectionLayout';
import { usePlaceScroll } from './usePlaceScroll';

const TABS_HEIGHT = MIN_TOUCH_SIZE;

interface PlacePageProps {
  place: Place;
  detail: PlaceDetail | undefined;
  /** Replaces the sections while detail is undefined. */
  placeholder: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function PlacePage({ place, detail, placeholder, isRefreshing, onRefresh }: PlacePageProps) {
  const { t } = useTranslation('place');
  const titleBarHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
  const viewportHeight = useSafeAreaFrame().height - titleBarHeight - TABS_HEIGHT;
  const sectionKeys = detail ? listSectionKeys(detail) : [];
  const { scrollRef, ...scroll } = usePlaceScroll(
    sectionKeys,
    getCoverHeight(place),
    titleBarHeight,
  );
  const tabs = (
    <TabStrip
      tabs={sectionKeys.map(key => ({ key, label: t(`sections.${key}`) }))}
      selectedKey={scroll.activeKey}
      onSelect={scroll.scrollToSection}
    />
  );

  return (
    <Screen isEdgeToEdge>
      <View style={styles.overlay}>
        <PlaceTitleBar
          place={place}
          detail={detail}
          collapseProgress={scroll.collapseProgress}
          isCollapsed={scroll.isCollapsed}
        />
        {scroll.areTabsPinned && tabs}
      </View>
      <ScrollView
        ref={scrollRef}
        testID="place-page"
        scrollEventThrottle={16}
        onScroll={scroll.handleScroll}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            progressViewOffset={titleBarHeight}
          />
        }
      >
        <View testID="place-header" onLayout={scroll.measureHeader}>
          <PlaceHeader place={place} viewer={detail?.viewer} />
        </View>
        {detail ? (
          <>
            <View style={styles.tabs}>{!scroll.areTabsPinned && tabs}</View>
            <PlaceSections
              place={detail}
              viewportHeight={viewportHeight}
              onSectionLayout={scroll.measureSection}
            />
          </>
        ) : (
          placeholder
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1, pointerEvents: 'box-none' },
  tabs: { minHeight: TABS_HEIGHT },
});
