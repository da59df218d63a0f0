import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createSampleRecipes } from '../../dev/samples/createSampleRecipes';
import { openTab, pressButton } from '../support/actions';
import { buildServicesWithRecipes } from '../support/builders';
import { findCollapsedTexts } from '../support/findCollapsedTexts';
import { renderApp } from '../support/renderApp';

describe.each([1, 2])('laid out by Yoga at 320 pt and font scale %d', (fontScale) => {
  beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } }));

  test.each([
    ['calculator', 'Calculator', ['Thinner drops, plus one']],
    ['paint picker', 'Calculator', [/^Paint: /]],
    ['paint editor', 'Calculator', [/^Paint: /, 'Add custom paint']],
    ['mixing guide', 'Calculator', [/^How to mix it/]],
    ['settings screen', 'Calculator', ['Settings']],
    ['backup screen', 'Calculator', ['Settings', /^Back up/]],
    ['recipe detail', 'Journal', [/^Spitfire/]],
    ['recipe editor', 'Journal', [/^Spitfire/, 'Edit recipe', /^Layer 1,/]],
    ['fault card', 'Troubleshooting', [/^Spiderwebbing/]],
  ])('the %s leaves room for every text', async (_screenName, tabName, buttonNames) => {
    await renderApp(await buildServicesWithRecipes(createSampleRecipes()));
    await openTab(tabName);

    for (const name of buttonNames) await pressButton(name);

    expect(await findCollapsedTexts(screen.toJSON())).toEqual([]);
  });
});
