import { screen } from '@testing-library/react-native';

import {
  adjustControl,
  fillField,
  getResultText,
  pressButton,
  pressRadio,
} from '../../support/actions';
import { buildInput, buildLayer } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { renderRecipeDetail } from '../../support/renderRecipe';

function getSteps() {
  return screen.getAllByLabelText(/^Step \d/).map(({ props }) => props['aria-label']);
}

async function renderCalculatorGuide() {
  const services = await renderApp();
  await pressButton(/^How to mix it/);
  return services;
}

test('draws the drops in groups of five', async () => {
  await renderCalculatorGuide();

  expect(screen.getAllByTestId('drop-group').map(({ children }) => children.length)).toEqual([
    5, 5, 2, 5, 3,
  ]);
});

test('opens with the overridden drops', async () => {
  await renderApp();
  adjustControl('Thinner drops', -3);

  await pressButton('How to mix it');

  expect(getSteps()).toEqual([
    'Step 1: Thinner, 9 drops. Air Caste Thinner goes in first',
    'Step 2: Paint, 8 drops. Citadel Base',
  ]);
});

test('adds flow improver as the second step', async () => {
  await renderCalculatorGuide();

  adjustControl('Flow improver drops', 2);

  expect(getSteps()[1]).toMatch('Step 2: Flow improver, 2 drops');
});

test('keeps the override when flow improver is added', async () => {
  await renderApp();
  adjustControl('Thinner drops', -3);
  await pressButton('How to mix it');

  adjustControl('Flow improver drops', 2);
  await pressButton('Close');

  expect(getResultText()).toBe('8 paint : 9 thinner, Milk');
});

test('scales to a batch size typed with a decimal comma', async () => {
  await renderCalculatorGuide();
  await pressRadio('Batch in ml');

  await fillField('Batch size (ml)', '12,5');

  expect(getSteps()).toEqual([
    expect.stringContaining('Thinner, 7.5 ml'),
    expect.stringContaining('Paint, 5 ml'),
  ]);
});

test('rejects a batch size above 100 ml', async () => {
  await renderCalculatorGuide();
  await pressRadio('Batch in ml');

  await fillField('Batch size (ml)', '101');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a volume from 1 to 100 ml.');
});

test('keeps the screen awake only while it is open', async () => {
  const { wakeLock } = await renderCalculatorGuide();
  expect(wakeLock.isHeld).toBe(true);

  await pressButton('Close');

  expect(wakeLock.isHeld).toBe(false);
});

test('steps to the next layer of a recipe', async () => {
  const varnishLayer = buildLayer({
    id: 'varnish',
    stage: 'varnish',
    input: buildInput({ thinnerOverride: 4 }),
  });
  await renderRecipeDetail({ layers: [buildLayer(), varnishLayer] });
  await pressButton('Start mixing');

  await pressButton('Next: Varnish');

  expect(screen.getByText('Layer 2 of 2')).toBeOnTheScreen();
  expect(getSteps()[0]).toMatch('Thinner, 4 drops');
});

test('returns to the recipe after its last layer', async () => {
  await renderRecipeDetail();
  await pressButton('Start mixing');

  await pressButton('Finish');

  expect(screen.getByRole('heading', { name: 'Desert tank' })).toBeOnTheScreen();
});
