import * as fc from 'fast-check';
import * as v from 'valibot';

import { mixInputSchema } from '@/utils/mix/mixInput';
import { createMixLink, isAppLink, MAX_LINK_LENGTH, parseMixLink } from '@/utils/widget/mixLink';

import { setupArbitrary } from '../../support/arbitraries';
import { buildInput, buildSnapshot } from '../../support/builders';

// jest-expo installs the URLSearchParams implementation that Expo installs on Hermes.

const LINK =
  'skimdrop://calculator?paintId=reaper-master-series&brand=Reaper&line=Master+Series' +
  '&viscosity=1.6&chemistry=acrylic&nozzleMm=0.2&psi=20&thinner=brand&envOn=false&tempC=21' +
  '&humidityPct=50&totalDrops=20';

const inputArbitrary = fc
  .tuple(
    setupArbitrary,
    fc.record(
      {
        brand: fc.string({ unit: 'binary', minLength: 1, maxLength: 20 }),
        correctionFactor: fc.double({ min: 0.1, max: 25, noNaN: true }),
      },
      { requiredKeys: [] },
    ),
    fc.record({ thinnerOverride: fc.nat(99), flowImproverDrops: fc.nat(5) }, { requiredKeys: [] }),
  )
  .map(([setup, paintFields, dropFields]) => ({
    ...setup,
    ...dropFields,
    paintSnapshot: { ...setup.paintSnapshot, ...paintFields },
  }));

test('names each field in the link', () => {
  expect(createMixLink(buildInput())).toBe(LINK);
});

test('gives equal inputs the same link in any field order', () => {
  const reversedInput = Object.fromEntries(Object.entries(buildInput()).reverse());

  expect(createMixLink(reversedInput)).toBe(LINK);
});

test('preserves any valid input through a round trip', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(parseMixLink(createMixLink(input))).toEqual(input);
    }),
  );
});

test('uses only characters that URL(string:) accepts on iOS 16', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(createMixLink(input)).toMatch(/^skimdrop:\/\/calculator\?[\w%&=+.*-]+$/);
    }),
  );
});

test.each(['A&psi=40', '100% + #1?', ' a/b ', '%20', '漢'.repeat(40)])(
  'preserves the paint name "%s"',
  (name) => {
    const input = buildInput({ paintSnapshot: buildSnapshot({ brand: name, line: name }) });

    expect(parseMixLink(createMixLink(input))).toEqual(input);
  },
);

test.each([
  ['a slash before the query', LINK.replace('?', '/?')],
  ['a capitalized scheme', LINK.replace('skimdrop', 'Skimdrop')],
  ['a percent-encoded space', LINK.replace('+', '%20')],
  ['an unknown parameter', `${LINK}&source=notes`],
  ['a fragment', `${LINK}#top`],
])('accepts a link with %s', (_description, url) => {
  expect(parseMixLink(url)).toEqual(buildInput());
});

test.each([
  ['no query', 'skimdrop://calculator'],
  ['another host', LINK.replace('calculator', 'journal')],
  ['another scheme', LINK.replace('skimdrop', 'https')],
  ['a missing parameter', LINK.replace('&psi=20', '')],
  ['a pressure out of range', LINK.replace('psi=20', 'psi=41')],
  ['a partial number', LINK.replace('psi=20', 'psi=20psi')],
  ['an unknown nozzle', LINK.replace('nozzleMm=0.2', 'nozzleMm=0.21')],
  ['an invalid boolean', LINK.replace('envOn=false', 'envOn=maybe')],
  ['a name of 41 characters', LINK.replace('Reaper', 'R'.repeat(41))],
  ['an empty override', `${LINK}&thinnerOverride=`],
  ['a malformed correction factor', `${LINK}&correctionFactor=%E0%A4%A`],
])('refuses a link with %s', (_description, url) => {
  expect(parseMixLink(url)).toBeUndefined();
});

test('refuses a link one character over the length limit', () => {
  const longestLink = `${LINK}&padding=`.padEnd(MAX_LINK_LENGTH, 'x');

  expect(parseMixLink(longestLink)).toEqual(buildInput());
  expect(parseMixLink(`${longestLink}x`)).toBeUndefined();
});

test('returns a valid input or nothing for any corrupted link', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'%&=#?+EF09', '\uD800') }),
  );

  fc.assert(
    fc.property(fc.nat(LINK.length), fc.nat(8), textArbitrary, (index, deleteCount, text) => {
      const input = parseMixLink(LINK.slice(0, index) + text + LINK.slice(index + deleteCount));

      expect(v.is(v.optional(mixInputSchema), input)).toBe(true);
    }),
  );
});

test.each([
  ['skimdrop://unknown', true],
  ['http://localhost:8081/?sample', false],
  ['exp://127.0.0.1:8081', false],
])('isAppLink("%s") is %s', (url, expected) => {
  expect(isAppLink(url)).toBe(expected);
});
