import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, user } from './renderApp';

type Name = string | RegExp;

async function pressRole(role: string, name: Name) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime(50);
}

export const pressButton = (name: Name) => pressRole('button', name);
export const pressRadio = (name: Name) => pressRole('radio', name);
export const toggleSwitch = (name: Name) => pressRole('switch', name);

export async function openTab(name: 'Calculator' | 'Journal' | 'Troubleshooting') {
  await user.press(screen.getByLabelText(name));
  await advanceTime(50);
}

/** Replaces the text of the field with `label`. */
export async function fillField(label: Name, text: string) {
  await user.paste(screen.getByLabelText(label), text);
}

/** Performs the adjust gesture of a screen reader, downward for a negative `stepCount`. */
export function adjustControl(name: Name, stepCount: number) {
  const control = screen.getByRole('adjustable', { name });
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    fireEvent(control, 'accessibilityAction', { nativeEvent });
  }
}

export async function searchPaints(query: string) {
  await pressButton(/^Paint: /);
  await fillField('Search brand or line', query);
}

export async function choosePaint(paintName: string) {
  await searchPaints(paintName);
  await pressButton(new RegExp(`^${paintName},`));
}

export async function openPaintDetails(paintName: string) {
  await searchPaints(paintName);
  await pressButton(`Details of ${paintName}`);
}

/** Viscosity 1.6 at 0.2 mm and 20 psi, which gives 10 paint : 10 thinner. */
export async function enterWorkedExample() {
  await choosePaint('Reaper Master Series');
  await pressRadio('0.2 mm');
}

export async function addCustomPaint(brand: string, line: string, viscosity: string) {
  await pressButton(/^Paint: /);
  await pressButton('Add custom paint');
  await fillField('Brand', brand);
  await fillField('Line', line);
  await fillField('Viscosity', viscosity);
  await pressButton('Save paint');
}

export async function saveMixAsRecipe(recipeName: string) {
  await pressButton('Save as recipe');
  await fillField('Name', recipeName);
  await pressButton('Save recipe');
}

export async function openRecipe(recipeName: string) {
  await openTab('Journal');
  await user.press(screen.getByText(recipeName));
  await advanceTime(50);
}

/** Returns what a screen reader says for the result: "10 paint : 10 thinner, Skim milk". */
export function getResultText() {
  return screen.getByRole('status').props['aria-label'];
}
