import type { ModerationPlace } from '@dorobar/shared/api';
import { Icon } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DecisionBar } from '../../components/decisions/DecisionBar';
import { PlaceListRow } from '../../components/place/PlaceListRow';
import { PlaceLoader, PlaceOverview } from '../../components/place/PlaceOverview';
import { SplitView } from '../../components/splitView/SplitView';
import { api, liveQueryOptions } from '../../store/api';

export function RegistrationsPage() {
  const { formatName } = useFormatters();
  const query = api.useListRegistrationsInfiniteQuery(undefined, liveQueryOptions);
  return (
    <SplitView<ModerationPlace>
      section="registrations"
      query={query}
      getId={place => place.id}
      renderRow={place => <RegistrationRow place={place} />}
      renderDetail={(place, removeItem) => (
        <PlaceLoader placeId={place.id}>
          {detail => (
            <PlaceOverview
              detail={detail}
              footer={
                <DecisionBar
                  operations={['rejectPlace', 'approvePlace']}
                  targetId={place.id}
                  targetName={formatName(place)}
                  onDecided={removeItem}
                />
              }
            />
          )}
        </PlaceLoader>
      )}
    />
  );
}

const RegistrationRow = memo(function RegistrationRow({ place }: { place: ModerationPlace }) {
  const { t } = useTranslation('console');
  const { formatName, formatRelativeTime, joinDetails } = useFormatters();
  return (
    <PlaceListRow
      place={place}
      subtitle={joinDetails(formatName(place.neighborhood), formatRelativeTime(place.submittedAt))}
      trailing={
        place.hasDuplicates && (
          <View role="img" aria-label={t('duplicate.label')}>
            <Icon icon={faTriangleExclamation} color="warning" />
          </View>
        )
      }
    />
  );
});
