import { useId, type ReactNode } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import type { DrawingProps } from './drawing';

type EllipseShape = { cx: number; cy: number; rx: number; ry: number; opacity?: number };

type SoftEllipsesProps = DrawingProps & { ellipses: readonly EllipseShape[] };

/** Feathers each edge with a gradient, which needs no offscreen bitmap as a blur filter does. */
export function SoftEllipses({ ellipses, color }: SoftEllipsesProps): ReactNode {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.3} stopColor={color} />
          <Stop offset={0.48} stopColor={color} stopOpacity={0.78} />
          <Stop offset={0.7} stopColor={color} stopOpacity={0.28} />
          <Stop offset={0.86} stopColor={color} stopOpacity={0.07} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {ellipses.map(({ opacity = 1, ...shape }, index) => (
        <Ellipse key={index} {...shape} fill={`url(#${gradientId})`} opacity={opacity} />
      ))}
    </>
  );
}
