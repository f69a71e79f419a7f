import { useColorScheme } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FFFFFF',
  textPrimary: '#000000',
  textSecondary: '#666666',
  /** Too faint for text that must be read. */
  inactive: '#A6A6A6',
  border: '#E6E6E6',
  divider: '#D4D4D4',
  surface: '#F4F4F4',
  error: '#C8102E',
  /** Secondary text on a `textPrimary` fill. */
  inverseSecondary: '#A6A6A6',
  backdrop: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#000000',
  textPrimary: '#FFFFFF',
  textSecondary: '#999999',
  inactive: '#595959',
  border: '#1F1F1F',
  divider: '#2A2A2A',
  surface: '#111111',
  error: '#FF6B6B',
  inverseSecondary: '#595959',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}
