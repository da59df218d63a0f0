import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/components/common/storeHooks';
import { useServices } from '@/components/common/useServices';
import type { Recipe } from '@/utils/recipes/recipe';
import { createRecipePdf } from '@/utils/store/pdfThunks';

type ExportStatus = 'idle' | 'creating' | 'sharing' | 'failed';
type PdfExport = { status: ExportStatus; exportPdf: () => Promise<void> };

/** Runs one export at a time. Leaving the screen cancels it. */
export function usePdfExport(recipe: Recipe): PdfExport {
  const dispatch = useAppDispatch();
  const { fileSharer } = useServices();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const activeExportId = useRef<symbol>(undefined);

  const endExport = useCallback((finalStatus: ExportStatus) => {
    activeExportId.current = undefined;
    setStatus(finalStatus);
  }, []);

  useFocusEffect(useCallback(() => () => endExport('idle'), [endExport]));

  async function exportPdf(): Promise<void> {
    if (activeExportId.current) return;
    const exportId = Symbol();
    activeExportId.current = exportId;
    const isActive = (): boolean => activeExportId.current === exportId;

    setStatus('creating');
    try {
      const uri = await dispatch(createRecipePdf(recipe));
      // From the background, Android would block the share sheet or open it over another app.
      if (isActive() && AppState.currentState !== 'background') {
        setStatus('sharing');
        await fileSharer.shareFile(uri, 'pdf');
      }
      if (isActive()) endExport('idle');
    } catch {
      if (isActive()) endExport('failed');
    }
  }

  return { status, exportPdf };
}
