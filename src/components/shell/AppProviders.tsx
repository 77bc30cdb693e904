import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { PALETTES } from '../../constants/theme';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { ClubProvider } from './ClubProvider';
import { PAPER_SETTINGS, PAPER_THEMES } from './paperTheme';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: PALETTES.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.background } },
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ColorSchemeContext value={scheme}>
        <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
          <PaperProvider theme={PAPER_THEMES[scheme]} settings={PAPER_SETTINGS}>
            <ClubProvider>
              <ToastHost>
                <SheetHost>{children}</SheetHost>
              </ToastHost>
            </ClubProvider>
          </PaperProvider>
        </ThemeProvider>
      </ColorSchemeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
