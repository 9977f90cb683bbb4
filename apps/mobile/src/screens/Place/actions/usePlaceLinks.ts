import type { Place, PlaceDetail } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import { useTranslation } from 'react-i18next';
import { OSM_COPYRIGHT_URL } from '../../../geo/attribution';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services';
import { configApi } from '../../../store/endpoints/config';
import { buildPhoneUrl, buildRideUrl, buildRouteUrls, hasRidePlaceholder } from './placeUrls';

/** The actions that pass a place to another app. */
export function usePlaceLinks(place: Place & Pick<PlaceDetail, 'pageUrl'>) {
  const { t } = useTranslation(['place', 'common']);
  const { formatName } = useFormatters();
  const { linking, platform, sharing } = useServices();
  const { showError, showInfo, showSuccess } = useToast();
  const [fetchConfig] = configApi.useLazyGetAppConfigQuery();
  const name = formatName(place);
  // Without an address, the local name is what another app can search for.
  const destination = {
    lat: place.lat,
    lng: place.lng,
    name,
    address: place.address || place.name,
  };

  /** Opens the first of urls that an installed app accepts. */
  function openFirstUrl([url, ...fallbackUrls]: string[], errorMessage: string) {
    if (url === undefined) {
      showError(errorMessage);
    } else {
      linking.openUrl(url).catch(() => openFirstUrl(fallbackUrls, errorMessage));
    }
  }

  async function openRide() {
    const { data: config, error } = await fetchConfig(undefined, true);
    if (!config) {
      showError(error);
      return;
    }
    const { name: provider, urlTemplate } = config.ride;
    if (!hasRidePlaceholder(urlTemplate)) {
      sharing.copyText(destination.address);
      showInfo(t('rideAddressCopied', { provider }));
    }
    openFirstUrl(
      [buildRideUrl(urlTemplate, destination), config.ride[`${platform}StoreUrl`]],
      t('rideFailed', { provider }),
    );
  }

  function copyAddress() {
    sharing.copyText(place.address);
    showSuccess(t('addressCopied'));
  }

  function sharePlace() {
    sharing
      .shareText([name, place.address, place.pageUrl].filter(Boolean).join('\n'))
      .catch(showError);
  }

  return {
    openRide,
    copyAddress,
    sharePlace,
    openRoute: () => openFirstUrl(buildRouteUrls(platform, destination), t('routeFailed')),
    dialPhone: (phone: string) => openFirstUrl([buildPhoneUrl(phone)], t('callFailed')),
    openAttribution: () => openFirstUrl([OSM_COPYRIGHT_URL], t('common:errors.unexpected')),
  };
}
