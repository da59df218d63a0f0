import { screen } from '@testing-library/react-native';

import { adjustControl, pressButton } from '../support/actions';
import { openFault } from '../support/openFault';
import { renderApp } from '../support/renderApp';

test('check 10: the pressure fix for tip dry takes the calculator from 30 to 25 psi', async () => {
  await renderApp();
  adjustControl('Pressure', 10);

  await openFault('Tip dry');
  await pressButton('Apply: Lower the pressure');

  expect(screen.getByRole('adjustable', { name: 'Pressure' })).toHaveAccessibilityValue({
    now: 25,
  });
});
