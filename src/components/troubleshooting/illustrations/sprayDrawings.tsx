import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  DRAWING_WIDTH,
  HIGHLIGHT_COLOR,
  SHADOW_COLOR,
  type DrawingProps,
  type Point,
} from './drawing';
import { sampleBellCurve, scatterPoints } from './scatter';
import { SoftEllipses } from './SoftEllipses';
import { Specks } from './Specks';
import { Stroke } from './Stroke';

type SprayPassProps = DrawingProps & { y?: number; radius: number; opacity?: number };

/** The ellipse is so much wider than the drawing that its visible edges are parallel. */
export function SprayPass({ y = 50, radius, color, opacity }: SprayPassProps): ReactNode {
  return (
    <SoftEllipses color={color} ellipses={[{ cx: 80, cy: y, rx: 600, ry: radius, opacity }]} />
  );
}

function scatterAlongPass(pointCount: number, spread: number): Point[] {
  return scatterPoints(pointCount, (getRandom) => ({
    x: DRAWING_WIDTH * getRandom(),
    y: 50 + spread * sampleBellCurve(getRandom),
  }));
}

export function EvenLine({ color }: DrawingProps): ReactNode {
  return <SprayPass radius={14} color={color} />;
}

export function EvenCoat({ color }: DrawingProps): ReactNode {
  return <SprayPass radius={38} color={color} />;
}

export function Spatter({ color }: DrawingProps): ReactNode {
  return (
    <>
      <SprayPass radius={11} color={color} opacity={0.6} />
      <Specks points={scatterAlongPass(150, 48)} diameter={1.1} color={color} />
      <Specks points={scatterAlongPass(52, 56)} diameter={2.4} color={color} />
      <Specks points={scatterAlongPass(19, 60)} diameter={4.4} color={color} />
      <Specks
        points={[
          { x: 27, y: 30 },
          { x: 62, y: 71 },
          { x: 88, y: 38 },
          { x: 121, y: 66 },
          { x: 136, y: 24 },
        ]}
        diameter={8}
        color={color}
      />
    </>
  );
}

export function GrainyFinish({ color }: DrawingProps): ReactNode {
  return (
    <>
      <SprayPass radius={38} color={color} opacity={0.3} />
      <Specks points={scatterAlongPass(1300, 42)} diameter={1} color={color} />
      <Specks points={scatterAlongPass(420, 32)} diameter={1.7} color={color} />
      <Specks
        points={scatterAlongPass(160, 28)}
        diameter={0.9}
        color={HIGHLIGHT_COLOR}
        opacity={0.7}
      />
    </>
  );
}

const RUNS_PATH = [
  'M0 4H160V42C152 42 150 46 144 45Q138 44 138 52V58C141 67 129 67 132 58V52Q132 44 124 46',
  'C116 48 113 46 113 56V71C118 84 101 84 106 71V57C106 47 100 49 94 52C86 56 78 53 73 49',
  'C67 45 63 48 63 58V80C69 95 49 95 55 80V57C55 45 48 46 42 47Q32 46 32 54V62',
  'C36 73 22 73 26 62V53C26 43 18 46 12 45Q6 42 0 43Z',
].join('');

export function Runs({ color }: DrawingProps): ReactNode {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0} stopColor={color} stopOpacity={0} />
          <Stop offset={0.08} stopColor={color} stopOpacity={0.15} />
          <Stop offset={0.2} stopColor={color} stopOpacity={0.8} />
          <Stop offset={0.3} stopColor={color} />
        </LinearGradient>
      </Defs>
      <Path d={RUNS_PATH} fill={`url(#${gradientId})`} />
      <Stroke
        path="M0 32C14 30 18 39 30 38S44 32 54 38S70 35 84 42S100 36 110 39S122 32 134 36S150 31 160 31"
        width={2}
        color={SHADOW_COLOR}
        opacity={0.16}
      />
      <Stroke
        path="M57.5 58V76M56.3 84Q56 87 58 88M108.3 57V68M107.2 75Q107 77 108.5 78M27.3 65V66.5M133.3 60.5V61.5M79 49Q85 52 92 49.5"
        width={1.3}
        color={HIGHLIGHT_COLOR}
        opacity={0.6}
      />
    </>
  );
}
