import type { PdfMaker, PdfRequest } from '@/utils/services/PdfMaker';

export class FakePdfMaker implements PdfMaker {
  readonly requests: PdfRequest[] = [];

  async createPdf(request: PdfRequest): Promise<string> {
    this.requests.push(request);
    return `file:///cache/${request.fileName}`;
  }
}
