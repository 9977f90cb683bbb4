import type { PlaceDetail } from '@dorobar/shared/api';
import { IconButton, Skeleton, SkeletonBlock, SkeletonRows } from '@dorobar/shared/components';
import { radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { OwnerGate } from '../../components/business/PlaceGate';
import { StatusNotice } from '../../components/business/StatusNotice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppNavigation, type StackScreenProps } from '../../navigation/types';
import { BusinessHeader } from './BusinessHeader';
import { SectionRows } from './SectionRows';
import { StatsCard } from './StatsCard';
import { useDashboard } from './useDashboard';

export function ManageBusinessScreen({ route }: StackScreenProps<'ManageBusiness'>) {
  const { t } = useTranslation('business');

  return (
    <OwnerGate
      placeId={route.params.placeId}
      title={t('manageBusiness')}
      skeleton={<DashboardSkeleton />}
    >
      {place => <Dashboard place={place} />}
    </OwnerGate>
  );
}

function Dashboard({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation('business');
  const bottomInset = useBottomInset();
  const navigation = useAppNavigation();
  const { stats, hasStatsFailed, isRefreshing, refreshDashboard } = useDashboard(place.id);

  return (
    <Screen>
      <ScreenHeader
        title={t('manageBusiness')}
        trailing={
          <IconButton
            icon={faEye}
            label={t('access.viewPlace')}
            onPress={() => navigation.navigate('Place', { placeId: place.id })}
          />
        }
      />
      <OfflineBanner />
      <ScrollView
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshDashboard} />}
        contentContainerStyle={{ paddingBottom: bottomInset + 8 }}
      >
        <View style={styles.overview}>
          <BusinessHeader place={place} />
          {place.status === 'approved' ? (
            <StatsCard stats={stats} hasFailed={hasStatsFailed} onRetry={refreshDashboard} />
          ) : (
            <StatusNotice place={place} />
          )}
        </View>
        <SectionRows place={place} stats={stats} />
      </ScrollView>
    </Screen>
  );
}

function DashboardSkeleton() {
  return (
    <>
      <SkeletonRows rowCount={1} imageSize={60} />
      <Skeleton style={styles.overview}>
        <SkeletonBlock height={200} radius={radii.card} />
      </Skeleton>
      <SkeletonRows imageSize={24} />
    </>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
