import { useServices } from '../services';
import { configApi } from '../store/endpoints/config';
import { useToast } from './useToast';

type PolicyUrlKey = 'rulesUrl' | 'privacyUrl' | 'accountDeletionUrl';

/** Returns a function that opens one of the server's policy pages in the browser. */
export function useOpenPolicyPage(): (urlKey: PolicyUrlKey) => void {
  const { linking } = useServices();
  const { showError } = useToast();
  const [getAppConfig] = configApi.useLazyGetAppConfigQuery();
  return urlKey =>
    void getAppConfig(undefined, true)
      .unwrap()
      .then(config => linking.openUrl(config[urlKey]))
      .catch(showError);
}
