import type { Place } from '@dorobar/shared/api';
import { ListRow, PlaceThumbnail } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { memo, type ReactNode } from 'react';
import { ROW_IMAGE_SIZE } from '../splitView/ListPane';

interface PlaceListRowProps {
  place: Place;
  subtitle: string;
  trailing?: ReactNode;
}

export const PlaceListRow = memo(function PlaceListRow({ place, ...props }: PlaceListRowProps) {
  const { formatName } = useFormatters();
  return (
    <ListRow
      title={formatName(place)}
      leading={<PlaceThumbnail place={place} size={ROW_IMAGE_SIZE} />}
      {...props}
    />
  );
});
