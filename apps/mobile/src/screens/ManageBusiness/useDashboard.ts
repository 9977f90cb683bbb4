import { useState } from 'react';
import { useToast } from '../../hooks/useToast';
import { useGetBusinessStatsQuery } from '../../store/endpoints/businesses';
import { useGetPlaceQuery } from '../../store/endpoints/places';

export function useDashboard(placeId: string) {
  const { showError } = useToast();
  const placeQuery = useGetPlaceQuery(placeId);
  const statsQuery = useGetBusinessStatsQuery(placeId);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshDashboard() {
    setIsRefreshing(true);
    const [{ error }] = await Promise.all([statsQuery.refetch(), placeQuery.refetch()]);
    setIsRefreshing(false);
    if (error) {
      showError(error);
    }
  }

  return {
    stats: statsQuery.currentData,
    hasStatsFailed: statsQuery.isError,
    isRefreshing,
    refreshDashboard,
  };
}
