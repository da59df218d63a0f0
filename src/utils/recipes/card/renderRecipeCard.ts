import escapeHtml from 'escape-html';

import { LIGHT_COLORS } from '@/utils/brand/colors';
import type { Recipe } from '@/utils/recipes/recipe';
import type { Settings } from '@/utils/settings/settings';
import { formatCount } from '@/utils/text/formatCount';
import { formatDate } from '@/utils/text/formatDate';

import { renderLayerTable } from './renderLayerTable';
import { renderLogo } from './renderLogo';
import { renderParagraph } from './renderParagraph';
import { renderStyles, type CardFont } from './renderStyles';

/** Files to embed, because the web view of expo-print cannot read the app's own. */
export type CardAssets = { fonts: readonly CardFont[]; photoBase64?: string };

/** A run of blank lines becomes one paragraph break, so that it cannot fill a page. */
function renderNotes(notes: string): string {
  return notes
    .split(/\n\s*\n/)
    .map((paragraph) => renderParagraph('notes', paragraph))
    .join('');
}

/** Returns the printable card as a self-contained HTML document. */
export function renderRecipeCard(
  { name, notes, layers, updatedAt }: Recipe,
  settings: Settings,
  { fonts, photoBase64 }: CardAssets,
): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${escapeHtml(name)}</title>
  <style>${renderStyles(settings.pageSize, fonts)}</style>
</head>
<body>
  <header>
    ${photoBase64 ? `<img class="photo" alt="" src="data:image/jpeg;base64,${photoBase64}">` : ''}
    <p class="label brand">${renderLogo(LIGHT_COLORS.paint, LIGHT_COLORS.thinner)}Skimdrop recipe</p>
    <h1>${escapeHtml(name)}</h1>
    ${renderParagraph('detail', `${formatCount(layers.length, 'layer')} · ${formatDate(updatedAt)} · Amounts in drops`)}
    ${renderNotes(notes)}
  </header>
  ${renderLayerTable(layers, settings)}
</body>
</html>`;
}
