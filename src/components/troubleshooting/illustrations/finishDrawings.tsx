import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { HIGHLIGHT_COLOR, SHADOW_COLOR, type DrawingProps, type Point } from './drawing';
import { createRandomSource } from './scatter';
import { SoftEllipses } from './SoftEllipses';
import { Specks } from './Specks';
import { Stroke } from './Stroke';

const PANEL = { x: 16, y: 14, width: 128, height: 72, rx: 12 };
const DIMPLE_SPACING = 6.4;
const DIMPLE_COLUMN_COUNT = 21;
const DIMPLE_ROW_COUNT = 12;

/** A painted, shaded panel that clips `children` to its outline. */
function Panel({ color, children }: PropsWithChildren<DrawingProps>): ReactNode {
  const clipId = useId();
  const gradientId = useId();

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...PANEL} />
        </ClipPath>
        <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0.3} stopColor={SHADOW_COLOR} stopOpacity={0} />
          <Stop offset={1} stopColor={SHADOW_COLOR} stopOpacity={0.25} />
        </LinearGradient>
      </Defs>
      <Rect {...PANEL} fill={color} />
      <Rect {...PANEL} fill={`url(#${gradientId})`} />
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}

export function GlossFinish({ color }: DrawingProps): ReactNode {
  return (
    <Panel color={color}>
      <Path d="M62 14H82L54 86H34ZM88 14H94L66 86H60Z" fill={HIGHLIGHT_COLOR} fillOpacity={0.5} />
    </Panel>
  );
}

/** Returns a staggered grid with a random offset on each point. */
function scatterDimples(): Point[] {
  const getRandom = createRandomSource(7);
  return Array.from({ length: DIMPLE_COLUMN_COUNT * DIMPLE_ROW_COUNT }, (_, index) => {
    const row = Math.floor(index / DIMPLE_COLUMN_COUNT);
    const column = (index % DIMPLE_COLUMN_COUNT) - (row % 2) / 2;
    return {
      x: PANEL.x + DIMPLE_SPACING * (column + 0.6 * getRandom()),
      y: PANEL.y + DIMPLE_SPACING * (row + 0.6 * getRandom()),
    };
  });
}

function buildRimPath(dimples: readonly Point[]): string {
  return dimples
    .map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}m-1 2.3q3 0.4 3.3 -2.6`)
    .join('');
}

/** Tests against the reflection that `GlossFinish` draws. */
function isInReflection({ x, y }: Point): boolean {
  return Math.abs(x + 0.39 * y - 82) < 15;
}

export function OrangePeel({ color }: DrawingProps): ReactNode {
  const dimples = scatterDimples();

  return (
    <Panel color={color}>
      <SoftEllipses
        color={HIGHLIGHT_COLOR}
        ellipses={[{ cx: 64, cy: 44, rx: 42, ry: 64, opacity: 0.16 }]}
      />
      <Specks points={dimples} diameter={4.8} color={SHADOW_COLOR} opacity={0.09} />
      <Specks points={dimples} diameter={2.8} color={SHADOW_COLOR} opacity={0.13} />
      <Stroke path={buildRimPath(dimples)} width={1} color={HIGHLIGHT_COLOR} opacity={0.22} />
      <Stroke
        path={buildRimPath(dimples.filter(isInReflection))}
        width={1.4}
        color={HIGHLIGHT_COLOR}
        opacity={0.55}
      />
    </Panel>
  );
}

const HAZE_PATCHES = [
  { cx: 84, cy: 52, rx: 78, ry: 42, opacity: 0.3 },
  { cx: 54, cy: 42, rx: 34, ry: 22, opacity: 0.55 },
  { cx: 76, cy: 33, rx: 24, ry: 15, opacity: 0.35 },
  { cx: 108, cy: 62, rx: 38, ry: 22, opacity: 0.6 },
  { cx: 122, cy: 42, rx: 20, ry: 18, opacity: 0.35 },
  { cx: 44, cy: 70, rx: 24, ry: 12, opacity: 0.35 },
];

export function CloudyFinish({ color }: DrawingProps): ReactNode {
  return (
    <Panel color={color}>
      <SoftEllipses color={HIGHLIGHT_COLOR} ellipses={HAZE_PATCHES} />
    </Panel>
  );
}
