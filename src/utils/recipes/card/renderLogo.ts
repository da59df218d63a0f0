import { LOGO_PAINT_PATH, LOGO_THINNER_PATH } from '@/utils/brand/logoPaths';

export function renderLogo(paintColor: string, thinnerColor: string): string {
  return `
<svg viewBox="0 0 24 24">
  <path d="${LOGO_THINNER_PATH}" fill="${thinnerColor}"/>
  <path d="${LOGO_PAINT_PATH}" fill="${paintColor}"/>
</svg>`;
}
