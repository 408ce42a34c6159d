import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {useAppSelector} from '@/data/hooks';
import {selectSettings} from '@/data/settings/settingsSlice';
import {resolveLanguage} from '@/i18n/languages';
import {LanguageContext} from '@/i18n/useTranslation';
import {useServices} from '@/services/ServicesContext';
import type {DeviceSetting} from '@/services/types';
import {createTheme, ThemeContext} from '@/theme/theme';

const NO_LANGUAGE_TAGS: readonly string[] = [];

/** Undefined until the first read ends; `defaultValue` when it fails. */
function useDeviceSetting<Value>(
  setting: DeviceSetting<Value>,
  defaultValue: Value,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    setting.getValue().then(setValue, () => setValue(defaultValue));
    return setting.subscribe(setValue);
  }, [setting, defaultValue]);
  return value;
}

/** Provides the language and the theme, and updates them when the device settings change. */
export function AppearanceProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const languageTags = useDeviceSetting(
    services.languageTags,
    NO_LANGUAGE_TAGS,
  );
  const isDeviceHighContrast = useDeviceSetting(services.highContrast, false);
  const contrastMode = useAppSelector(
    state => selectSettings(state).highContrast,
  );

  const language = resolveLanguage(languageTags ?? NO_LANGUAGE_TAGS);
  const isHighContrast =
    contrastMode === 'system'
      ? isDeviceHighContrast === true
      : contrastMode === 'on';
  const theme = useMemo(
    () => createTheme(isHighContrast, language),
    [isHighContrast, language],
  );

  if (languageTags === undefined || isDeviceHighContrast === undefined) {
    return null;
  }
  return (
    <LanguageContext value={language}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </LanguageContext>
  );
}
