export const colors = {
  background: '#070C18',
  backgroundClear: '#070C1800',
  surface: '#0C1322',
  surfaceRaised: '#111827',
  surfaceInset: '#FFFFFF08',
  border: '#FFFFFF14',
  divider: '#FFFFFF0F',
  inputBorder: '#64748B',
  textPrimary: '#FFFFFF',
  textSecondary: '#94A3B8',
  textMuted: '#8494AB',
  primary: '#10B981',
  onPrimary: '#042F2E',
  warning: '#F59E0B',
  info: '#38BDF8',
  dangerText: '#F87171',
  dangerFill: '#DC2626',
  scrim: '#030712D1',
  paper: '#FFFFFF',
  ink: '#0C1322',
  transparent: '#00000000',
};

/** Derives a 12% tint and a 30% border from the 6-digit hex `color`. */
function createTone(color) {
  return { color, tint: `${color}1F`, border: `${color}4D` };
}

/** Status colours: done or active, waiting, overdue or failed, information, inactive. */
export const tones = {
  success: createTone(colors.primary),
  warning: createTone(colors.warning),
  danger: createTone(colors.dangerText),
  info: createTone(colors.info),
  neutral: createTone(colors.textSecondary),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radius = { badge: 6, chip: 8, iconBox: 12, control: 14, card: 20, tabBar: 32 };

export const sizes = { touchTarget: 44, button: 50, input: 52, tabBar: 64, tabBarMargin: 14 };

export const durations = { fast: 180, normal: 240, slow: 300 };

const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  amount: { fontFamily: extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  statistic: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  cardTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  input: { fontFamily: regular, fontSize: 16 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 17 },
  tabLabel: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** The flat, faintly edged surface of list cards, tiles and square buttons. */
export const surfaceStyle = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radius.control,
};
