import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PAINT_PATH, LOGO_THINNER_PATH } from '@/utils/brand/logoPaths';

import { useColors } from './useColors';

type LogoProps = { size: number };

export function Logo({ size }: LogoProps): ReactNode {
  const colors = useColors();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={LOGO_THINNER_PATH} fill={colors.thinner} />
      <Path d={LOGO_PAINT_PATH} fill={colors.paint} />
    </Svg>
  );
}
