import type { Language } from '@dorobar/shared/api';
import type { ThemePreference } from '@dorobar/shared/theme';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LanguagePreference = Language | 'system';

interface PreferencesState {
  theme: ThemePreference;
  language: LanguagePreference;
}

const initialState: PreferencesState = { theme: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    languageSelected(state, action: PayloadAction<LanguagePreference>) {
      state.language = action.payload;
    },
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectLanguagePreference: state => state.language,
    selectLanguage: (state, deviceLanguage: Language) =>
      state.language === 'system' ? deviceLanguage : state.language,
  },
});

export const { themeSelected, languageSelected } = preferencesSlice.actions;
export const { selectThemePreference, selectLanguagePreference, selectLanguage } =
  preferencesSlice.selectors;
