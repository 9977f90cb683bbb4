import type { ModerationPlaceDetail } from '@dorobar/shared/api';
import { ErrorState, PlaceStatusBadge, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api } from '../../store/api';
import { Columns } from '../Columns';
import { DetailLayout, DetailSkeleton } from '../DetailLayout';
import { DetailRow } from '../DetailRow';
import { MemberRecordRow } from '../MemberRecordRow';
import { TextPanel } from '../Panel';
import { DuplicateWarning } from './DuplicateWarning';
import { NeighborhoodMap } from './NeighborhoodMap';
import { PhotoGrid, PhotoTile } from './PhotoTile';
import { PlaceListingRows } from './PlaceRows';

interface PlaceLoaderProps {
  placeId: string;
  children: (detail: ModerationPlaceDetail) => ReactNode;
}

export function PlaceLoader({ placeId, children }: PlaceLoaderProps) {
  const { currentData, error, refetch } = api.useGetModerationPlaceQuery(placeId, {
    refetchOnFocus: true,
  });
  if (currentData) {
    return children(currentData);
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : <DetailSkeleton />;
}

interface PlaceOverviewProps {
  detail: ModerationPlaceDetail;
  footer: ReactNode;
}

export function PlaceOverview({
  detail: { place, owner, duplicates },
  footer,
}: PlaceOverviewProps) {
  const { t } = useTranslation('console');
  const title = useFormatters().formatName(place);
  const otherName = [place.name, place.nameEn].find(name => name !== title);
  const [cover, ...otherPhotos] = place.photos;
  return (
    <DetailLayout
      title={title}
      subtitle={otherName}
      badge={<PlaceStatusBadge status={place.status} />}
      footer={footer}
    >
      <TextPanel label={t('reason')} tone="danger" text={place.statusReason} />
      <Columns minColumnWidth={190}>
        {cover && <PhotoTile photo={cover} place={place} />}
        <NeighborhoodMap place={place} />
      </Columns>
      <PhotoGrid photos={otherPhotos} place={place} width={88} />
      {duplicates.map(duplicate => (
        <DuplicateWarning key={duplicate.id} place={place} duplicate={duplicate} />
      ))}
      <View>
        <PlaceListingRows place={place} detail={place} />
        {owner ? (
          <MemberRecordRow member={owner} />
        ) : (
          <DetailRow icon={faUser} title={t('place.noOwner')} />
        )}
      </View>
      {place.source === 'osm' && (
        <Text variant="caption" color="textMuted">
          {t('place.osmCredit')}
        </Text>
      )}
    </DetailLayout>
  );
}
