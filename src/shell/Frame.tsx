import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useInsertionEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DEFAULT_SETTINGS, TEXT_SCALES, type Settings } from '../domain/settings';
import { LanguageContext } from '../strings/strings';
import { DialogProvider } from '../ui/Dialog';
import { TypographyContext } from '../ui/Text';
import { COLUMN_WIDTH, PALETTES, SchemeContext } from '../ui/theme';

/** Language, theme, text size and dialogs around a centred column. It needs no records. */
export function Frame({
  settings = DEFAULT_SETTINGS,
  children,
}: {
  settings?: Settings;
  children: ReactNode;
}): ReactElement {
  const deviceLanguage = useLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en';
  const language = settings.language === 'system' ? deviceLanguage : settings.language;
  const scale = TEXT_SCALES[settings.textSize];
  const typography = useMemo(() => ({ language, scale }), [language, scale]);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { beyond, ground } = PALETTES[scheme];
  const { bottom } = useSafeAreaInsets();
  useInsertionEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return (
    <SchemeContext value={scheme}>
      <LanguageContext value={language}>
        <TypographyContext value={typography}>
          <StatusBar style="light" />
          <DialogProvider>
            <View style={[styles.page, { backgroundColor: beyond }]}>
              <View
                role="main"
                style={[styles.column, { backgroundColor: ground, paddingBottom: bottom }]}
              >
                {children}
              </View>
            </View>
          </DialogProvider>
        </TypographyContext>
      </LanguageContext>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
