import { z } from 'zod/v3';

import { createRequiredTextSchema } from '@/utils/text/textSchemas';

import { MAX_COLOR_NAME_LENGTH } from './recipe';

/** Converts "1af" and "#11aaff" to "#11AAFF". */
function normalizeHexColor(text: string): string {
  const digits = text.replace('#', '').toUpperCase();
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export const colorFormSchema = z.object({
  name: createRequiredTextSchema(MAX_COLOR_NAME_LENGTH, "Enter the color's name or code."),
  swatch: z
    .string()
    .transform((text) => text.normalize('NFKC').trim())
    .pipe(z.string().regex(/^#?([0-9a-f]{3}){1,2}$/i, 'Enter a hex code such as #17417F.'))
    .transform(normalizeHexColor),
});
