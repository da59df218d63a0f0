import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/components/common/useColors';

import { HIGHLIGHT_COLOR, SHADOW_COLOR, type DrawingProps } from './drawing';
import { Stroke } from './Stroke';

const CUP_PATH = 'M56 30H116L111 56C109 66 101 71 93 72V79H79V72C71 71 63 66 61 56Z';
const PAINT_PATH = 'M58 40H114L111 56C109 66 101 71 93 72V79H79V72C71 71 63 66 61 56Z';
const BODY_PATH =
  'M0 78H26V66H22Q19 63 22 61H35Q38 63 35 66H31V78H122L142 83L152 85L142 87L122 92H0Z';

export function StillCup({ color }: DrawingProps): ReactNode {
  const colors = useColors();

  return (
    <>
      <Path d={CUP_PATH} fill={colors.surfaceVariant} />
      <Path d={PAINT_PATH} fill={color} />
      <Stroke path={CUP_PATH} width={2} color={colors.onSurfaceVariant} />
      <Path d={BODY_PATH} fill={colors.onSurfaceVariant} />
      <Path d="M0 88H122L152 85L142 87L122 92H0Z" fill={SHADOW_COLOR} fillOpacity={0.22} />
      <Stroke path="M0 81.5H120M65 45L67 56" width={1.8} color={HIGHLIGHT_COLOR} opacity={0.45} />
    </>
  );
}

const BUBBLES = [
  { cx: 86, cy: 70, r: 2.2 },
  { cx: 81, cy: 61, r: 3.2 },
  { cx: 94, cy: 56, r: 4.2 },
  { cx: 77, cy: 50, r: 3.6 },
  { cx: 76, cy: 24, r: 7 },
  { cx: 96, cy: 22, r: 9 },
  { cx: 67, cy: 35, r: 7.5 },
  { cx: 105, cy: 35, r: 8 },
  { cx: 86, cy: 35, r: 10.5 },
  { cx: 63, cy: 14, r: 3.6 },
  { cx: 116, cy: 14, r: 4.4 },
  { cx: 83, cy: 8, r: 2.4 },
];

export function CupBubbles({ color }: DrawingProps): ReactNode {
  const highlightPath = BUBBLES.map(
    ({ cx, cy, r }) => `M${cx - r * 0.6} ${cy - r * 0.1}q0 ${-r / 2} ${r / 2} ${-r / 2}`,
  ).join('');

  return (
    <>
      <StillCup color={color} />
      <G
        fill={color}
        fillOpacity={0.8}
        stroke={HIGHLIGHT_COLOR}
        strokeOpacity={0.7}
        strokeWidth={0.9}
      >
        {BUBBLES.map((bubble, index) => (
          <Circle key={index} {...bubble} />
        ))}
      </G>
      <Stroke path={highlightPath} width={1.1} color={HIGHLIGHT_COLOR} opacity={0.85} />
    </>
  );
}
