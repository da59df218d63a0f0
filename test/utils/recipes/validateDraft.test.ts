import { createDraftFromRecipe, createDraftLayer } from '@/utils/recipes/recipeDraft';
import { getDraftErrors, getRecipeContent } from '@/utils/recipes/validateDraft';

import { buildInput, buildRecipe } from '../../support/builders';

const validDraft = createDraftFromRecipe(buildRecipe());
const layer = createDraftLayer('layer-2', 'base', buildInput({ envOn: true }));

test.each([
  ['Give the recipe a name.', { name: '  ' }],
  ['Use at most 60 characters.', { name: 'x'.repeat(61) }],
  ['Use at most 5,000 characters.', { notes: 'x'.repeat(5001) }],
  ['Add at least one layer.', { layers: [] }],
  ['Check the label of layer 2.', { layers: [layer, { ...layer, label: 'x'.repeat(61) }] }],
  ['Check the humidity of layer 1.', { layers: [{ ...layer, invalidText: { humidity: '' } }] }],
])('reports %j', (expectedMessage, overrides) => {
  const errors = getDraftErrors({ ...validDraft, ...overrides });

  expect(Object.values(errors).filter(Boolean)).toEqual([expectedMessage]);
});

test('accepts text of the maximum lengths', () => {
  const layers = [{ ...layer, label: 'x'.repeat(60) }];

  expect(
    getDraftErrors({ ...validDraft, name: 'x'.repeat(60), notes: 'x'.repeat(5000), layers }),
  ).toEqual({});
});

test('trims the name', () => {
  expect(getRecipeContent({ ...validDraft, name: ' Desert tank ' }).name).toBe('Desert tank');
});
