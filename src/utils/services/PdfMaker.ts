import type { CardFont } from '@/utils/recipes/card/renderStyles';
import type { PageSize } from '@/utils/settings/settings';

export type PdfRequest = { html: string; pageSize: PageSize; fileName: string };

export type PdfMaker = {
  /** Reads the bundled fonts, for `html` to embed. */
  loadFonts(): Promise<CardFont[]>;
  /** Renders `html` and returns the URI of the file. May never settle. */
  createPdf(request: PdfRequest): Promise<string>;
};
