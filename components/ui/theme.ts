/** Design tokens: colour, space, corners and type. */

export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  /** A quiet fill on a card: inputs, keys, chips. */
  inset: string;
  border: string;
  /** For icons, borders and marks. Text takes `accentText`, and a ground under `onFill` takes `accentFill`. */
  accent: string;
  accentText: string;
  accentFill: string;
  accentTint: string;
  strong: string;
  normal: string;
  muted: string;
  onFill: string;
  good: string;
  goodText: string;
  warning: string;
  warningText: string;
  danger: string;
  dangerText: string;
  dangerFill: string;
  scrim: string;
}

export const LIGHT: Palette = {
  isDark: false,
  page: '#F2F2F7',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  accent: '#3B82F6',
  accentText: '#1D58DC',
  accentFill: '#2563EB',
  accentTint: '#DBEAFE',
  strong: '#0F172A',
  normal: '#475569',
  muted: '#586880',
  onFill: '#FFFFFF',
  good: '#10B981',
  goodText: '#047353',
  warning: '#F59E0B',
  warningText: '#A14A08',
  danger: '#EF4444',
  dangerText: '#C01F1F',
  dangerFill: '#DC2626',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

export const DARK: Palette = {
  isDark: true,
  page: '#111113',
  card: '#1C1C1F',
  inset: '#29292D',
  border: '#38383A',
  accent: '#0A84FF',
  accentText: '#409CFF',
  accentFill: '#0A6CDB',
  accentTint: '#1A283A',
  strong: '#FFFFFF',
  normal: '#EBEBF5',
  muted: '#98989F',
  onFill: '#FFFFFF',
  good: '#30D158',
  goodText: '#30D158',
  warning: '#FF9F0A',
  warningText: '#FF9F0A',
  danger: '#FF453A',
  dangerText: '#FF6961',
  dangerFill: '#D70015',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;

export const RADIUS = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32, pill: 999 } as const;

/** The least width and height of anything tappable. */
export const TOUCH = 44;

export const FLOATING_SHADOW = { boxShadow: '0px 4px 16px rgba(0, 0, 0, 0.12)' } as const;

/** One family per weight: set `fontFamily` and leave `fontWeight` alone. */
export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const TYPE = {
  display: { fontFamily: FONT.heavy, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  heading: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  subtitle: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
  tiny: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 14 },
  micro: { fontFamily: FONT.medium, fontSize: 10, lineHeight: 14, letterSpacing: -0.2 },
} as const;
