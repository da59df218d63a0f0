import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_DIMENSIONS_PT, PAGE_MARGIN_PT } from '@/utils/recipes/card/pageLayout';
import { createId } from '@/utils/text/id';

import { loadCardFonts } from './loadCardFonts';
import type { PdfMaker } from './PdfMaker';

export const nativePdfMaker: PdfMaker = {
  loadFonts: () => loadCardFonts((uri) => new File(uri).base64()),

  async createPdf({ html, pageSize, fileName }) {
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_DIMENSIONS_PT[pageSize],
      // iOS takes its margins from here, and Android from the @page rule in `html`.
      margins: {
        top: PAGE_MARGIN_PT,
        right: PAGE_MARGIN_PT,
        bottom: PAGE_MARGIN_PT,
        left: PAGE_MARGIN_PT,
      },
      // Android's web view would otherwise apply the system font scale.
      textZoom: 100,
    });

    // Another app may still be reading an earlier export with the same `fileName`.
    const outputDirectory = new Directory(Paths.cache, 'cards', createId());
    outputDirectory.create({ intermediates: true });
    const outputFile = new File(outputDirectory, fileName);
    await new File(uri).move(outputFile);
    return outputFile.uri;
  },
};
