import createIconSet from '@expo/vector-icons/createIconSet';
import iconFontAsset from '@mdi/font/fonts/materialdesignicons-webfont.ttf';
import { memo, type ReactNode } from 'react';

import type { ColorRole } from '@/utils/brand/colors';

import { ICON_GLYPHS } from './iconGlyphs';
import { useColors } from './useColors';

export type IconName = keyof typeof ICON_GLYPHS;

type IconProps = { name: IconName; size?: number; color?: ColorRole };

const IconSet = createIconSet(ICON_GLYPHS, 'material-community', iconFontAsset);

export const ICON_FONT = IconSet.font;

export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'onSurface',
}: IconProps): ReactNode {
  const colors = useColors();
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
});
