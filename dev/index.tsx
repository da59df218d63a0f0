import { App } from '@/components/App';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './preview/createPreviewServices';
import { storeSampleData } from './samples/storeSampleData';

/** `?sample` opens a temporary sample journal, and `?sample=1000` adds 1,000 generated recipes. */
async function startPreview(): Promise<void> {
  const sampleParameter = new URLSearchParams(location.search).get('sample');
  const services = await createPreviewServices(sampleParameter === null);
  if (sampleParameter !== null) await storeSampleData(services, Number(sampleParameter));

  // Browser tests and the screenshot script replace service methods to provoke failures.
  Object.assign(globalThis, { previewServices: services });
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
