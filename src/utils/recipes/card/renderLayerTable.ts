import escapeHtml from 'escape-html';

import { LIGHT_COLORS } from '@/utils/brand/colors';
import { calculateMix, type MixResult } from '@/utils/mix/calculateMix';
import {
  formatAirbrushSetup,
  formatEnvironment,
  formatFlowImprover,
  formatPaintName,
  METER_LEVEL_LABELS,
  THINNER_LABELS,
} from '@/utils/mix/formatMix';
import type { MixInput } from '@/utils/mix/mixInput';
import { formatLayerTitle, needsColorList, STAGE_LABELS } from '@/utils/recipes/formatLayer';
import {
  getColorDrops,
  getMissingDropsWarning,
  type ColorDrops,
} from '@/utils/recipes/getColorDrops';
import type { Layer, LayerColor } from '@/utils/recipes/recipe';
import type { Settings } from '@/utils/settings/settings';
import { formatCount } from '@/utils/text/formatCount';

import { renderLogo } from './renderLogo';
import { renderParagraph } from './renderParagraph';

type Units = Pick<Settings, 'pressureUnit' | 'tempUnit'>;

// A swatch is SVG because a web view may omit CSS backgrounds when it prints.
function renderSwatch(colors: readonly LayerColor[]): string {
  if (colors.length === 0) {
    return `<div class="swatch empty">${renderLogo(LIGHT_COLORS.outline, LIGHT_COLORS.outline)}</div>`;
  }
  const stripes = colors.map(
    ({ swatch }, index) =>
      `<rect x="${index}" width="100%" height="1" fill="${escapeHtml(swatch)}"/>`,
  );
  return `<svg class="swatch" viewBox="0 0 ${colors.length} 1" preserveAspectRatio="none">${stripes.join('')}</svg>`;
}

function renderColorDrops(color: ColorDrops): string {
  return `
<div class="color">
  ${renderSwatch([color])}
  <p><bdi>${escapeHtml(color.name)}</bdi> · <span class="paint">${formatCount(color.dropCount, 'drop')}</span></p>
</div>`;
}

function renderLayerCell(layer: Layer, layerNumber: number, paintDrops: number): string {
  const { stage, colors, input } = layer;
  const title = formatLayerTitle(layer);
  const paintName = formatPaintName(input.paintSnapshot);
  const colorDrops = needsColorList(layer) ? getColorDrops(colors, paintDrops) : [];

  return `
<td>
  <div class="layer">
    ${renderSwatch(colors)}
    <div>
      <p class="label"><span class="caption">Layer </span>${layerNumber} · ${STAGE_LABELS[stage]}</p>
      ${renderParagraph('title', title)}
      ${renderParagraph('detail', paintName !== title && paintName)}
      ${colorDrops.map(renderColorDrops).join('')}
      ${renderParagraph('warning', getMissingDropsWarning(colorDrops))}
    </div>
  </div>
</td>`;
}

function renderSetupCell(input: MixInput, { pressureUnit, tempUnit }: Units): string {
  return `
<td class="setup">
  <p class="label caption">Setup</p>
  ${renderParagraph('detail', formatAirbrushSetup(input, pressureUnit))}
  ${renderParagraph('detail', THINNER_LABELS[input.thinner])}
  ${renderParagraph('detail', input.envOn && formatEnvironment(input, tempUnit))}
  ${renderParagraph('detail', formatFlowImprover(input))}
</td>`;
}

function renderDropsCell({ paintDrops, thinnerDrops, meterLevel }: MixResult): string {
  return `
<td class="drops">
  <p class="label caption">Paint : thinner</p>
  <p class="numerals detail"><span class="paint">${paintDrops}</span> : <span class="thinner">${thinnerDrops}</span></p>
  ${renderParagraph('label', METER_LEVEL_LABELS[meterLevel])}
</td>`;
}

export function renderLayerTable(layers: readonly Layer[], units: Units): string {
  const rows = layers.map((layer, index) => {
    const result = calculateMix(layer.input);
    return `
<tr>
  ${renderLayerCell(layer, index + 1, result.paintDrops)}
  ${renderSetupCell(layer.input, units)}
  ${renderDropsCell(result)}
</tr>`;
  });

  return `
<table>
  <thead>
    <tr><th>Layer</th><th class="setup">Setup</th><th class="drops">Paint : thinner</th></tr>
  </thead>
  <tbody>${rows.join('')}</tbody>
</table>`;
}
