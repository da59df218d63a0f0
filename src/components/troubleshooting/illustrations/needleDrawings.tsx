import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useColors } from '@/components/common/useColors';

import { HIGHLIGHT_COLOR, SHADOW_COLOR, type DrawingProps, type Point } from './drawing';
import { MistCone } from './MistCone';
import { SoftEllipses } from './SoftEllipses';
import { SprayPass } from './sprayDrawings';
import { Stroke } from './Stroke';

/** The front of an airbrush from the side, with the point of its needle at `x`, `y`. */
function AirbrushHead({ x, y }: Point): ReactNode {
  const colors = useColors();

  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M-28 -2.2L0 -0.3V0.3L-28 2.2Z" fill={colors.onSurface} />
      <Path
        d="M-130 -15H-92L-66 -12V-14H-48V-10H-43L-26 -4V4L-43 10H-48V14H-66V12L-92 15H-130Z"
        fill={colors.onSurfaceVariant}
      />
      <Path
        d="M-130 7H-92L-43 4L-26 1.5V4L-43 10H-48V14H-66V12L-92 15H-130Z"
        fill={SHADOW_COLOR}
        fillOpacity={0.22}
      />
      <Stroke
        path="M-66 -12V12M-62.4 -13V13M-58.8 -13V13M-55.2 -13V13M-51.6 -13V13M-48 -10V10"
        width={1}
        color={SHADOW_COLOR}
        opacity={0.35}
      />
      <Stroke
        path="M-130 -9.5H-92L-71 -7.5M-43 -6L-32 -3"
        width={2}
        color={HIGHLIGHT_COLOR}
        opacity={0.5}
      />
    </G>
  );
}

const BROKEN_LINE_SEGMENTS = [
  { cx: 0, cy: 74, rx: 92, ry: 12 },
  { cx: 90, cy: 74, rx: 17, ry: 5.5, opacity: 0.9 },
  { cx: 117, cy: 74, rx: 9, ry: 4, opacity: 0.75 },
  { cx: 134, cy: 74, rx: 4.5, ry: 3, opacity: 0.65 },
  { cx: 146, cy: 74, rx: 2.5, ry: 2, opacity: 0.5 },
];

export function TipDry({ color }: DrawingProps): ReactNode {
  return (
    <>
      <AirbrushHead x={112} y={32} />
      <Path
        d="M93 30L96 27L100 27.5L102 23.5L107 24.5L110 23L113 27L117 28.5L116 32.5L118 35.5L113 37.5L111 41L106 38.5L102 39.5L99 36L95 36Z"
        fill={color}
        stroke={color}
        strokeLinejoin="round"
      />
      <Stroke
        path="M100 33l2 1.5M107 35.5l3 0.5l2 -2M109 28.5l2 1"
        width={1.6}
        color={SHADOW_COLOR}
        opacity={0.28}
      />
      <SoftEllipses color={color} ellipses={BROKEN_LINE_SEGMENTS} />
    </>
  );
}

export function CleanNeedle({ color }: DrawingProps): ReactNode {
  return (
    <>
      <AirbrushHead x={112} y={32} />
      <SprayPass y={74} radius={12} color={color} />
    </>
  );
}

const THICK_THREADS_PATH = [
  'M54 50C72 48 78 30 94 28S112 42 102 42S104 16 124 18S138 30 150 20',
  'M54 50C70 52 80 44 94 50S116 66 124 54S108 42 118 56S142 50 152 56',
  'M54 50C68 54 74 68 88 70S104 60 96 62S104 86 120 80S136 70 146 84',
].join('');
const THIN_THREADS_PATH = [
  'M54 50C76 42 90 40 108 34S134 26 134 38S120 40 130 32S146 42 154 38',
  'M54 50C78 58 92 54 108 66S138 76 136 66S124 72 152 70',
  'M72 44C80 34 78 20 92 16S104 22 112 10M76 62C80 76 86 86 100 88',
  'M94 28Q100 48 88 70M124 18Q116 36 124 54Q114 66 120 80',
  'M108 34Q112 50 108 66M142 25Q134 44 142 53Q134 66 140 78',
].join('');

export function Cobwebbing({ color }: DrawingProps): ReactNode {
  return (
    <>
      <Stroke path={THIN_THREADS_PATH} width={0.6} color={color} opacity={0.75} />
      <Stroke path={THICK_THREADS_PATH} width={1.1} color={color} />
      <AirbrushHead x={58} y={50} />
    </>
  );
}

export function FineMist({ color }: DrawingProps): ReactNode {
  return (
    <>
      <MistCone apexX={50} color={color} />
      <AirbrushHead x={58} y={50} />
    </>
  );
}
