import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  languageSelected,
  selectLanguagePreference,
  selectThemePreference,
  themeSelected,
} from '../../store/slices/preferences';
import { SegmentedControl } from './SegmentedControl';
import { SettingsSection } from './SettingsSection';

const themes = [
  { value: 'system', icon: faCircleHalfStroke },
  { value: 'light', icon: faSun },
  { value: 'dark', icon: faMoon },
] as const;

const languages = ['system', 'en', 'fa'] as const;

/** The settings of this device, which visitors have too. */
export function PreferenceSections() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(selectThemePreference);
  const selectedLanguage = useAppSelector(selectLanguagePreference);
  return (
    <>
      <SettingsSection title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={themes.map(theme => ({ ...theme, label: t(`settings.themes.${theme.value}`) }))}
          selectedValue={selectedTheme}
          onSelect={theme => dispatch(themeSelected(theme))}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.language')} note={t('settings.restartNote')}>
        <SegmentedControl
          label={t('settings.language')}
          options={languages.map(value => ({ value, label: t(`settings.languages.${value}`) }))}
          selectedValue={selectedLanguage}
          onSelect={language => dispatch(languageSelected(language))}
        />
      </SettingsSection>
    </>
  );
}
