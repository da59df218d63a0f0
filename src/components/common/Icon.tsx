import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';

import type { ColorRole } from '@/utils/brand/colors';

import { useColors } from './useColors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorRole };

export const ICON_FONT = MaterialCommunityIcons.font;

export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'onSurface',
}: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
});
