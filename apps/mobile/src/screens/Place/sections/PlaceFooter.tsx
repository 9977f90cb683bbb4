import type { PlaceDetail } from '@dorobar/shared/api';
import { Banner, Button, Card, Text, Touchable } from '@dorobar/shared/components';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { useAppNavigation } from '../../../navigation/types';
import { usePlaceLinks } from '../actions/usePlaceLinks';

export function PlaceFooter({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation('place');
  const bottomInset = useBottomInset();
  const { openAttribution } = usePlaceLinks(place);
  return (
    <View style={[styles.footer, { marginBottom: bottomInset }]}>
      {!place.ownerId && place.status === 'approved' && <ClaimCard place={place} />}
      {place.source === 'osm' && (
        <Touchable role="link" onPress={openAttribution} style={styles.attribution}>
          <Text variant="caption" color="textMuted" align="center">
            {t('attribution')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function ClaimCard({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation('place');
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  if (place.viewer?.hasPendingClaim) {
    return <Banner icon={faClock} message={t('claim.pending')} />;
  }
  return (
    <Card>
      <Text variant="rowTitle">{t('claim.title')}</Text>
      <Text variant="bodySmall" color="textMuted" style={styles.claimMessage}>
        {t('claim.message')}
      </Text>
      <Button
        label={t('claim.action')}
        icon={faStore}
        variant="secondary"
        onPress={() =>
          requireSignIn(() => navigation.navigate('ClaimBusiness', { placeId: place.id }))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, marginTop: 8, padding: SCREEN_MARGIN },
  claimMessage: { marginBottom: 12 },
  attribution: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
