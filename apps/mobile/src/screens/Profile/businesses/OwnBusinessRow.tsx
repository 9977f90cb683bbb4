import type { Place } from '@dorobar/shared/api';
import { PlaceStatusBadge } from '@dorobar/shared/components';
import { memo } from 'react';
import { StatusNotice } from '../../../components/business/StatusNotice';
import { useAppNavigation } from '../../../navigation/types';
import { StatusRow } from './StatusRow';

export const OwnBusinessRow = memo(function OwnBusinessRow({ place }: { place: Place }) {
  const navigation = useAppNavigation();

  return (
    <StatusRow
      place={place}
      badge={<PlaceStatusBadge status={place.status} />}
      onPress={() => navigation.navigate('ManageBusiness', { placeId: place.id })}
    >
      <StatusNotice place={place} />
    </StatusRow>
  );
});
