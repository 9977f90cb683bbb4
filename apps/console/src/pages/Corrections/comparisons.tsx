import type { Correction, CorrectionKind } from '@dorobar/shared/api';
import { Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { getDistanceMeters } from '@dorobar/shared/geo';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { Panel } from '../../components/Panel';
import { NeighborhoodMap } from '../../components/place/NeighborhoodMap';
import { StreetMapLink } from '../../components/place/PlaceRows';
import { CharacterDifference, HoursDifference, WordDifference } from './differences';

export const comparisonsByKind: Record<CorrectionKind, ComponentType<Correction>> = {
  hours: HoursComparison,
  phone: PhoneComparison,
  name: NameComparison,
  location: LocationComparison,
  closed: ClosureComparison,
};

interface ComparisonProps {
  current: ReactNode;
  suggested: ReactNode;
  /** The effect of applying the suggestion. */
  note?: string;
}

function Comparison({ current, suggested, note }: ComparisonProps) {
  const { t } = useTranslation('console');
  return (
    <Columns minColumnWidth={200}>
      <Panel label={t('corrections.current')}>{current}</Panel>
      <Panel label={t('corrections.suggested')} tone="success">
        {suggested}
        {note && (
          <Text variant="secondary" color="textMuted">
            {note}
          </Text>
        )}
      </Panel>
    </Columns>
  );
}

function HoursComparison({ place, hours = [] }: Correction) {
  return (
    <Comparison
      current={<HoursDifference hours={place.hours} otherHours={hours} />}
      suggested={<HoursDifference hours={hours} otherHours={place.hours} />}
    />
  );
}

function PhoneComparison({ place, phone = '' }: Correction) {
  const { t } = useTranslation('console');
  const { formatPhone } = useFormatters();
  const currentPhone = place.phone && formatPhone(place.phone);
  return (
    <Comparison
      current={
        currentPhone ? (
          <CharacterDifference text={currentPhone} otherText={formatPhone(phone)} />
        ) : (
          <Text color="textMuted">{t('place.noPhone')}</Text>
        )
      }
      suggested={<CharacterDifference text={formatPhone(phone)} otherText={currentPhone ?? ''} />}
    />
  );
}

function NameComparison({ place, name = '' }: Correction) {
  const { t } = useTranslation('console');
  const currentNames = [place.name, place.nameEn].filter(Boolean).join('\n');
  return (
    <Comparison
      current={<WordDifference text={currentNames} otherText={name} />}
      suggested={<WordDifference text={name} otherText={currentNames} />}
      note={place.nameEn && t('corrections.nameEffect')}
    />
  );
}

function LocationComparison({ place, lat = place.lat, lng = place.lng }: Correction) {
  const { t } = useTranslation('console');
  const position = { lat, lng };
  const distance = useFormatters().formatDistance(getDistanceMeters(place, position));
  return (
    <Comparison
      current={
        <>
          <NeighborhoodMap place={place} />
          <StreetMapLink position={place} />
        </>
      }
      suggested={
        <>
          <NeighborhoodMap place={place} suggestedPosition={position} />
          <StreetMapLink position={position} />
        </>
      }
      note={t('corrections.locationEffect', { distance })}
    />
  );
}

function ClosureComparison({ place }: Correction) {
  const { t } = useTranslation(['console', 'common']);
  return (
    <Comparison
      current={<Text variant="section">{t(`common:placeStatuses.${place.status}`)}</Text>}
      suggested={<Text variant="section">{t('corrections.kinds.closed')}</Text>}
      note={t('corrections.closureEffect')}
    />
  );
}
