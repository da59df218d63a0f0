import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { changeSetup } from '@/utils/mix/editMixInput';
import { createMixFormValue, findInvalidField, type MixFormValue } from '@/utils/mix/mixFormValue';
import type { MixInput } from '@/utils/mix/mixInput';
import { createDefaultMixInput } from '@/utils/paints/createDefaultMixInput';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';

import { settingsChanged } from './settingsSlice';

export type CalculatorState = {
  form: MixFormValue;
  /** Counts the `mixLoaded` actions. */
  loadCount: number;
  /** Set by `mixLoaded`, until the next edit. */
  undo?: { message: string; previousForm: MixFormValue };
};

const initialState: CalculatorState = {
  form: createMixFormValue(createDefaultMixInput(DEFAULT_SETTINGS.defaultDrops)),
  loadCount: 0,
};

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState,
  reducers: {
    mixEdited: ({ loadCount }, { payload: form }: PayloadAction<MixFormValue>) => ({
      form,
      loadCount,
    }),

    /** Replaces the mix from outside the calculator, which then shows `message` with Undo. */
    mixLoaded(calculator, { payload }: PayloadAction<{ input: MixInput; message: string }>) {
      calculator.undo = { message: payload.message, previousForm: calculator.form };
      calculator.form = createMixFormValue(payload.input);
      calculator.loadCount += 1;
    },

    undoDismissed(calculator) {
      delete calculator.undo;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(settingsChanged, ({ form }, { payload: { defaultDrops, tempUnit } }) => {
      if (defaultDrops) form.input = changeSetup(form.input, { totalDrops: defaultDrops });
      if (tempUnit) delete form.invalidText.temperature;
    });
  },
  selectors: {
    selectMixForm: ({ form }) => form,
    selectMixInput: ({ form }) => form.input,
    /** The input while it has an override and shows a result. */
    selectOverriddenInput: ({ form }) =>
      form.input.thinnerOverride === undefined || findInvalidField(form) ? undefined : form.input,
  },
});

export const { mixEdited, mixLoaded, undoDismissed } = calculatorSlice.actions;
export const { selectMixForm, selectMixInput, selectOverriddenInput } = calculatorSlice.selectors;
