import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { FlowImproverControl } from '@/components/guide/FlowImproverControl';
import type { LayerUpdate } from '@/utils/recipes/editDraft';
import { STAGE_LABELS } from '@/utils/recipes/formatLayer';
import { STAGES } from '@/utils/recipes/recipe';
import type { DraftLayer } from '@/utils/recipes/recipeDraft';
import { getLabelError } from '@/utils/recipes/validateDraft';

import { ColorSection } from './ColorSection';
import { LayerMix } from './LayerMix';

const STAGE_OPTIONS = STAGES.map((stage) => ({
  value: stage,
  label: STAGE_LABELS[stage],
  widthFactor: STAGE_LABELS[stage].length + 4,
}));

type LayerFieldsProps = { layer: DraftLayer; onChange: (update: LayerUpdate) => void };

export function LayerFields({ layer, onChange }: LayerFieldsProps): ReactNode {
  return (
    <>
      <SegmentedControl
        label="Stage"
        options={STAGE_OPTIONS}
        value={layer.stage}
        minSegmentWidth={64}
        onChange={(stage) => onChange(() => ({ stage }))}
      />
      <TextField
        label="Label (optional)"
        value={layer.label}
        error={getLabelError(layer.label)}
        onChangeText={(label) => onChange(() => ({ label }))}
      />
      <ColorSection layer={layer} onChange={(colors) => onChange(() => ({ colors }))} />
      <LayerMix value={layer} onChange={onChange} />
      <FlowImproverControl value={layer} onChange={onChange} />
    </>
  );
}
