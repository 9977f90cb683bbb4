import type { ModerationPlaceDetail, PlaceStatus } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionBar } from '../../components/decisions/DecisionBar';
import { PlaceOverview } from '../../components/place/PlaceOverview';
import { DetailFocusContext } from '../../components/splitView/DetailFocusContext';
import type { DecisionOperation } from '../../store/decisions';
import { PlaceForm } from './PlaceForm';

const operationsByStatus: Record<PlaceStatus, DecisionOperation[]> = {
  pending: ['rejectPlace', 'approvePlace'],
  approved: ['hidePlace'],
  hidden: ['restorePlace'],
  rejected: [],
};

export function EditablePlace({ detail }: { detail: ModerationPlaceDetail }) {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const focusDetail = useContext(DetailFocusContext);
  const [isEditing, setIsEditing] = useState(false);
  const { place } = detail;

  function switchMode(shouldEdit: boolean) {
    setIsEditing(shouldEdit);
    focusDetail();
  }

  if (isEditing) {
    return <PlaceForm place={place} onClose={() => switchMode(false)} />;
  }
  return (
    <PlaceOverview
      detail={detail}
      footer={
        <DecisionBar
          key={place.status}
          operations={operationsByStatus[place.status]}
          targetId={place.id}
          targetName={formatName(place)}
          extraAction={{ label: t('actions.edit'), onPress: () => switchMode(true) }}
        />
      }
    />
  );
}
