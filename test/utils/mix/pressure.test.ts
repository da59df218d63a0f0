import { formatPressure, formatSecondaryPressure, PRESSURE_UNITS } from '@/utils/mix/pressure';

test.each([
  ['psi', ['20 psi', '1.4 bar']],
  ['bar', ['1.38 bar', '20 psi']],
  ['MPa', ['0.138 MPa', '20 psi']],
])('formats 20 psi with the leading unit %s as %j', (unit, expected) => {
  expect([formatPressure(20, unit), formatSecondaryPressure(20, unit)]).toEqual(expected);
});

test.each(PRESSURE_UNITS)('gives each of the 31 slider steps its own value in %s', (unit) => {
  const readings = Array.from({ length: 31 }, (_, index) => formatPressure(10 + index, unit));

  expect(new Set(readings).size).toBe(31);
});
