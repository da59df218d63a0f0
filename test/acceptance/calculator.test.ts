import { screen, within } from '@testing-library/react-native';

import {
  addCustomPaint,
  enterWorkedExample,
  fillField,
  getResultText,
  pressButton,
  searchPaints,
  toggleSwitch,
} from '../support/actions';
import { renderApp } from '../support/renderApp';
import { startPressureDrag } from '../support/startPressureDrag';

beforeEach(() => renderApp());

test('check 1: viscosity 1.6 at 0.2 mm and 20 psi gives 10 paint : 10 thinner', async () => {
  await enterWorkedExample();

  expect(getResultText()).toBe('10 paint : 10 thinner, Skim milk');
  expect(screen.getByText('Ratio 1 : 1.1')).toBeOnTheScreen();
});

test('check 2: the thinner drops fall during a drag to 40 psi', async () => {
  await enterWorkedExample();
  const moveFinger = await startPressureDrag();

  await moveFinger(200);
  expect(getResultText()).toBe('11 paint : 9 thinner, Skim milk');

  await moveFinger(300);
  expect(getResultText()).toBe('12 paint : 8 thinner, Skim milk');
});

test.each([
  { end: 'right', x: 450, expectedPsi: 40 },
  { end: 'left', x: -150, expectedPsi: 10 },
])('check 3: a drag past the $end end stops at $expectedPsi psi', async ({ x, expectedPsi }) => {
  const moveFinger = await startPressureDrag();

  await moveFinger(x);

  expect(screen.getByRole('adjustable', { name: 'Pressure' })).toHaveAccessibilityValue({
    now: expectedPsi,
  });
});

test('check 4: three fewer thinner drops give 10 : 7 and move the meter to milk', async () => {
  await enterWorkedExample();

  await pressButton('Thinner drops, minus one');
  await pressButton('Thinner drops, minus one');
  await pressButton('Thinner drops, minus one');

  expect(getResultText()).toBe('10 paint : 7 thinner, Milk');
});

test('check 5: viscosity 3.5 shows an error and disables Save', async () => {
  await addCustomPaint('Acme', 'Craft', '3.5');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0.5 to 3.0.');
  expect(screen.getByRole('button', { name: 'Save paint' })).toBeDisabled();
});

test('check 5: viscosity 2.0 saves, and the picker lists the paint with a badge', async () => {
  await addCustomPaint('Acme', 'Craft', '2.0');

  await searchPaints('Acme');

  const row = screen.getByRole('button', { name: /^Acme Craft,/ });
  expect(within(row).getByText('Custom')).toBeOnTheScreen();
});

test('check 6: 30 °C and 20% humidity add thinner', async () => {
  await enterWorkedExample();

  await toggleSwitch('Temp & humidity');
  await fillField('Temperature (°C)', '30');
  await fillField('Humidity (%)', '20');

  expect(getResultText()).toBe('9 paint : 11 thinner, Skim milk');
});
