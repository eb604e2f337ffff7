const schemeIndependentColors = {
  /** Decoration only: no text reaches a contrast of 4.5 on it. */
  accent: '#23A2A4',
  onHeader: '#FFFFFF',
  scrim: 'rgba(4, 18, 18, 0.6)',
  callBackground: '#0B1516',
  callSurface: '#2C4748',
  callControl: '#303636',
  onCall: '#FFFFFF',
  hangUp: '#D92D20',
};

export const lightColors = {
  ...schemeIndependentColors,
  primary: '#0A7476',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4F1EF',
  headerBackground: '#0A7476',
  background: '#EEF6F5',
  surface: '#FFFFFF',
  text: '#14302F',
  textMuted: '#526867',
  divider: '#DCE8E6',
  inputBorder: '#7B908F',
  shadow: 'rgba(20, 48, 47, 0.08)',
  success: '#0B6B4A',
  successTint: '#E3F6EA',
  warning: '#8F4B00',
  warningTint: '#FEF1E0',
  danger: '#B3261E',
  dangerTint: '#FDE8E8',
  info: '#1D5AA6',
  infoTint: '#E6EFFB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...schemeIndependentColors,
  primary: '#5FD0CF',
  onPrimary: '#062A2B',
  primaryTint: '#1B3A3B',
  headerBackground: '#12403F',
  background: '#0E1B1C',
  surface: '#172829',
  text: '#E8F2F1',
  textMuted: '#9DB4B3',
  divider: '#263A3A',
  inputBorder: '#6F8887',
  shadow: 'rgba(0, 0, 0, 0.2)',
  success: '#7BDCAE',
  successTint: '#12352A',
  warning: '#F5BE77',
  warningTint: '#3B2A10',
  danger: '#FF9C94',
  dangerTint: '#42201E',
  info: '#9CC3F7',
  infoTint: '#182E4A',
};

export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const toneColors: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'textMuted', background: 'divider' },
};
