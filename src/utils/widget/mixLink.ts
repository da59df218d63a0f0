import * as v from 'valibot';

import { mixInputSchema, type MixInput } from '@/utils/mix/mixInput';
import { parseDecimal } from '@/utils/text/parseDecimal';
import { parseValue } from '@/utils/text/parseValue';

export const CALCULATOR_LINK = 'skimdrop://calculator';
/** The longest valid input, with names of three UTF-8 bytes per character, needs about half. */
export const MAX_LINK_LENGTH = 2048;

const APP_LINK_PATTERN = /^skimdrop:/i;
const MIX_LINK_PATTERN = /^skimdrop:\/\/calculator\/?\?([^#]*)/i;
const BOOLEANS = new Map([
  ['true', true],
  ['false', false],
]);

/** A development client launches the app with the URL of its bundle, which is not an app link. */
export function isAppLink(url: string): boolean {
  return APP_LINK_PATTERN.test(url);
}

/** Returns a link that has one query parameter for each field of `input` and its paint snapshot. */
export function createMixLink(input: MixInput): string {
  // Parsing orders the fields, so equal inputs give equal links.
  const { paintId, paintSnapshot, ...setup } = v.parse(mixInputSchema, input);
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries({ paintId, ...paintSnapshot, ...setup })) {
    if (value !== undefined) parameters.append(name, String(value));
  }
  return `${CALCULATOR_LINK}?${parameters.toString()}`;
}

/** Returns `undefined` unless `url` is a calculator link with a complete, valid input. */
export function parseMixLink(url: string): MixInput | undefined {
  if (url.length > MAX_LINK_LENGTH) return undefined;
  const query = MIX_LINK_PATTERN.exec(url)?.[1];
  if (!query) return undefined;

  const parameters = new URLSearchParams(query);

  function getNumber(name: string): number | undefined {
    const text = parameters.get(name);
    // NaN makes the schema refuse a malformed optional parameter instead of omitting it.
    return text === null ? undefined : (parseDecimal(text) ?? NaN);
  }

  return parseValue(mixInputSchema, {
    paintId: parameters.get('paintId'),
    paintSnapshot: {
      brand: parameters.get('brand'),
      line: parameters.get('line'),
      viscosity: getNumber('viscosity'),
      chemistry: parameters.get('chemistry'),
      correctionFactor: getNumber('correctionFactor'),
    },
    nozzleMm: getNumber('nozzleMm'),
    psi: getNumber('psi'),
    thinner: parameters.get('thinner'),
    envOn: BOOLEANS.get(parameters.get('envOn') ?? ''),
    tempC: getNumber('tempC'),
    humidityPct: getNumber('humidityPct'),
    totalDrops: getNumber('totalDrops'),
    thinnerOverride: getNumber('thinnerOverride'),
    flowImproverDrops: getNumber('flowImproverDrops'),
  });
}
