import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  adjustControl,
  choosePaint,
  enterWorkedExample,
  getResultText,
  pressButton,
  pressRadio,
} from '../../support/actions';
import { advanceTime, renderApp } from '../../support/renderApp';

beforeEach(() => renderApp());

test('starts with Citadel Base at 0.3 mm and 20 psi', () => {
  expect(
    screen.getByRole('button', { name: 'Paint: Citadel Base, Acrylic · 2.40' }),
  ).toBeOnTheScreen();
  expect(getResultText()).toBe('8 paint : 12 thinner, Skim milk');
});

test('announces a changed result with its meter level', async () => {
  await enterWorkedExample();

  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '10 paint : 10 thinner, Skim milk',
  );
});

test('returns to the calculated drops on Reset', async () => {
  adjustControl('Thinner drops', -3);

  await pressButton('Reset, Ratio 1 : 1.1, 3 fewer');

  expect(getResultText()).toBe('8 paint : 12 thinner, Skim milk');
});

test('lets a screen reader adjust the total drops', () => {
  adjustControl('Total drops', 5);

  expect(getResultText()).toBe('10 paint : 15 thinner, Skim milk');
});

test('repeats a held stepper until it reaches its limit', async () => {
  const button = screen.getByRole('button', { name: 'Total drops, minus one' });

  fireEvent(button, 'longPress');
  for (let tick = 0; tick < 20; tick += 1) await advanceTime(90);

  expect(screen.getByRole('adjustable', { name: 'Total drops' })).toHaveAccessibilityValue({
    now: 4,
  });
});

test('says that a ready-to-spray paint needs no thinner', async () => {
  await choosePaint('Golden High Flow');

  expect(screen.getByText('No thinner needed')).toBeOnTheScreen();
});

test('suggests a lower pressure for a paint that is already thin', async () => {
  await choosePaint('Citadel Shade');

  await pressRadio('0.5 mm');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This paint is already thin for this setup. Try a lower pressure.',
  );
});

test('shows the result together with a compatibility warning', async () => {
  await pressRadio('Lacquer');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Lacquer thinner doesn't mix with water-based acrylics/,
  );
  expect(getResultText()).toBe('9 paint : 11 thinner, Skim milk');
});
