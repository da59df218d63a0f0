import { changeSetup } from '@/utils/mix/editMixInput';
import { createInputUpdate } from '@/utils/mix/mixFormValue';
import { updateLayer } from '@/utils/recipes/editDraft';
import { createDraftFromRecipe } from '@/utils/recipes/recipeDraft';

import { buildRecipe } from '../../support/builders';

test("leaves the draft unchanged when a layer's pressure is set to its current value", () => {
  const draft = createDraftFromRecipe(buildRecipe());
  const update = createInputUpdate((input) => changeSetup(input, { psi: 20 }));

  expect(updateLayer(draft, 'layer-1', update)).toBe(draft);
});
