import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/utils/brand/colors';

export const ColorSchemeContext = createContext<'dark' | 'light'>('dark');

export function useColors(): Colors {
  return use(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
