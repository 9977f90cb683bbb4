import type { Place, PlaceDetail } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import type { Coordinates } from '@dorobar/shared/geo';
import { categoryAppearances } from '@dorobar/shared/theme';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useTranslation } from 'react-i18next';
import { getPlacePath } from '../../sections';
import { DetailRow } from '../DetailRow';
import { TextLink } from '../TextLink';
import { summarizeHours } from './summarizeHours';

interface PlaceListingRowsProps {
  place: Place;
  detail?: Pick<PlaceDetail, 'neighborhood' | 'formattedPhone' | 'pageUrl'>;
}

/** The category, address, phone and hours of a place. */
export function PlaceListingRows({ place, detail }: PlaceListingRowsProps) {
  const { t } = useTranslation(['console', 'common']);
  const formatters = useFormatters();
  const { formatName, formatPhone, joinList } = formatters;
  const { hours } = place;
  const phone = detail?.formattedPhone ?? place.phone;
  return (
    <>
      <DetailRow
        icon={categoryAppearances[place.categoryId].icon}
        title={t(`common:categories.${place.categoryId}`)}
      >
        {detail?.pageUrl && (
          <TextLink to={detail.pageUrl} label={t('place.publicPage')} opensNewTab />
        )}
      </DetailRow>
      <DetailRow
        icon={faLocationDot}
        title={place.address || t('place.noAddress')}
        subtitle={detail && joinList(formatName(detail.neighborhood), detail.neighborhood.city)}
      >
        <StreetMapLink position={place} />
      </DetailRow>
      <DetailRow icon={faPhone} title={phone ? formatPhone(phone) : t('place.noPhone')} />
      <DetailRow
        icon={faClock}
        title={
          hours.length > 0
            ? summarizeHours(hours, formatters).join('\n')
            : t('common:hours.unknown')
        }
      />
    </>
  );
}

/** The place that an item concerns, with a link to it. */
export function PlaceLinkRow({ place }: { place: Place }) {
  const { t } = useTranslation(['console', 'common']);
  const { formatName, joinDetails } = useFormatters();
  return (
    <DetailRow
      icon={faStore}
      title={formatName(place)}
      subtitle={joinDetails(
        t(`common:placeStatuses.${place.status}`),
        t(place.ownerId ? 'place.hasOwner' : 'place.noOwner'),
        t('common:reviewCount', { count: place.ratingCount }),
      )}
    >
      <TextLink to={getPlacePath(place.id)} label={t('place.view')} />
    </DetailRow>
  );
}

export function StreetMapLink({ position: { lat, lng } }: { position: Coordinates }) {
  const { t } = useTranslation('console');
  const url = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`;
  return <TextLink to={url} label={t('place.streetMap')} opensNewTab />;
}
