import * as fc from 'fast-check';

import { renderRecipeCard, type CardAssets } from '@/utils/recipes/card/renderRecipeCard';
import type { Layer, Recipe } from '@/utils/recipes/recipe';
import { DEFAULT_SETTINGS, type Settings } from '@/utils/settings/settings';

import { buildInput, buildLayer, buildRecipe, buildSnapshot } from '../../../support/builders';
import { parseCard } from '../../../support/parseCard';

const HEADER_LINE_COUNT = 3;
const SKY_BLUE = { name: 'Sky blue', swatch: '#5C8FD3', parts: 2 };
const WHITE = { name: 'White', swatch: '#FFFFFF', parts: 1 };

function renderCard(
  recipe: Recipe,
  settings: Partial<Settings> = {},
  assets: CardAssets = { fonts: [] },
) {
  return parseCard(renderRecipeCard(recipe, { ...DEFAULT_SETTINGS, ...settings }, assets));
}

function getRowLines(layer: Partial<Layer>, settings?: Partial<Settings>) {
  const recipe = buildRecipe({ layers: [buildLayer(layer)] });
  return renderCard(recipe, settings).lines.slice(HEADER_LINE_COUNT);
}

test('the header has the name, layer count and date', () => {
  expect(renderCard(buildRecipe()).lines.slice(0, HEADER_LINE_COUNT)).toEqual([
    'Skimdrop recipe',
    'Desert tank',
    '1 layer · 28 Dec 2026 · Amounts in drops',
  ]);
});

test('a run of blank lines in the notes becomes one paragraph break', () => {
  const { lines } = renderCard(buildRecipe({ notes: 'Mask.\nSpray.\n\n \r\n\nSeal.' }));

  expect(lines).toEqual(expect.arrayContaining(['Mask.\nSpray.', 'Seal.']));
});

test('the page rule has the chosen page size', () => {
  expect(renderCard(buildRecipe(), { pageSize: 'Letter' }).css).toContain('@page { size: Letter;');
});

describe('a row', () => {
  test('has the stage, color, paint, setup, drops and consistency', () => {
    expect(getRowLines({ colors: [SKY_BLUE] })).toEqual([
      'Layer 1 · Base',
      'Sky blue',
      'Reaper Master Series',
      'Setup',
      '20 psi · 0.2 mm',
      'Brand thinner',
      'Paint : thinner',
      '10 : 10',
      'Skim milk',
    ]);
  });

  test('names the paint once if it has no label or color', () => {
    expect(getRowLines({}).filter((line) => line === 'Reaper Master Series')).toHaveLength(1);
  });

  test('lists the drops of each color', () => {
    expect(getRowLines({ colors: [SKY_BLUE, WHITE] })).toEqual(
      expect.arrayContaining(['Sky blue + White, 2:1', 'Sky blue · 7 drops', 'White · 3 drops']),
    );
  });

  test('lists a single color below a label', () => {
    expect(getRowLines({ label: 'Hull', colors: [WHITE] })).toEqual(
      expect.arrayContaining(['Hull', 'White · 10 drops']),
    );
  });

  test('warns about a color that gets no drop', () => {
    expect(getRowLines({ colors: [{ ...SKY_BLUE, parts: 20 }, WHITE] })).toContain(
      'This mix needs more drops: White would get none.',
    );
  });

  test('shows an overridden thinner count', () => {
    expect(getRowLines({ input: buildInput({ thinnerOverride: 7 }) })).toContain('10 : 7');
  });

  test('shows the flow improver', () => {
    expect(getRowLines({ input: buildInput({ flowImproverDrops: 2 }) })).toContain(
      '+ 2 drops of flow improver',
    );
  });

  test('shows the pressure in the chosen unit', () => {
    expect(getRowLines({}, { pressureUnit: 'bar' })).toContain('1.38 bar · 0.2 mm');
  });

  test('shows the environment in the chosen unit', () => {
    const input = buildInput({ envOn: true, tempC: 30, humidityPct: 20 });

    expect(getRowLines({ input }, { tempUnit: 'F' })).toContain('86 °F · 20% humidity');
  });
});

test('the embedded font and photo are the only resources', () => {
  const assets = { fonts: [{ weight: 400, base64: 'Rk9OVA==' }], photoBase64: 'AQID' };

  expect(renderCard(buildRecipe(), {}, assets).urls).toEqual([
    'data:font/ttf;base64,Rk9OVA==',
    'data:image/jpeg;base64,AQID',
  ]);
});

describe('any user text', () => {
  const markupArbitrary = fc.constantFrom(
    '<b>',
    '</title>',
    '</style>',
    '<!--',
    '&amp;',
    '"',
    "'",
    '$&',
    '<script>',
    '<img src="https://example.invalid/a.png">',
  );
  const textArbitrary = fc
    .string({ unit: fc.oneof(markupArbitrary, fc.string({ unit: 'grapheme', maxLength: 2 })) })
    .map((text) => `(${text})`);

  /** Puts `text` in every field that a user can type in. */
  function renderCardWithText(text: string) {
    const layer = buildLayer({
      colors: [
        { ...SKY_BLUE, name: `First ${text}`, parts: 20 },
        { ...WHITE, name: `Second ${text}` },
      ],
      input: buildInput({
        paintSnapshot: buildSnapshot({ brand: `Brand ${text}`, line: `Line ${text}` }),
      }),
    });
    const layers = [layer, { ...layer, label: `Label ${text}` }];
    return renderCard(buildRecipe({ name: `Name ${text}`, notes: `Notes ${text}`, layers }));
  }

  test('appears as typed', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(renderCardWithText(text).lines).toEqual(
          expect.arrayContaining([
            `Name ${text}`,
            `Notes ${text}`,
            `Label ${text}`,
            `Brand ${text} Line ${text}`,
            `First ${text} + Second ${text}, 20:1`,
            `First ${text} · 10 drops`,
            `This mix needs more drops: Second ${text} would get none.`,
          ]),
        );
      }),
    );
  });

  test('adds no element and no resource', () => {
    const { tagNames } = renderCardWithText('plain');

    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(renderCardWithText(text)).toMatchObject({ tagNames, urls: [] });
      }),
    );
  });
});
