import { act, screen } from '@testing-library/react-native';

import {
  enterWorkedExample,
  getResultText,
  openTab,
  pressRadio,
  saveMixAsRecipe,
} from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

test('check 11: a recipe saved offline shows its drops on the widget', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network is offline'));
  const { widgetStore } = await renderApp();
  await enterWorkedExample();

  await saveMixAsRecipe('Desert tank');
  await advanceTime(3000);

  expect(widgetStore.payload).toMatchObject({
    recipeName: 'Desert tank',
    paintName: 'Reaper Master Series',
    paintDrops: '10',
    thinnerDrops: '10',
    setup: '20 psi · 0.2 mm',
  });
  expect(fetch).not.toHaveBeenCalled();
});

test('check 11: no error appears when the widget update fails', async () => {
  const { widgetStore } = await renderApp();
  widgetStore.shouldRejectWrites = true;

  await saveMixAsRecipe('Desert tank');

  expect(screen.getByRole('button', { name: /^Desert tank,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('check 11: a tap on the widget opens its mix in the calculator', async () => {
  const { deepLinks, widgetStore } = await renderApp();
  await enterWorkedExample();
  await saveMixAsRecipe('Desert tank');
  const { link } = widgetStore.payload;
  await openTab('Calculator');
  await pressRadio('0.5 mm');

  act(() => deepLinks.openUrl(link));
  await advanceTime(50);

  expect(getResultText()).toBe('10 paint : 10 thinner, Skim milk');
});
