import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  type PaperProvider,
} from 'react-native-paper';

import { FONTS, PALETTES, type Palette } from '../../constants/theme';
import type { IconName } from '../kit';

/** The Material icon names that the date picker does not let a caller replace. */
const ICON_ALIASES: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
};

export const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons
      aria-hidden
      name={ICON_ALIASES[name] ?? (name as IconName)}
      size={size}
      color={color}
    />
  ),
};

function createPaperTheme(base: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...base,
    // Each Inter weight is a separate family, so a numeric weight would select the system font.
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryTint,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.primaryTint,
      onSecondaryContainer: palette.primary,
      background: palette.card,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.neutralTint,
      onSurfaceVariant: palette.textMuted,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.danger,
      inverseSurface: palette.toast,
      inverseOnSurface: palette.onChrome,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: palette.card,
        level2: palette.card,
        level3: palette.card,
        level4: palette.card,
        level5: palette.card,
      },
    },
  };
}

export const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, PALETTES.light),
  dark: createPaperTheme(MD3DarkTheme, PALETTES.dark),
};
