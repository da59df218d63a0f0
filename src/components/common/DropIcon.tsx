import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/utils/brand/colors';

import { useColors } from './useColors';

const DROP_PATH = 'M7 0C4.2 3.6 0 8.6 0 13A7 7 0 0 0 14 13C14 8.6 9.8 3.6 7 0Z';

type DropIconProps = { height: number; color: ColorRole };

export function DropIcon({ height, color }: DropIconProps): ReactNode {
  const colors = useColors();

  return (
    <Svg aria-hidden width={height * 0.7} height={height} viewBox="0 0 14 20">
      <Path d={DROP_PATH} fill={colors[color]} />
    </Svg>
  );
}
