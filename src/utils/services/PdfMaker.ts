import type { PageSize } from '@/utils/settings/settings';

export type PdfRequest = { html: string; pageSize: PageSize; fileName: string };

export type PdfMaker = {
  /** Renders `html` and returns the URI of the file. */
  createPdf(request: PdfRequest): Promise<string>;
};
