import { useState, type ReactNode } from 'react';

import { MixForm } from '@/components/calculator/MixForm';
import type { MixFormProps } from '@/components/calculator/MixFormProps';
import { ResultCard } from '@/components/calculator/ResultCard';
import { changeSetup } from '@/utils/mix/editMixInput';

/** Holds the pressure during a drag, so that a slider step does not re-render the whole editor. */
export function LayerMix({ value, onChange }: MixFormProps): ReactNode {
  const [previewPsi, setPreviewPsi] = useState<number>();
  const displayedValue = {
    ...value,
    input: changeSetup(value.input, { psi: previewPsi ?? value.input.psi }),
  };

  return (
    <>
      <ResultCard value={displayedValue} onChange={onChange} isCompact />
      <MixForm value={displayedValue} onChange={onChange} onPreviewPsi={setPreviewPsi} />
    </>
  );
}
