import { PAGE_DIMENSIONS_PT, PAGE_MARGIN_PT } from '@/utils/recipes/card/pageLayout';
import { loadCardFonts } from '@/utils/services/loadCardFonts';
import type { PdfMaker } from '@/utils/services/PdfMaker';
import type { PageSize } from '@/utils/settings/settings';

async function fetchBase64(uri: string): Promise<string> {
  const response = await fetch(uri);
  return (await response.bytes()).toBase64();
}

function renderPaperStyle(pageSize: PageSize): string {
  const { width, height } = PAGE_DIMENSIONS_PT[pageSize];
  return `<style media="screen">
    html { padding: 24px; background: #6B6B70; }
    body {
      width: ${width}pt;
      min-height: ${height}pt;
      margin: auto;
      padding: ${PAGE_MARGIN_PT}pt;
      background: white;
      box-shadow: 0 4px 24px #0006;
    }
  </style>`;
}

/** Returns the card as HTML on a sheet of paper. The browser's Print command paginates it. */
export const browserPdfMaker: PdfMaker = {
  loadFonts: () => loadCardFonts(fetchBase64),

  async createPdf({ html, pageSize }) {
    const previewHtml = html.replace('</head>', `${renderPaperStyle(pageSize)}</head>`);
    return URL.createObjectURL(new Blob([previewHtml], { type: 'text/html' }));
  },
};
