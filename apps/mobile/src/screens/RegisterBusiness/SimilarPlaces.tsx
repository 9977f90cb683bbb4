import type { Place } from '@dorobar/shared/api';
import { Badge, Button, Card, ListRow, PlaceThumbnail, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import type { DetailsValues } from '../../components/business/detailsSchema';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../navigation/types';
import { useListSimilarPlacesQuery } from '../../store/endpoints/businesses';

const SEARCH_DELAY_MS = 400;

interface SimilarPlacesCardProps {
  dismissedIds: string[];
  onDismiss: (places: Place[]) => void;
}

/** Offers the places that match the form's name and pin as soon as both are set. */
export function SimilarPlacesCard({ dismissedIds, onDismiss }: SimilarPlacesCardProps) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const [typedName, location] = useWatch<DetailsValues, ['name', 'location']>({
    name: ['name', 'location'],
  });
  const [name] = useDebounce(typedName.trim(), SEARCH_DELAY_MS);
  const { currentData } = useListSimilarPlacesQuery(
    name && location ? { name, lat: location.lat, lng: location.lng } : skipToken,
  );
  const places = currentData?.items.filter(place => !dismissedIds.includes(place.id)) ?? [];

  if (places.length === 0) {
    return null;
  }
  return (
    <Card isList style={styles.card}>
      <SimilarPlaceList
        places={places}
        onSelect={place => navigation.navigate(getRouteName(place), { placeId: place.id })}
      />
      <Button
        label={t('similar.dismiss')}
        variant="plain"
        isCompact
        onPress={() => onDismiss(places)}
      />
    </Card>
  );
}

interface SimilarPlacesSheetProps {
  places: Place[];
  onContinue: () => void;
  onDismiss: () => void;
}

export function SimilarPlacesSheet({ places, onContinue, onDismiss }: SimilarPlacesSheetProps) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();

  return (
    <Sheet label={t('similar.title')} onDismiss={onDismiss}>
      {closeSheet => (
        <>
          <SimilarPlaceList
            places={places}
            onSelect={place => {
              closeSheet();
              navigation.navigate(getRouteName(place), { placeId: place.id });
            }}
          />
          <Button
            label={t('similar.continue')}
            onPress={() => {
              closeSheet();
              onContinue();
            }}
            style={styles.continueButton}
          />
        </>
      )}
    </Sheet>
  );
}

function SimilarPlaceList({
  places,
  onSelect,
}: {
  places: Place[];
  onSelect: (place: Place) => void;
}) {
  const { t } = useTranslation(['business', 'common']);
  const { formatDistance, formatName, joinDetails } = useFormatters();

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="rowTitle">
          {t('similar.title')}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('similar.message')}
        </Text>
      </View>
      {places.map(place => (
        <ListRow
          key={place.id}
          title={formatName(place)}
          subtitle={joinDetails(
            t(`common:categories.${place.categoryId}`),
            place.distanceMeters !== undefined && formatDistance(place.distanceMeters),
          )}
          leading={<PlaceThumbnail place={place} size={44} />}
          trailing={
            place.ownerId ? (
              <Badge label={t('similar.owned')} tone="neutral" />
            ) : (
              <Badge label={t('similar.claim')} tone="accent" />
            )
          }
          onPress={() => onSelect(place)}
        />
      ))}
    </>
  );
}

function getRouteName(place: Place) {
  return place.ownerId ? 'Place' : 'ClaimBusiness';
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 4 },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  continueButton: { marginHorizontal: SCREEN_MARGIN, marginTop: 12 },
});
