import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

const BRAND_COLORS = {
  accent: '#FFC107',
  onAccent: '#1E293B',
  brandDeep: '#004D40',
  onBrand: '#FFFFFF',
  successOnBrand: '#7FE5A0',
  brandInset: 'rgba(0, 0, 0, 0.16)',
  brandOverlay: 'rgba(255, 255, 255, 0.18)',
  record: '#C62828',
  scrim: 'rgba(15, 23, 42, 0.5)',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  brand: '#00796B',
  primary: '#00796B',
  onPrimary: '#FFFFFF',
  primaryTint: '#E0F2F1',
  background: '#F5F7F8',
  card: '#FFFFFF',
  divider: '#E6EBEF',
  border: '#C3CCD6',
  text: '#1E293B',
  secondaryText: '#5B6878',
  success: '#1E7E34',
  danger: '#C62828',
  warning: '#B26A00',
  marks: { correct: '#1E7E34', wrong: '#C62828', timing: '#B26A00', missed: '#5B6878' },
  tones: {
    teal: { fill: '#E0F2F1', text: '#00574B' },
    green: { fill: '#D4EDDA', text: '#155724' },
    amber: { fill: '#FFF3CD', text: '#7A5A00' },
    blue: { fill: '#DCEBFF', text: '#004085' },
    red: { fill: '#FBE0E2', text: '#8E1B25' },
    gray: { fill: '#E6EBEF', text: '#475569' },
  },
};

export const DARK_COLORS = {
  ...BRAND_COLORS,
  brand: '#00594F',
  primary: '#4DD0C0',
  onPrimary: '#00302A',
  primaryTint: '#17393A',
  background: '#10171C',
  card: '#1B252C',
  divider: '#2D3A43',
  border: '#51616D',
  text: '#EAF0F4',
  secondaryText: '#A5B2BF',
  success: '#6BD487',
  danger: '#FF8A85',
  warning: '#FFB84D',
  marks: { correct: '#6BD487', wrong: '#FF8A85', timing: '#FFB84D', missed: '#A5B2BF' },
  tones: {
    teal: { fill: '#17393A', text: '#8FE6DB' },
    green: { fill: '#193A25', text: '#9FE3B0' },
    amber: { fill: '#3F3410', text: '#FFDD80' },
    blue: { fill: '#18314F', text: '#A9CDFF' },
    red: { fill: '#472025', text: '#FFB3B8' },
    gray: { fill: '#2D3A43', text: '#C9D3DC' },
  },
};

export const FONT_SIZES = { caption: 12, small: 14, body: 16, heading: 18, title: 24, display: 32 };
export const CARD_RADIUS = 12;
export const CARD_SHADOW = '0 1px 4px rgba(15, 23, 42, 0.1)';
export const MIN_TARGET_SIZE = 44;
export const PRESSED_STYLE = { opacity: 0.6 };

/** Centers a screen's content in a column of readable width on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' };

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const SCREEN_CONTENT = { ...CONTENT_COLUMN, flexGrow: 1, padding: 16, gap: 12 };

function createTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      primaryContainer: colors.primaryTint,
      surface: colors.card,
      surfaceVariant: colors.divider,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: { ...baseTheme.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
