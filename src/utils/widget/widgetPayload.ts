import * as v from 'valibot';

import { calculateMix } from '@/utils/mix/calculateMix';
import { formatAirbrushSetup, formatDrops, formatPaintName } from '@/utils/mix/formatMix';
import { mixInputSchema } from '@/utils/mix/mixInput';
import type { PressureUnit } from '@/utils/mix/pressure';
import type { Recipe } from '@/utils/recipes/recipe';
import { parseJson } from '@/utils/text/parseValue';

import { createMixLink } from './mixLink';

/** targets/widget/WidgetPayload.swift decodes every field except `input`. */
const widgetPayloadSchema = v.object({
  recipeName: v.optional(v.string()),
  paintName: v.string(),
  paintDrops: v.string(),
  thinnerDrops: v.string(),
  setup: v.string(),
  accessibilityLabel: v.string(),
  link: v.string(),
  /** Lets the app format the mix again in another pressure unit. */
  input: mixInputSchema,
});

export type WidgetPayload = v.InferOutput<typeof widgetPayloadSchema>;
export type WidgetMix = Pick<WidgetPayload, 'recipeName' | 'input'>;

/** Returns the first base layer of `recipe`, or its first layer if it has no base. */
export function getRecipeMix({ name, layers }: Recipe): WidgetMix | undefined {
  const layer = layers.find(({ stage }) => stage === 'base') ?? layers[0];
  return layer && { recipeName: name, input: layer.input };
}

export function createWidgetPayload(
  { recipeName, input }: WidgetMix,
  pressureUnit: PressureUnit,
): WidgetPayload {
  const result = calculateMix(input);
  const paintName = formatPaintName(input.paintSnapshot);
  const setup = formatAirbrushSetup(input, pressureUnit);
  const summary = `${paintName}, ${formatDrops(result)}, ${setup}`;

  return {
    recipeName,
    paintName,
    paintDrops: String(result.paintDrops),
    thinnerDrops: String(result.thinnerDrops),
    setup,
    accessibilityLabel: recipeName ? `${recipeName}, ${summary}` : summary,
    link: createMixLink(input),
    input,
  };
}

/** Returns `undefined` if `json` is missing or unreadable. The next update replaces it. */
export function parseWidgetPayload(json: string | null): WidgetPayload | undefined {
  return parseJson(widgetPayloadSchema, json);
}
