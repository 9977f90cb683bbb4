import { REMEMBER_PERSISTED } from 'redux-remember';
import { api, tagTypes } from './api';
import { languageSelected, selectLanguage } from './slices/preferences';
import { sessionRestored } from './slices/session';
import type { RootState, StartListening, StoreDependencies } from './types';

function getLanguage(state: RootState, { services }: StoreDependencies) {
  return selectLanguage(state, services.locale.getDeviceLanguage());
}

/** Keeps i18next and the layout direction in step with the language preference. */
export function listenForLanguageChanges(startListening: StartListening) {
  startListening({
    actionCreator: sessionRestored,
    effect: (_action, { getState, extra }) => {
      const language = getLanguage(getState(), extra);
      void extra.i18n.changeLanguage(language);
      extra.services.locale.applyDirection(language === 'fa');
    },
  });

  startListening({
    actionCreator: languageSelected,
    effect: async (_action, { cancelActiveListeners, condition, dispatch, getState, extra }) => {
      cancelActiveListeners();
      const language = getLanguage(getState(), extra);
      void extra.i18n.changeLanguage(language);
      dispatch(api.util.invalidateTags([...tagTypes]));
      // A change of direction restarts the app, so the preference must be stored first.
      await condition(
        action =>
          action.type === REMEMBER_PERSISTED &&
          getLanguage(action.payload as RootState, extra) === language,
      );
      extra.services.locale.applyDirection(language === 'fa');
    },
  });
}
