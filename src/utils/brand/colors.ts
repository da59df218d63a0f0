// The screens, the Android widget and the PDF card share these colors.

export const DARK_COLORS = {
  background: '#111113',
  surface: '#1C1C1F',
  surfaceVariant: '#29292D',
  outline: '#3A3A40',
  onSurface: '#F5F2EC',
  onSurfaceVariant: '#A6A4A0',
  primary: '#F5F2EC',
  onPrimary: '#111113',
  paint: '#FF7A8A',
  thinner: '#72D5E8',
  success: '#7EDCA4',
  warning: '#F5C46B',
  warningContainer: '#332A16',
  error: '#FF9482',
  backdrop: '#000000A6',
} as const;

export type ColorRole = keyof typeof DARK_COLORS;
export type Colors = Record<ColorRole, `#${string}`>;

export const LIGHT_COLORS: Colors = {
  background: '#F4F2EE',
  surface: '#FFFFFF',
  surfaceVariant: '#EAE7E1',
  outline: '#D5D1C9',
  onSurface: '#18181B',
  onSurfaceVariant: '#625F5A',
  primary: '#18181B',
  onPrimary: '#FFFFFF',
  paint: '#C42648',
  thinner: '#086B80',
  success: '#17703F',
  warning: '#7A5200',
  warningContainer: '#FCEFCF',
  error: '#B3261E',
  backdrop: '#18181B73',
};
