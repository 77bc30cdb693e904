// The design tokens. Every colour, size and typeface in the app comes from here.

const CHROME_COLORS = {
  chrome: '#061A13',
  onChrome: '#FFFFFF',
  onChromeMuted: '#9DB5AA',
  mint: '#86F7C8',
  onHero: '#FFFFFF',
  onHeroMuted: '#DDF3E8',
  heroOverlay: 'rgba(255, 255, 255, 0.09)',
  heroTrack: 'rgba(255, 255, 255, 0.24)',
};

const LIGHT_PALETTE = {
  ...CHROME_COLORS,
  background: '#EDF3EF',
  card: '#FFFFFF',
  inset: '#F1F6F3',
  text: '#101B22',
  textMuted: '#52625B',
  border: '#D9E3DD',
  outline: '#7B8D84',
  primary: '#1B6844',
  onPrimary: '#FFFFFF',
  primaryTint: '#DFEFE6',
  neutralTint: '#E7EDE9',
  info: '#1C5A9C',
  infoTint: '#E1EDFA',
  warning: '#855000',
  warningTint: '#FCEFD5',
  danger: '#B3202F',
  dangerTint: '#FCE6E7',
  toast: '#10281F',
  scrim: 'rgba(3, 13, 9, 0.6)',
  shadow: 'rgba(6, 26, 19, 0.08)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...CHROME_COLORS,
  chrome: '#03100B',
  background: '#0B1712',
  card: '#15251E',
  inset: '#1C2F27',
  text: '#EAF4EE',
  textMuted: '#A2B7AC',
  border: '#294036',
  outline: '#6C8579',
  primary: '#6ADCA6',
  onPrimary: '#04231A',
  primaryTint: '#173C2C',
  neutralTint: '#24372E',
  info: '#90C3F7',
  infoTint: '#172F48',
  warning: '#F3C469',
  warningTint: '#3A2D12',
  danger: '#FF9EA2',
  dangerTint: '#431C20',
  toast: '#2B4A3D',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** The foreground and background colour pairs for pills, notices and card edges. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'textMuted', background: 'neutralTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const GRADIENTS = {
  hero: ['#07231A', '#125338', '#1B704B'],
  header: ['#04130E', '#08231A'],
} as const;

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 20, xl: 28, xxl: 40 } as const;
export const RADII = { sm: 8, md: 12, lg: 16, xl: 22, pill: 999 } as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export const MIN_TOUCH_SIZE = 48;

/** Content is centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 720;

/** The limit on system text scaling in bars whose width is fixed. */
export const MAX_BAR_FONT_SCALE = 1.3;
