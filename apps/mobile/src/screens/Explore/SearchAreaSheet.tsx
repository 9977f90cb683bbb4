import { Icon, ListRow } from '@dorobar/shared/components';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useTranslation } from 'react-i18next';
import { NeighborhoodPickerSheet } from '../../components/NeighborhoodPickerSheet';
import { useLocationIssue } from '../../hooks/useLocationIssue';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useAppDispatch } from '../../store/hooks';
import { refreshLocation } from '../../store/locationThunks';
import { devicePositionChosen, neighborhoodChosen } from '../../store/slices/searchArea';

/** Switches the origin between the device's position and a neighborhood. */
export function SearchAreaSheet({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation('location');
  const dispatch = useAppDispatch();
  const origin = useSearchOrigin();
  const issue = useLocationIssue();
  const usesDevice = origin?.source === 'device';

  function chooseDevicePosition() {
    dispatch(devicePositionChosen());
    if (issue && issue.kind !== 'approximate') {
      void issue.action.onPress();
    } else {
      void dispatch(refreshLocation());
    }
  }

  return (
    <NeighborhoodPickerSheet
      selectedId={usesDevice ? undefined : origin?.neighborhood?.id}
      onSelect={neighborhood => dispatch(neighborhoodChosen(neighborhood))}
      onDismiss={onDismiss}
      renderAlternative={closeSheet => (
        <ListRow
          title={t('currentLocation')}
          subtitle={issue ? t(`issues.${issue.kind}.summary`) : undefined}
          leading={<Icon icon={faLocationArrow} color="accent" />}
          trailing={usesDevice && <Icon icon={faCheck} size={14} color="accent" />}
          hasChevron={!usesDevice}
          onPress={() => {
            chooseDevicePosition();
            closeSheet();
          }}
        />
      )}
    />
  );
}
