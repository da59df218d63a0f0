import type { CardFont } from '@/utils/recipes/card/renderStyles';
import type { PdfMaker, PdfRequest } from '@/utils/services/PdfMaker';

export class FakePdfMaker implements PdfMaker {
  readonly requests: PdfRequest[] = [];
  renderDurationMs = 0;
  rejectsRequests = false;

  async loadFonts(): Promise<CardFont[]> {
    return [{ weight: 400, base64: 'Rk9OVA==' }];
  }

  async createPdf(request: PdfRequest): Promise<string> {
    this.requests.push(request);
    await new Promise((resolve) => setTimeout(resolve, this.renderDurationMs));
    if (this.rejectsRequests) throw new Error(`FakePdfMaker rejected "${request.fileName}"`);
    return `file:///cache/${request.fileName}`;
  }
}
