import type { Place } from '@dorobar/shared/api';
import { Banner, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { getDistanceMeters } from '@dorobar/shared/geo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Columns } from '../Columns';
import { Dialog } from '../Dialog';
import { Panel } from '../Panel';
import { PlaceLinkRow, PlaceListingRows } from './PlaceRows';

export function DuplicateWarning({ place, duplicate }: { place: Place; duplicate: Place }) {
  const { t } = useTranslation('console');
  const { formatName, formatDistance } = useFormatters();
  const [isComparing, setIsComparing] = useState(false);
  const distance = formatDistance(getDistanceMeters(place, duplicate));
  return (
    <>
      <Banner
        icon={faTriangleExclamation}
        message={t('duplicate.warning', { name: formatName(duplicate), distance })}
        action={{ label: t('duplicate.compare'), onPress: () => setIsComparing(true) }}
      />
      {isComparing && (
        <Dialog
          title={t('duplicate.title', { distance })}
          maxWidth={860}
          onClose={() => setIsComparing(false)}
        >
          <Columns minColumnWidth={280}>
            <ComparedPlace label={t('duplicate.thisPlace')} place={place} />
            <ComparedPlace label={t('duplicate.label')} place={duplicate} />
          </Columns>
        </Dialog>
      )}
    </>
  );
}

function ComparedPlace({ label, place }: { label: string; place: Place }) {
  const { joinDetails } = useFormatters();
  return (
    <Panel label={label}>
      <Text variant="section">{joinDetails(place.name, place.nameEn)}</Text>
      <View>
        <PlaceListingRows place={place} />
        <PlaceLinkRow place={place} />
      </View>
    </Panel>
  );
}
