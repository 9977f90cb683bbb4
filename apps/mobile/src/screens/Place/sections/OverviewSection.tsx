import type { CorrectionKind, PlaceDetail } from '@dorobar/shared/api';
import { Button, HoursTable, IconButton, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { getLocalTime } from '@dorobar/shared/hours';
import { faCopy } from '@fortawesome/free-regular-svg-icons/faCopy';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { useAppNavigation } from '../../../navigation/types';
import { usePlaceLinks } from '../actions/usePlaceLinks';
import { DetailRow, LinkRow } from './DetailRow';

export function OverviewSection({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation('place');
  const { formatPhone } = useFormatters();
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const { dialPhone, copyAddress } = usePlaceLinks(place);
  const { id: placeId, phone } = place;
  const isCustomerView = place.status === 'approved' && !place.viewer?.isOwner;

  /** The owner edits the place directly, and anyone else suggests a correction. */
  function openEditor(kind?: CorrectionKind) {
    if (place.viewer?.isOwner) {
      navigation.navigate(kind === 'hours' ? 'BusinessHours' : 'BusinessDetails', { placeId });
    } else {
      requireSignIn(() => navigation.navigate('SuggestCorrection', { placeId, kind }));
    }
  }

  return (
    <>
      <AddressRow place={place} onCopy={copyAddress} />
      {phone ? (
        <LinkRow
          icon={faPhone}
          label={formatPhone(place.formattedPhone ?? phone)}
          onPress={() => dialPhone(phone)}
        />
      ) : (
        <LinkRow icon={faPhone} label={t('addPhone')} onPress={() => openEditor('phone')} />
      )}
      {isCustomerView && !!place.ownerId && (
        <LinkRow
          icon={faComment}
          label={t('messageBusiness')}
          onPress={() => requireSignIn(() => navigation.navigate('Conversation', { placeId }))}
        />
      )}
      <HoursRow place={place} onAdd={() => openEditor('hours')} />
      {isCustomerView && (
        <LinkRow icon={faPen} label={t('suggestCorrection')} onPress={() => openEditor()} />
      )}
    </>
  );
}

function AddressRow({
  place: { address, neighborhood },
  onCopy,
}: {
  place: PlaceDetail;
  onCopy: () => void;
}) {
  const { t } = useTranslation('place');
  const { formatName, joinList } = useFormatters();
  const area = joinList(formatName(neighborhood), neighborhood.city);
  return (
    <DetailRow
      icon={faLocationDot}
      trailing={
        !!address && (
          <IconButton icon={faCopy} label={t('copyAddress')} color="textMuted" onPress={onCopy} />
        )
      }
    >
      <Text isLabel>{address || area}</Text>
      <Text variant="secondary" color="textMuted" isLabel>
        {address ? area : t('addressUnknown')}
      </Text>
    </DetailRow>
  );
}

function HoursRow({ place, onAdd }: { place: PlaceDetail; onAdd: () => void }) {
  const { t } = useTranslation(['place', 'common']);
  const { weekday } = getLocalTime(useNow(), place.utcOffset);
  return place.hours.length > 0 ? (
    <DetailRow icon={faClock}>
      <HoursTable hours={place.hours} highlightedWeekday={weekday} />
    </DetailRow>
  ) : (
    <DetailRow
      icon={faClock}
      trailing={<Button label={t('addHours')} variant="plain" isCompact onPress={onAdd} />}
    >
      <Text color="textMuted" isLabel>
        {t('common:hours.unknown')}
      </Text>
    </DetailRow>
  );
}
