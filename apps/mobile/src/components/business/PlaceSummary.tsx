import type { PlaceDetail } from '@dorobar/shared/api';
import { Card, ListRow, PlaceThumbnail } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { useTranslation } from 'react-i18next';

/** Names the place that a form is about. */
export function PlaceSummary({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation();
  const { formatName, joinDetails } = useFormatters();

  return (
    <Card isList>
      <ListRow
        title={formatName(place)}
        subtitle={joinDetails(t(`categories.${place.categoryId}`), formatName(place.neighborhood))}
        leading={<PlaceThumbnail place={place} size={48} />}
      />
    </Card>
  );
}
