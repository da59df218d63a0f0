import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createSampleRecipes } from '../../dev/samples/createSampleRecipes';
import { openTab, pressButton } from '../support/actions';
import { buildServicesWithRecipes } from '../support/builders';
import { findSqueezedTexts } from '../support/findSqueezedTexts';
import { renderApp } from '../support/renderApp';

const WINDOW = { width: 320, height: 568, scale: 2, fontScale: 1 };

beforeAll(() => Dimensions.set({ window: WINDOW }));

test.each([
  ['calculator', 'Calculator', ['Thinner drops, plus one']],
  ['paint picker', 'Calculator', [/^Paint: /]],
  ['paint editor', 'Calculator', [/^Paint: /, 'Add custom paint']],
  ['mixing guide', 'Calculator', [/^How to mix it/]],
  ['settings', 'Calculator', ['Settings']],
  ['backup screen', 'Calculator', ['Settings', /^Back up/]],
  ['recipe detail', 'Journal', [/^Spitfire/]],
  ['recipe editor', 'Journal', [/^Spitfire/, 'Edit recipe', /^Layer 1,/]],
  ['fault card', 'Troubleshooting', [/^Spiderwebbing/]],
])(
  "the %s squeezes no text under React Native's layout rules",
  async (_screenName, tabName, buttonNames) => {
    await renderApp(await buildServicesWithRecipes(createSampleRecipes()));
    await openTab(tabName);

    for (const name of buttonNames) await pressButton(name);

    expect(await findSqueezedTexts(screen.toJSON(), WINDOW.width)).toEqual([]);
  },
);
