import type { Place, PlaceViewer } from '@dorobar/shared/api';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faTaxi } from '@fortawesome/free-solid-svg-icons/faTaxi';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectLocationIssue } from '../../../store/locationSelectors';
import { CheckInSheet } from '../checkIn/CheckInSheet';
import { useCheckIn } from '../checkIn/useCheckIn';
import { ActionTile } from './ActionTile';
import { usePlaceLinks } from './usePlaceLinks';

export function PlaceActions({ place, viewer }: { place: Place; viewer?: PlaceViewer }) {
  const { t } = useTranslation(['place', 'checkIn', 'location']);
  const { openRoute, openRide, dialPhone } = usePlaceLinks(place);
  const { startCheckIn, isBusy, checkIn, dismissCheckIn } = useCheckIn(place, openRoute);
  const locationIssue = useAppSelector(selectLocationIssue);
  const isLocationDenied = locationIssue === 'denied' || locationIssue === 'blocked';
  const { phone } = place;
  return (
    <View style={styles.row}>
      <ActionTile label={t('route')} icon={faDiamondTurnRight} isPrimary onPress={openRoute} />
      <ActionTile label={t('ride')} icon={faTaxi} onPress={openRide} />
      {place.status === 'approved' && (
        <ActionTile
          label={t('checkIn:action')}
          icon={faLocationDot}
          isBusy={isBusy}
          disabledReason={isLocationDenied ? t('location:issues.denied.summary') : undefined}
          onPress={startCheckIn}
        />
      )}
      {!!phone && <ActionTile label={t('call')} icon={faPhone} onPress={() => dialPhone(phone)} />}
      {checkIn && (
        <CheckInSheet
          place={place}
          checkIn={checkIn}
          canReview={!viewer?.isOwner && !viewer?.reviewId}
          onDismiss={dismissCheckIn}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
