import type { ReactNode } from 'react';

import type { DrawingProps, Point } from './drawing';
import { Stroke } from './Stroke';

type SpecksProps = DrawingProps & { points: readonly Point[]; diameter: number; opacity?: number };

/** Draws all `points` as one native node. Each is a short segment with round caps. */
export function Specks({ points, diameter, color, opacity }: SpecksProps): ReactNode {
  const path = points.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`).join('');
  return <Stroke path={path} width={diameter} color={color} opacity={opacity} />;
}
