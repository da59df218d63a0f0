import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { HIGHLIGHT_COLOR, type DrawingProps, type Point } from './drawing';
import { createRandomSource } from './scatter';
import { SoftEllipses } from './SoftEllipses';
import { Specks } from './Specks';
import { Stroke } from './Stroke';

const LEG_LENGTHS = [44, 28, 41, 31, 40, 26, 39, 46, 30, 43, 27, 42, 33, 40, 27, 45, 32];
const LEG_ANGLE = (2 * Math.PI) / LEG_LENGTHS.length;
const HORIZONTAL_SCALE = 1.25;

function convertFromPolar(angle: number, radius: number): Point {
  return { x: 80 + HORIZONTAL_SCALE * radius * Math.cos(angle), y: 50 + radius * Math.sin(angle) };
}

/** Returns the outline of a puddle with tapered, bent legs, and the tip of each leg. */
function buildPuddle(): { path: string; tips: Point[] } {
  const getRandom = createRandomSource(4);
  const legs = LEG_LENGTHS.map((length, index) => {
    const bend = (getRandom() - 0.5) * 0.3;
    const angle = index * LEG_ANGLE;
    function formatPoint(angleOffset: number, radius: number): string {
      const { x, y } = convertFromPolar(angle + angleOffset, radius);
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    }
    const outline = [
      `${index === 0 ? 'M' : 'L'}${formatPoint(-LEG_ANGLE / 2, 13)}`,
      `C${formatPoint(-0.02, 14)} ${formatPoint(-bend - 0.03, length * 0.7)} ${formatPoint(bend - 0.012, length)}`,
      `L${formatPoint(bend + 0.012, length)}`,
      `C${formatPoint(-bend + 0.03, length * 0.7)} ${formatPoint(0.02, 14)} ${formatPoint(LEG_ANGLE / 2, 13)}`,
    ];
    return { outline, tip: convertFromPolar(angle + bend, length) };
  });
  return {
    path: legs.flatMap(({ outline }) => outline).join(''),
    tips: legs.map(({ tip }) => tip),
  };
}

export function Spiderwebbing({ color }: DrawingProps): ReactNode {
  const { path, tips } = buildPuddle();

  return (
    <>
      <SoftEllipses color={color} ellipses={[{ cx: 80, cy: 50, rx: 42, ry: 34, opacity: 0.25 }]} />
      <Path d={path} fill={color} />
      <Specks points={tips} diameter={3.6} color={color} />
      <Stroke path="M70 48Q72 42 79 41.5" width={1.8} color={HIGHLIGHT_COLOR} opacity={0.65} />
    </>
  );
}

export function SoftDot({ color }: DrawingProps): ReactNode {
  return <SoftEllipses color={color} ellipses={[{ cx: 80, cy: 50, rx: 36, ry: 36 }]} />;
}
