import * as v from 'valibot';

const faultIdSchema = v.picklist([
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

const deltaSchema = v.optional(v.pipe(v.number(), v.integer()));

const fixSchema = v.strictObject({
  text: v.string(),
  /** The instructions for a fix that has no `adjust`. */
  detail: v.optional(v.string()),
  adjust: v.optional(v.strictObject({ psiDelta: deltaSchema, thinnerDelta: deltaSchema })),
});

export const troubleCardSchema = v.strictObject({
  id: faultIdSchema,
  title: v.string(),
  /** Describes the illustration of the fault. */
  summary: v.string(),
  /** Describes the illustration of the correct result. */
  targetSummary: v.string(),
  symptoms: v.array(v.string()),
  causes: v.array(v.string()),
  fixes: v.array(fixSchema),
  /** A fault that shares a name with this one and has the opposite fixes. */
  relatedFault: v.optional(v.strictObject({ id: faultIdSchema, question: v.string() })),
});

export type FaultId = v.InferOutput<typeof faultIdSchema>;
export type Fix = v.InferOutput<typeof fixSchema>;
export type TroubleCard = v.InferOutput<typeof troubleCardSchema>;
