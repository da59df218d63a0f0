import type { Page } from '@playwright/test';

import { addCustomPaint, deleteCustomPaint } from './paintStates';
import { buildLongText, type ScreenStates } from './ScreenState';
import {
  choosePaint,
  clickButton,
  clickRadio,
  fillField,
  scrollToAlert,
  stepValue,
  toggleSwitch,
} from '../support/actions';

async function chooseSetup(page: Page, paintName: string, radioName: string) {
  await choosePaint(page, paintName);
  await clickRadio(page, radioName);
  await scrollToAlert(page);
}

async function enterEnvironment(page: Page, temperature: string, humidity: string) {
  await toggleSwitch(page, 'Temp & humidity');
  await fillField(page, 'Temperature (°C)', temperature);
  await fillField(page, 'Humidity (%)', humidity);
  await scrollToAlert(page);
}

export const calculatorStates: ScreenStates = {
  'calculator-default': (page) => page.getByText('Save as recipe').waitFor(),
  'calculator-override': (page) => stepValue(page, 'Thinner drops', -3),
  'calculator-tuned': async (page) => {
    await stepValue(page, 'Thinner drops', 4);
    await clickButton(page, 'Remember mix');
  },
  'calculator-too-thin-to-remember': async (page) => {
    await stepValue(page, 'Thinner drops', 21);
    await clickButton(page, 'Remember mix');
  },
  'calculator-no-thinner-needed': (page) => chooseSetup(page, 'Citadel Shade', '0.5 mm'),
  'calculator-warning-acrylic-ipa': (page) => chooseSetup(page, 'Citadel Layer', 'IPA'),
  'calculator-warning-acrylic-lacquer': (page) => chooseSetup(page, 'Citadel Layer', 'Lacquer'),
  'calculator-warning-alcohol-lacquer': (page) => chooseSetup(page, 'Tamiya X/XF', 'Lacquer'),
  'calculator-warning-lacquer-water': (page) => chooseSetup(page, 'Tamiya LP', 'Water'),
  'calculator-warning-lacquer-ipa': (page) => chooseSetup(page, 'Tamiya LP', 'IPA'),
  'calculator-warning-enamel-water': (page) => chooseSetup(page, 'Humbrol Enamel', 'Water'),
  'calculator-warning-enamel-ipa': (page) => chooseSetup(page, 'Humbrol Enamel', 'IPA'),
  'calculator-warning-environment': (page) => enterEnvironment(page, '12', '80'),
  'calculator-environment-open': (page) => toggleSwitch(page, 'Temp & humidity'),
  'calculator-invalid-field': (page) => enterEnvironment(page, '55', '50'),
  'calculator-deleted-paint': async (page) => {
    await addCustomPaint(page);
    await deleteCustomPaint(page);
  },
  'calculator-longest-names': (page) => addCustomPaint(page, buildLongText(40), buildLongText(40)),
};
