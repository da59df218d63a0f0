import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfMaker } from './PdfMaker';

const PAGE_POINTS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };

export const nativePdfMaker: PdfMaker = {
  async createPdf({ html, pageSize, fileName }) {
    const { uri } = await printToFileAsync({ html, ...PAGE_POINTS[pageSize] });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
