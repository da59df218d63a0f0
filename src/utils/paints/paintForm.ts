import * as v from 'valibot';

import { formatViscosity } from '@/utils/mix/formatMix';
import { CHEMISTRIES, MAX_PAINT_NAME_LENGTH } from '@/utils/mix/mixInput';
import { VISCOSITY_RANGE } from '@/utils/mix/ranges';
import { appendCopySuffix } from '@/utils/text/appendCopySuffix';
import {
  createDecimalFieldSchema,
  createOptionalFieldSchema,
  createRequiredFieldSchema,
} from '@/utils/text/fieldSchemas';

import { MAX_PAINT_NOTE_LENGTH, type Paint } from './paint';

export const paintFormSchema = v.object({
  brand: createRequiredFieldSchema(MAX_PAINT_NAME_LENGTH, 'Enter the brand.'),
  line: createRequiredFieldSchema(MAX_PAINT_NAME_LENGTH, 'Enter the paint line.'),
  chemistry: v.picklist(CHEMISTRIES),
  viscosity: createDecimalFieldSchema(
    VISCOSITY_RANGE,
    2,
    `Enter a number from ${VISCOSITY_RANGE.min.toFixed(1)} to ${VISCOSITY_RANGE.max.toFixed(1)}.`,
  ),
  note: createOptionalFieldSchema(MAX_PAINT_NOTE_LENGTH),
});

export type PaintFormValues = v.InferInput<typeof paintFormSchema>;
export type ValidPaintForm = v.InferOutput<typeof paintFormSchema>;

export const EMPTY_PAINT_FORM: PaintFormValues = {
  brand: '',
  line: '',
  chemistry: 'acrylic',
  viscosity: '',
  note: '',
};

export function createPaintFormValues(paint: Paint): PaintFormValues {
  return {
    brand: paint.brand,
    line: paint.line,
    chemistry: paint.chemistry,
    viscosity: formatViscosity(paint.viscosity),
    note: paint.isBuiltIn ? '' : paint.note,
  };
}

export function createDuplicateFormValues(paint: Paint): PaintFormValues {
  const line = appendCopySuffix(paint.line, MAX_PAINT_NAME_LENGTH);
  return { ...createPaintFormValues(paint), line };
}
