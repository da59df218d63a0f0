import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { DrawingProps } from './drawing';

type StrokeProps = DrawingProps & { path: string; width: number; opacity?: number };

export function Stroke({ path, width, color, opacity = 1 }: StrokeProps): ReactNode {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
