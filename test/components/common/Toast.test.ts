import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getResultText, pressButton, saveMixAsRecipe } from '../../support/actions';
import { openFault } from '../../support/openFault';
import { advanceTime, renderApp } from '../../support/renderApp';

beforeEach(() => renderApp());

test('a toast with no action times out after 4 seconds', async () => {
  await saveMixAsRecipe('Desert tank');

  await advanceTime(3000);
  expect(screen.getByText('Recipe saved')).toBeOnTheScreen();

  await advanceTime(1100);
  expect(screen.queryByText('Recipe saved')).not.toBeOnTheScreen();
});

describe('a toast with an action', () => {
  const message = 'Now 8 paint : 10 thinner at 20 psi';

  beforeEach(async () => {
    await openFault('Runs');
    await pressButton('Apply: Use less thinner');
  });

  test('is announced to a screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
  });

  test('times out after 10 seconds', async () => {
    await advanceTime(9000);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await advanceTime(1100);
    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });

  test.each(['Undo', 'Dismiss'])('closes on %s', async (buttonName) => {
    await pressButton(buttonName);

    expect(screen.queryByText(message)).not.toBeOnTheScreen();
  });

  test('does not run the action on Dismiss', async () => {
    await pressButton('Dismiss');

    expect(getResultText()).toMatch(/^8 paint : 10 thinner,/);
  });
});
