import type { PdfMaker } from '@/utils/services/PdfMaker';

/** Returns the card as an HTML page, which the browser can print to PDF. */
export const browserPdfMaker: PdfMaker = {
  createPdf: async ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
