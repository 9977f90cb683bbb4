import { Button, Card, ListRow, SkeletonRows } from '@dorobar/shared/components';
import type { Coordinates } from '@dorobar/shared/geo';
import { getDistanceMeters } from '@dorobar/shared/geo';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlaceRow } from '../../components/PlaceRow';
import { useAppNavigation } from '../../navigation/types';
import { useGetPlaceQuery } from '../../store/endpoints/places';

export function PlacePreviewCard({ placeId, origin }: { placeId: string; origin: Coordinates }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const navigation = useAppNavigation();
  const { currentData: place, error, isError, refetch } = useGetPlaceQuery(placeId);

  function renderContent() {
    if (place) {
      return (
        <PlaceRow
          place={{ ...place, distanceMeters: getDistanceMeters(origin, place) }}
          onPress={() => navigation.navigate('Place', { placeId })}
        />
      );
    }
    if (isError) {
      return (
        <ListRow
          title={t('errors.title')}
          subtitle={getErrorMessage(error)}
          trailing={
            <Button label={t('actions.retry')} variant="secondary" isCompact onPress={refetch} />
          }
        />
      );
    }
    return <SkeletonRows rowCount={1} />;
  }

  return (
    <Card testID="place-preview" isList aria-live="polite" style={styles.card}>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 12, marginBottom: 12 },
});
