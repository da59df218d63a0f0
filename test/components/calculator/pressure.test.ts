import { screen } from '@testing-library/react-native';

import * as DisclosureCardModule from '@/components/common/DisclosureCard';
import * as SegmentedControlModule from '@/components/common/SegmentedControl';
import * as TabHeaderModule from '@/components/common/TabHeader';
import * as TextFieldModule from '@/components/common/TextField';

import {
  adjustControl,
  getResultText,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../support/actions';
import { advanceTime, renderApp } from '../../support/renderApp';
import { startPressureDrag } from '../../support/startPressureDrag';

test('lets a screen reader adjust the pressure', async () => {
  await renderApp();

  adjustControl('Pressure', 2);

  expect(screen.getByRole('adjustable', { name: 'Pressure' })).toHaveAccessibilityValue({
    text: '22 psi, 1.5 bar',
  });
});

test('plays one tick per psi step, not per movement', async () => {
  const { haptics } = await renderApp();
  const moveFinger = await startPressureDrag();

  for (const x of [101, 108, 111, 120]) await moveFinger(x);

  expect(haptics.tickCount).toBe(2);
});

test('plays a tick on a nozzle change', async () => {
  const { haptics } = await renderApp();

  await pressRadio('0.2 mm');

  expect(haptics.tickCount).toBe(1);
});

test('plays no tick with haptics off', async () => {
  const { haptics } = await renderApp();
  await pressButton('Settings');
  await toggleSwitch('Haptics');
  await pressButton('Back');

  adjustControl('Pressure', 1);

  expect(haptics.tickCount).toBe(0);
});

test('keeps working on a device that rejects haptics', async () => {
  const { haptics } = await renderApp();
  jest.spyOn(haptics, 'playTick').mockRejectedValue(new Error('No haptic engine'));

  await pressRadio('0.5 mm');

  expect(getResultText()).toBe('10 paint : 10 thinner, Skim milk');
});

test('writes at most three times for a drag over all 31 steps', async () => {
  const { storage } = await renderApp();
  await advanceTime(2000);
  storage.writtenKeys.length = 0;
  const moveFinger = await startPressureDrag();

  for (let x = 0; x <= 300; x += 10) await moveFinger(x);
  await advanceTime(2000);

  expect(storage.writtenKeys.length).toBeLessThanOrEqual(3);
});

test.each([
  ['DisclosureCard', DisclosureCardModule],
  ['SegmentedControl', SegmentedControlModule],
  ['TabHeader', TabHeaderModule],
  ['TextField', TextFieldModule],
])('re-renders no %s on a slider step', async (componentName, componentModule) => {
  const renderSpy = jest.spyOn(componentModule, componentName);
  await renderApp();
  await toggleSwitch('Temp & humidity');
  const moveFinger = await startPressureDrag();
  const initialRenderCount = renderSpy.mock.calls.length;

  await moveFinger(200);

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(renderSpy).toHaveBeenCalledTimes(initialRenderCount);
});
