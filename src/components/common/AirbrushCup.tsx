import { memo, useId, type ReactNode } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import type { DropCounts } from '@/utils/mix/formatMix';

import { ANIMATION_DURATION_MS } from './theme';
import { useColors } from './useColors';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const CUP_PATH = 'M22 3H74L69 39C68 49 61 55 54 56V63H42V56C35 55 28 49 27 39Z';
const BODY_PATH =
  'M14 67L26 63H83V54H80A2 2 0 0 1 80 50H90A2 2 0 0 1 90 54H87V63H91A4 4 0 0 1 95 67V72A4 4 0 0 1 91 76H26L14 72Z';
const CUP_BOTTOM = 63;
const CUP_DEPTH = 58;

/** The level approaches the rim and never reaches it, so that every drop still moves it. */
function getFillDepth(dropCount: number): number {
  return (CUP_DEPTH * dropCount) / (dropCount + 4);
}

type LiquidProps = { depth: number; color: string };

function Liquid({ depth, color }: LiquidProps): ReactNode {
  const top = useDerivedValue(() =>
    withTiming(CUP_BOTTOM - depth, { duration: ANIMATION_DURATION_MS }),
  );
  const animatedProps = useAnimatedProps(() => ({ y: top.value }));

  return <AnimatedRect width={96} height={CUP_BOTTOM} fill={color} animatedProps={animatedProps} />;
}

type AirbrushCupProps = { width: number; drops?: DropCounts };

/** Draws the cup empty if there are no `drops`. */
export const AirbrushCup = memo(function AirbrushCup({
  width,
  drops,
}: AirbrushCupProps): ReactNode {
  const colors = useColors();
  const clipId = useId();
  const { paintDrops, thinnerDrops } = drops ?? { paintDrops: 0, thinnerDrops: 0 };
  const totalDrops = paintDrops + thinnerDrops;
  const totalDepth = getFillDepth(totalDrops);
  const paintDepth = drops ? (totalDepth * paintDrops) / totalDrops : 0;

  return (
    <Svg aria-hidden width={width} height={(width * 78) / 96} viewBox="0 0 96 78">
      <Defs>
        <ClipPath id={clipId}>
          <Path d={CUP_PATH} />
        </ClipPath>
      </Defs>
      <Path d={BODY_PATH} fill={colors.outline} />
      <Path d={CUP_PATH} fill={colors.surfaceVariant} />
      <G clipPath={`url(#${clipId})`}>
        <Liquid depth={totalDepth} color={colors.thinner} />
        <Liquid depth={paintDepth} color={colors.paint} />
      </G>
      <Path d="M30 10L33 37" stroke="#FFFFFF59" strokeWidth={2.5} strokeLinecap="round" />
      <Path
        d={CUP_PATH}
        fill="none"
        stroke={colors.onSurfaceVariant}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      {drops && (
        <G fill={colors.paint}>
          <Circle cx={9.5} cy={69.5} r={1.2} />
          <Circle cx={5.5} cy={66.5} r={1.1} />
          <Circle cx={5.5} cy={72.5} r={1.1} />
          <Circle cx={1.5} cy={63.5} r={1} />
          <Circle cx={1.5} cy={69.5} r={1} />
          <Circle cx={1.5} cy={75.5} r={1} />
        </G>
      )}
    </Svg>
  );
});
