import {
  Button,
  Card,
  Divider,
  EmptyState,
  ListRow,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { CONTROL_HEIGHT, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OwnerGate } from '../../components/business/PlaceGate';
import { OfflineBanner } from '../../components/OfflineBanner';
import { StateScreen } from '../../components/StateScreen';
import { useToast } from '../../hooks/useToast';
import type { StackScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { QrCode } from './QrCode';

export function BusinessWebPageScreen({ navigation, route }: StackScreenProps<'BusinessWebPage'>) {
  const { t } = useTranslation(['manage', 'common']);
  const { formatName } = useFormatters();

  return (
    <OwnerGate
      placeId={route.params.placeId}
      title={t('webPage.title')}
      skeleton={
        <Skeleton style={styles.content}>
          <SkeletonBlock height={340} radius={radii.card} />
          <SkeletonBlock height={CONTROL_HEIGHT} radius={radii.control} />
        </Skeleton>
      }
    >
      {place => (
        <StateScreen title={t('webPage.title')}>
          <OfflineBanner />
          {place.pageUrl ? (
            <PageLinks name={formatName(place)} pageUrl={place.pageUrl} />
          ) : (
            <EmptyState
              icon={faGlobe}
              title={t('webPage.unpublishedTitle')}
              message={t('webPage.unpublishedMessage')}
            >
              <Button label={t('common:actions.done')} onPress={navigation.goBack} />
            </EmptyState>
          )}
        </StateScreen>
      )}
    </OwnerGate>
  );
}

function PageLinks({ name, pageUrl }: { name: string; pageUrl: string }) {
  const { t } = useTranslation('manage');
  const { linking, sharing } = useServices();
  const { showError, showSuccess } = useToast();

  function copyLink() {
    sharing.copyText(pageUrl);
    showSuccess(t('webPage.copied'));
  }

  return (
    <>
      <View style={styles.content}>
        <Card style={styles.card}>
          <QrCode url={`${pageUrl}/qr.png`} />
          <Text role="heading" variant="section" align="center">
            {name}
          </Text>
          <Text selectable variant="secondary" color="textMuted" align="center">
            {decodeURI(pageUrl)}
          </Text>
        </Card>
        <Button
          label={t('webPage.share')}
          icon={faShareNodes}
          onPress={() => sharing.shareText(`${name}\n${pageUrl}`).catch(showError)}
        />
      </View>
      <ListRow title={t('webPage.copy')} icon={faCopy} hasChevron={false} onPress={copyLink} />
      <Divider />
      <ListRow
        title={t('webPage.open')}
        subtitle={t('webPage.openHint')}
        icon={faGlobe}
        onPress={() => linking.openUrl(pageUrl).catch(showError)}
      />
      <Divider />
      <ListRow
        title={t('webPage.poster')}
        subtitle={t('webPage.posterHint')}
        icon={faPrint}
        onPress={() => linking.openUrl(`${pageUrl}/qr`).catch(showError)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: SCREEN_MARGIN, paddingBottom: 8 },
  card: { paddingVertical: 20 },
});
