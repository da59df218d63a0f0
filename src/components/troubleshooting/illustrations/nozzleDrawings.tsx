import type { PropsWithChildren, ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useColors } from '@/components/common/useColors';

import { HIGHLIGHT_COLOR, SHADOW_COLOR, type DrawingProps } from './drawing';
import { MistCone } from './MistCone';
import { Stroke } from './Stroke';

const WALLS_PATH = 'M0 18H34V22H48L106 41V45L46 32H0ZM0 82H34V78H48L106 59V55L46 68H0Z';
const PLUG_PATH = 'M72 37L106 44L110 46L109 49L112 52L108 56L72 63L75 58L70 54L75 50L70 45L75 42Z';

/** A cross-section of a nozzle full of paint. `children` appear inside it. */
function NozzleSection({ color, children }: PropsWithChildren<DrawingProps>): ReactNode {
  const colors = useColors();

  return (
    <>
      <Path d="M0 31H46L106 44V56L46 69H0Z" fill={color} />
      {children}
      <Path d={WALLS_PATH} fill={colors.onSurfaceVariant} />
      <Stroke
        path="M6 19l2 6M13 19l2 6M20 19l2 6M27 19l2 6M6 75l2 6M13 75l2 6M20 75l2 6M27 75l2 6"
        width={1}
        color={SHADOW_COLOR}
        opacity={0.35}
      />
      <Path d="M0 45H24L66 50L24 55H0Z" fill={HIGHLIGHT_COLOR} />
      <Path d="M0 50H66L24 55H0Z" fill={SHADOW_COLOR} fillOpacity={0.2} />
    </>
  );
}

export function Clogging({ color }: DrawingProps): ReactNode {
  const colors = useColors();

  return (
    <>
      <NozzleSection color={color}>
        <Path d={PLUG_PATH} fill={color} />
        <Path d={PLUG_PATH} fill={SHADOW_COLOR} fillOpacity={0.55} />
        <Stroke
          path="M80 44l1 0.5M82 54l1.5 -1M89 48h0.5M95 53h1M101 48.5l1 0.5M106 52h0.1"
          width={3}
          color={color}
          opacity={0.7}
        />
      </NozzleSection>
      <Stroke
        path="M118 41Q130 40 139 36C146 32 141 26 137 30M122 50H150M118 59Q130 60 139 64C146 68 141 74 137 70"
        width={1.4}
        color={colors.onSurfaceVariant}
        opacity={0.7}
      />
    </>
  );
}

export function ClearNozzle({ color }: DrawingProps): ReactNode {
  return (
    <NozzleSection color={color}>
      <MistCone apexX={92} color={color} />
    </NozzleSection>
  );
}
