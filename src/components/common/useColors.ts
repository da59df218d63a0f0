import type { Colors } from '@/utils/brand/colors';

import { useAppTheme } from './appTheme';

export function useColors(): Colors {
  return useAppTheme().colors;
}
