import type { MixInput } from './mixInput';

const ENVIRONMENT_FIELDS = ['temperature', 'humidity'] as const;

export type EnvironmentField = (typeof ENVIRONMENT_FIELDS)[number];

export type MixFormValue = {
  /** Always valid. An invalid field keeps its last valid value here. */
  input: MixInput;
  /** The typed text of each field that does not currently parse. */
  invalidText: Partial<Record<EnvironmentField, string>>;
};

export type MixFormUpdate = (value: MixFormValue) => MixFormValue;

export function createMixFormValue(input: MixInput): MixFormValue {
  return { input, invalidText: {} };
}

/** Returns the first field that blocks the result, a save and a widget update. */
export function findInvalidField(value: MixFormValue): EnvironmentField | undefined {
  if (!value.input.envOn) return undefined;
  return ENVIRONMENT_FIELDS.find((field) => value.invalidText[field] !== undefined);
}

/** Wraps `editInput` as an update that preserves the identity of an unchanged value. */
export function createInputUpdate(editInput: (input: MixInput) => MixInput): MixFormUpdate {
  return (value) => {
    const input = editInput(value.input);
    return input === value.input ? value : { ...value, input };
  };
}
