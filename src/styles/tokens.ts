export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  sm: 6,
  button: 10,
  card: 12,
  sheet: 20,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, button: 52, avatar: 56 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

/** PostScript names. Setting `fontWeight` beside them makes Android fall back to the system font. */
export const fonts = {
  regular: 'Cairo-Regular',
  semiBold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
} as const;

/** Cairo clips Arabic descenders at tighter line heights. */
export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 26 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 22 },
  labelBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  captionBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;
