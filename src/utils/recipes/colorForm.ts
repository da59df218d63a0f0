import * as v from 'valibot';

import { createRequiredFieldSchema } from '@/utils/text/fieldSchemas';

import { MAX_COLOR_NAME_LENGTH } from './recipe';

/** Converts "1af" and "#11aaff" to "#11AAFF". */
function normalizeHexColor(text: string): string {
  const digits = text.replace('#', '').toUpperCase();
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export const colorFormSchema = v.object({
  name: createRequiredFieldSchema(MAX_COLOR_NAME_LENGTH, "Enter the color's name or code."),
  swatch: v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.trim(),
    v.regex(/^#?([0-9a-f]{3}){1,2}$/i, 'Enter a hex code such as #17417F.'),
    v.transform(normalizeHexColor),
  ),
});
