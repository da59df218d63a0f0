import { screen } from '@testing-library/react-native';

import {
  fillField,
  getResultText,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../support/actions';
import { renderApp, restartApp, user } from '../../support/renderApp';

async function renderOpenEnvironment() {
  const services = await renderApp();
  await toggleSwitch('Temp & humidity');
  return services;
}

test.each([
  ['Temperature (°C)', '41', 'Enter a number from 5 to 40.'],
  ['Temperature (°C)', '21x', 'Enter a number from 5 to 40.'],
  ['Humidity (%)', '', 'Enter a whole number from 10 to 95.'],
  ['Humidity (%)', '50,5', 'Enter a whole number from 10 to 95.'],
])('rejects %s of %j with %j', async (label, text, expectedMessage) => {
  await renderOpenEnvironment();

  await fillField(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each([
  ['Temperature (°C)', '14', /^Avoid spraying below 15 °C/],
  ['Humidity (%)', '76', /^Avoid spraying above 75% humidity/],
])('advises against spraying at %s of %j', async (label, text, expectedMessage) => {
  await renderOpenEnvironment();

  await fillField(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('names an invalid field instead of showing drops', async () => {
  await renderOpenEnvironment();

  await fillField('Humidity (%)', '99');

  expect(getResultText()).toBe('Check the humidity to see the mix');
});

test('disables Save as recipe while a field is invalid', async () => {
  await renderOpenEnvironment();

  await fillField('Humidity (%)', '99');

  expect(screen.getByRole('button', { name: 'Save as recipe' })).toBeDisabled();
});

test('ignores an invalid field once the environment is off', async () => {
  await renderOpenEnvironment();
  await fillField('Humidity (%)', '99');

  await toggleSwitch('Temp & humidity');

  expect(getResultText()).toBe('8 paint : 12 thinner, Skim milk');
});

test('keeps a decimal comma as it is typed', async () => {
  await renderOpenEnvironment();
  const field = screen.getByLabelText('Temperature (°C)');

  await user.type(field, ',25');

  expect(field).toHaveDisplayValue('21,25');
});

test('reads 70 °F back as 70 after a restart', async () => {
  const services = await renderOpenEnvironment();
  await pressButton('Settings');
  await pressRadio('°F');
  await pressButton('Back');
  await fillField('Temperature (°F)', '70');

  await restartApp(services);

  expect(screen.getByLabelText('Temperature (°F)')).toHaveDisplayValue('70');
});
