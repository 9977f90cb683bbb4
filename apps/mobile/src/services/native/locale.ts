import { I18nManager } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import Restart from 'react-native-restart';
import type { LocaleService } from '../device';

export const locale: LocaleService = {
  getDeviceLanguage: () => findBestLanguageTag(['en', 'fa'] as const)?.languageTag ?? 'en',

  applyDirection(isRightToLeft) {
    // allowRTL(false) keeps English left-to-right on a device with another right-to-left language.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL !== isRightToLeft) {
      void restartOnce(isRightToLeft ? 'direction:rtl' : 'direction:ltr');
    }
  },
};

/** The reason outlives the restart, so a restart that had no effect is not repeated. */
async function restartOnce(reason: string) {
  if ((await Restart.getReason()) !== reason) {
    Restart.restart(reason);
  }
}
