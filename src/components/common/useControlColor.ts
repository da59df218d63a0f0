import { createContext, use } from 'react';

import { useColors } from './useColors';

export const IsOnSurfaceContext = createContext(false);

/** Returns the background that sets a control apart from the screen, card or sheet behind it. */
export function useControlColor(): string {
  const colors = useColors();
  return use(IsOnSurfaceContext) ? colors.surfaceVariant : colors.surface;
}
