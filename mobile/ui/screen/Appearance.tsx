import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LanguageContext } from '../../i18n/messages';
import { usePreferences } from '../../state/preferences/usePreferences';
import { ColorSchemeContext } from '../../theme';

/** Provides the language and the colour scheme from the user's preferences. */
export function Appearance({ children }: { children: ReactNode }): ReactNode {
  const { language, theme } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </LanguageContext>
  );
}
