import { z } from 'zod/v3';

import { integerSchema } from '@/utils/text/valueSchemas';

const faultIdSchema = z.enum([
  'tipDry',
  'spiderwebbing',
  'orangePeel',
  'cobwebbing',
  'spatter',
  'grainyFinish',
  'runs',
  'clogging',
  'cupBubbles',
  'cloudyFinish',
]);

const fixSchema = z.strictObject({
  text: z.string(),
  /** The instructions for a fix that has no `adjust`. */
  detail: z.string().optional(),
  adjust: z
    .strictObject({ psiDelta: integerSchema.optional(), thinnerDelta: integerSchema.optional() })
    .optional(),
});

export const troubleCardSchema = z.strictObject({
  id: faultIdSchema,
  title: z.string(),
  /** Describes the illustration of the fault. */
  summary: z.string(),
  /** Describes the illustration of the correct result. */
  targetSummary: z.string(),
  symptoms: z.string().array(),
  causes: z.string().array(),
  fixes: fixSchema.array(),
  /** A fault that shares a name with this one and has the opposite fixes. */
  relatedFault: z.strictObject({ id: faultIdSchema, question: z.string() }).optional(),
});

export type FaultId = z.infer<typeof faultIdSchema>;
export type Fix = z.infer<typeof fixSchema>;
export type TroubleCard = z.infer<typeof troubleCardSchema>;
