import { LIGHT_COLORS } from '@/utils/brand/colors';
import type { PageSize } from '@/utils/settings/settings';

import { PAGE_MARGIN_PT } from './pageLayout';

/** One weight of Poppins, as a TrueType file. */
export type CardFont = { weight: number; base64: string };

const { onSurface, onSurfaceVariant, outline, paint, thinner, warning } = LIGHT_COLORS;

const BASE_CSS = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body { font: 10pt/1.5 Poppins, sans-serif; color: ${onSurface}; overflow-wrap: anywhere; }
.label, th { font-size: 9pt; font-weight: 500; color: ${onSurfaceVariant}; }
.detail { color: ${onSurfaceVariant}; }
.paint { color: ${paint}; }
.thinner { color: ${thinner}; }
.warning { color: ${warning}; }`;

const HEADER_CSS = `
header { display: flow-root; margin-bottom: 18pt; }
h1 { margin: 8pt 0 3pt; font-size: 22pt; font-weight: 600; line-height: 1.25; }
.photo { float: right; max-width: 180pt; max-height: 180pt; margin: 0 0 6pt 20pt; border-radius: 10pt; }
.brand { display: flex; align-items: center; gap: 3pt; font-size: 10pt; }
.brand svg { width: 15pt; height: 15pt; margin-left: -3pt; }
.notes { margin-top: 9pt; font-size: 10.5pt; white-space: pre-wrap; unicode-bidi: plaintext; }`;

const TABLE_CSS = `
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { break-inside: avoid; }
th { padding: 0 0 6pt; border-bottom: 1.5pt solid ${onSurface}; text-align: left; }
td { padding: 9pt 0; border-bottom: 0.75pt solid ${outline}; vertical-align: middle; }
.setup { width: 160pt; padding-left: 16pt; }
.drops { width: 88pt; text-align: right; }
.layer { display: flex; align-items: center; gap: 11pt; }
.title { font-size: 12pt; font-weight: 600; line-height: 1.35; }
.numerals { font-size: 19pt; font-weight: 600; line-height: 1.2; }
.swatch { flex: none; width: 24pt; height: 24pt; border: 0.75pt solid ${outline}; border-radius: 50%; }
.empty { display: flex; padding: 3pt; }
.color { display: flex; gap: 5pt; }
.color .swatch { width: 9pt; height: 9pt; margin-top: 3pt; }
.color .paint { font-weight: 500; white-space: nowrap; }
.caption { display: none; }`;

// WebKit ignores break-inside on a table row but honors it on a whole table, so on iOS each row
// is laid out as one. WebKit does not repeat a table header either, so each row has captions.
const IOS_TABLE_CSS = `
@supports (-webkit-touch-callout: none) {
  thead { display: none; }
  table, tbody { display: block; }
  tbody { border-top: 1.5pt solid ${onSurface}; }
  .caption { display: revert; }
  tr { display: table; width: 100%; table-layout: fixed; }
}`;

// expo-print does not wait for fonts. With `swap`, one that is still loading cannot hide the text.
function renderFontFace({ weight, base64 }: CardFont): string {
  return `
@font-face {
  font-family: Poppins;
  font-weight: ${weight};
  font-display: swap;
  src: url(data:font/ttf;base64,${base64});
}`;
}

export function renderStyles(pageSize: PageSize, fonts: readonly CardFont[]): string {
  return [
    `@page { size: ${pageSize}; margin: ${PAGE_MARGIN_PT}pt; }`,
    ...fonts.map(renderFontFace),
    BASE_CSS,
    HEADER_CSS,
    TABLE_CSS,
    IOS_TABLE_CSS,
  ].join('');
}
