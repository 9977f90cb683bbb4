import type { Place, PlaceViewer } from '@dorobar/shared/api';
import { Banner, Button, Stars, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { getDistanceMeters } from '@dorobar/shared/geo';
import { createThemedStyles, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { PlaceOpenState } from '../../../components/PlaceOpenState';
import { useSearchOrigin } from '../../../hooks/useSearchOrigin';
import { useAppNavigation } from '../../../navigation/types';
import { PlaceActions } from '../actions/PlaceActions';
import { PlaceCover } from './PlaceCover';

interface PlaceHeaderProps {
  place: Place;
  viewer?: PlaceViewer;
}

/** Everything above the tabs. It needs only the data that a list row has. */
export const PlaceHeader = memo(function PlaceHeader({ place, viewer }: PlaceHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation('place');
  const { formatName } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <>
      <PlaceCover place={place} />
      <View style={styles.card}>
        <View>
          <Text role="heading" variant="title">
            {formatName(place)}
          </Text>
          <SummaryLine place={place} />
          {(place.hours.length > 0 || !!place.reopensOn) && (
            <PlaceOpenState place={place} variant="bodySmall" />
          )}
        </View>
        {place.status !== 'approved' && (
          <Banner
            icon={faEyeSlash}
            tone={place.status === 'pending' ? 'warning' : 'danger'}
            message={[t(`statuses.${place.status}`), place.statusReason].filter(Boolean).join('\n')}
          />
        )}
        <OfflineBanner style={styles.offlineBanner} />
        <PlaceActions place={place} viewer={viewer} />
        {viewer?.isOwner && (
          <Button
            label={t('manage')}
            icon={faStore}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('ManageBusiness', { placeId: place.id })}
          />
        )}
      </View>
    </>
  );
});

function SummaryLine({ place }: { place: Place }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance, formatRating, joinDetails } = useFormatters();
  const origin = useSearchOrigin();
  const isRated = place.ratingCount > 0;
  return (
    <View style={styles.summaryLine}>
      {isRated && (
        <>
          <Text aria-hidden variant="bodySmall" weight="semibold" isLabel>
            {formatRating(place.ratingAvg)}
          </Text>
          <Stars rating={place.ratingAvg} size={15} />
        </>
      )}
      <Text variant="bodySmall" color="textMuted" isLabel>
        {joinDetails(
          isRated && t('reviewCount', { count: place.ratingCount }),
          t(`categories.${place.categoryId}`),
          !!origin && formatDistance(getDistanceMeters(origin, place)),
        )}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 12,
    marginTop: -radii.card,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 16,
    paddingBottom: 6,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    backgroundColor: colors.background,
  },
  summaryLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: -2,
    marginBottom: 2,
  },
  offlineBanner: { borderRadius: radii.control },
}));
