import {
  createWidgetPayload,
  getRecipeMix,
  parseWidgetPayload,
} from '@/utils/widget/widgetPayload';

import { buildInput, buildLayer, buildRecipe } from '../../support/builders';

function buildStagedRecipe(stages) {
  const layers = stages.map((stage, index) =>
    buildLayer({ stage, input: buildInput({ psi: 10 + index }) }),
  );
  return buildRecipe({ layers });
}

test('formats every displayed value as a string', () => {
  const mix = { recipeName: 'Desert tank', input: buildInput({ thinnerOverride: 7 }) };

  expect(createWidgetPayload(mix, 'bar')).toMatchObject({
    recipeName: 'Desert tank',
    paintName: 'Reaper Master Series',
    paintDrops: '10',
    thinnerDrops: '7',
    setup: '1.38 bar · 0.2 mm',
    accessibilityLabel:
      'Desert tank, Reaper Master Series, 10 paint : 7 thinner, 1.38 bar · 0.2 mm',
  });
});

test('represents a recipe by its first base layer', () => {
  expect(getRecipeMix(buildStagedRecipe(['primer', 'base', 'base']))?.input.psi).toBe(11);
});

test('represents a recipe without a base by its first layer', () => {
  expect(getRecipeMix(buildStagedRecipe(['primer', 'varnish']))?.input.psi).toBe(10);
});

test.each([null, '', '{', '{"paintName":1}'])('reads the stored value %p as no payload', (json) => {
  expect(parseWidgetPayload(json)).toBeUndefined();
});
