import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { DRAWING_WIDTH, type DrawingProps } from './drawing';

/** Translucent cones of these slopes overlap, so the mist is densest on its axis. */
const CONE_SLOPES = [0.34, 0.3, 0.26, 0.22, 0.18, 0.14, 0.1];

type MistConeProps = DrawingProps & { apexX: number };

export function MistCone({ apexX, color }: MistConeProps): ReactNode {
  const gradientId = useId();
  const length = DRAWING_WIDTH - apexX;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.45} />
          <Stop offset={0.4} stopColor={color} stopOpacity={0.16} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {CONE_SLOPES.map((slope) => (
        <Path
          key={slope}
          d={`M${apexX} 50l${length} ${-slope * length}v${2 * slope * length}Z`}
          fill={`url(#${gradientId})`}
        />
      ))}
    </>
  );
}
