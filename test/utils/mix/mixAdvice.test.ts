import {
  getCompatibilityWarning,
  getHumidityWarning,
  getTemperatureWarning,
} from '@/utils/mix/mixAdvice';
import { THINNERS } from '@/utils/mix/mixInput';

import { buildInput, buildSnapshot } from '../../support/builders';

test.each([
  ['acrylic', ['ipa', 'lacquer']],
  ['alcoholAcrylic', ['lacquer']],
  ['lacquer', ['water', 'ipa']],
  ['enamel', ['water', 'ipa']],
])('warns about %s paint with exactly the thinners %j', (chemistry, expectedThinners) => {
  const paintSnapshot = buildSnapshot({ chemistry });

  const warnedThinners = THINNERS.filter((thinner) =>
    getCompatibilityWarning(buildInput({ paintSnapshot, thinner })),
  );

  expect(warnedThinners).toEqual(expectedThinners);
});

test('does not warn at 75% humidity', () => {
  expect(getHumidityWarning(75)).toBeUndefined();
});

test('does not warn at 15 °C', () => {
  expect(getTemperatureWarning(15, 'C')).toBeUndefined();
});

test('states the temperature limit in the chosen unit', () => {
  expect(getTemperatureWarning(14.9, 'F')).toMatch('below 59 °F');
});
