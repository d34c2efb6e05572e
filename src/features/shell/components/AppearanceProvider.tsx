import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { ThemeProvider } from '@/components/Theme';
import { createI18n } from '@/i18n/createI18n';
import type { Preferences } from '@/store/preferencesSlice';

interface AppearanceProviderProps {
  preferences: Preferences;
  children: ReactNode;
}

/** Applies the theme and the language, each following the device unless the user chose one. */
export function AppearanceProvider({
  preferences,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [systemLocale] = useLocales();
  const systemLanguage = systemLocale.languageCode === 'zh' ? 'zh' : 'en';
  const scheme = preferences.theme === 'system' ? systemScheme : preferences.theme;
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  // Native pickers and menus follow the system appearance, not the app's colors.
  useEffect(() => colorScheme.set(preferences.theme), [preferences.theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
