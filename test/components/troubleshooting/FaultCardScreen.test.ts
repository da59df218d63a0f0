import { screen } from '@testing-library/react-native';

import {
  adjustControl,
  enterWorkedExample,
  fillField,
  getResultText,
  openTab,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../support/actions';
import { openFault } from '../../support/openFault';
import { renderApp } from '../../support/renderApp';

beforeEach(() => renderApp());

test('shows the symptoms, causes and fixes', async () => {
  await openFault('Spiderwebbing');

  expect(screen.getByText('Paint skates outward in thin, wet legs')).toBeOnTheScreen();
  expect(screen.getByText('The mix is too thin')).toBeOnTheScreen();
  expect(screen.getByText('Spray from 8–15 cm (3–6 in) in light passes.')).toBeOnTheScreen();
});

test('a pressure fix previews its whole effect on the current mix', async () => {
  await enterWorkedExample();

  await openFault('Spiderwebbing');

  expect(screen.getByText('for Reaper Master Series')).toBeOnTheScreen();
  expect(screen.getByText('From 20 psi to 15 psi')).toBeOnTheScreen();
  expect(screen.getByText('Drops from 10 : 10 to 9 : 9')).toBeOnTheScreen();
});

test('previews in the pressure unit chosen in Settings', async () => {
  await pressButton('Settings');
  await pressRadio('bar');
  await pressButton('Back');

  await openFault('Tip dry');

  expect(screen.getByText('From 1.38 bar to 1.03 bar')).toBeOnTheScreen();
});

test('an open card previews the edits made in the calculator meanwhile', async () => {
  await openFault('Tip dry');
  await openTab('Calculator');
  adjustControl('Pressure', 3);

  await openTab('Troubleshooting');

  expect(screen.getByText('From 23 psi to 18 psi')).toBeOnTheScreen();
});

test('Apply opens the calculator with the adjusted mix and a confirmation', async () => {
  await openFault('Spiderwebbing');

  await pressButton('Apply: Use less thinner');

  expect(getResultText()).toMatch(/^8 paint : 10 thinner,/);
  expect(screen.getByText('Now 8 paint : 10 thinner at 20 psi')).toBeOnTheScreen();
});

test('a second fix builds on the first', async () => {
  await openFault('Spiderwebbing');
  await pressButton('Apply: Use less thinner');
  await openTab('Troubleshooting');

  await pressButton('Apply: Lower the pressure');

  expect(screen.getByText('Now 8 paint : 10 thinner at 15 psi')).toBeOnTheScreen();
});

test('Undo restores the mix from before the fix', async () => {
  await openFault('Spiderwebbing');
  await pressButton('Apply: Use less thinner');

  await pressButton('Undo');

  expect(getResultText()).toBe('8 paint : 12 thinner, Skim milk');
});

test('a fix that would change nothing is disabled and says why', async () => {
  adjustControl('Pressure', -10);

  await openFault('Tip dry');

  expect(screen.getByRole('button', { name: 'Apply: Lower the pressure' })).toBeDisabled();
  expect(screen.getByText('Already at the lowest setting, 10 psi')).toBeOnTheScreen();
});

test('an invalid calculator field disables each Apply and is named', async () => {
  await toggleSwitch('Temp & humidity');
  await fillField('Humidity (%)', '200');

  await openFault('Tip dry');

  expect(screen.getAllByRole('button', { name: /^Apply: /, disabled: true })).toHaveLength(2);
  expect(screen.getAllByText('Check the humidity in the calculator first')).toHaveLength(2);
});

test.each([
  ['Spiderwebbing', 'Cobwebbing'],
  ['Cobwebbing', 'Spiderwebbing'],
])('%s links to %s', async (title, relatedTitle) => {
  await openFault(title);

  await pressButton(/needs the opposite fixes$/);

  expect(screen.getByRole('heading', { name: relatedTitle })).toBeOnTheScreen();
});

test('Back from a linked card returns to the list', async () => {
  await openFault('Spiderwebbing');
  await pressButton(/needs the opposite fixes$/);

  await pressButton('Back');

  expect(screen.getByText('Which one looks like your spray?')).toBeOnTheScreen();
});
