export const lightColors = {
  primary: '#1C6CA9',
  onPrimary: '#FFFFFF',
  primaryContainer: '#ACD3F1',
  onPrimaryContainer: '#0F4A73',
  primaryTint: '#E8F4FD',
  shiftCard: '#1C6CA9',
  onShiftCard: '#FFFFFF',
  background: '#F6F8FA',
  surface: '#FFFFFF',
  border: '#DFE4EA',
  text: '#111B24',
  textMuted: '#56626E',
  neutralTint: '#EDF0F3',
  success: '#1B7A3D',
  successTint: '#E3F6E9',
  warning: '#8F5200',
  warningTint: '#FFF2D6',
  danger: '#C0271D',
  dangerTint: '#FDE8E6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#7DBBEB',
  onPrimary: '#06263D',
  primaryContainer: '#1D4566',
  onPrimaryContainer: '#CFE6F8',
  primaryTint: '#15304A',
  shiftCard: '#164E7B',
  onShiftCard: '#FFFFFF',
  background: '#0D141B',
  surface: '#17212B',
  border: '#2A3744',
  text: '#EEF3F7',
  textMuted: '#A3B0BD',
  neutralTint: '#232F3B',
  success: '#6FD393',
  successTint: '#14321F',
  warning: '#F3BE62',
  warningTint: '#3A2B0D',
  danger: '#FF9188',
  dangerTint: '#431A17',
};

/** Colours that are the same in both schemes: the camera, photos, signatures and shadows. */
export const fixedColors = {
  black: '#000000',
  white: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(6, 38, 61, 0.28)',
  transparent: 'transparent',
};

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textMuted', background: 'neutralTint' },
};
