import { createAction, createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { findInvalidField } from '@/utils/mix/mixFormValue';
import { ignoreRejection } from '@/utils/services/ignoreRejection';
import type { WidgetStore } from '@/utils/services/WidgetStore';
import { createMixLink } from '@/utils/widget/mixLink';
import {
  createWidgetPayload,
  getRecipeMix,
  type WidgetMix,
  type WidgetPayload,
} from '@/utils/widget/widgetPayload';

import { selectMixForm } from './calculatorSlice';
import { recipeDeleted, recipeSaved } from './journalSlice';
import type { RootState } from './rootReducer';

const CALCULATOR_DEBOUNCE_MS = 3000;

/** Ends the debounce early. Timers do not run in the background, which is when the widget is seen. */
export const widgetFlushRequested = createAction('widget/flushRequested');

/** Returns the mix to show, or `undefined` to leave the widget unchanged. */
type MixSelector = (currentPayload: WidgetPayload | undefined) => WidgetMix | undefined;

/** Keeps the home-screen widget on the mix that was last saved or calculated. */
export function createWidgetListener(widgetStore: WidgetStore): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState>();
  let updateQueue = Promise.resolve();

  /** Updates run one at a time, because each reads the payload before it writes. */
  function enqueueUpdate({ settings }: RootState, selectMix: MixSelector): void {
    const update = updateQueue.then(async () => {
      const mix = selectMix(await widgetStore.readPayload());
      if (mix) await widgetStore.writePayload(createWidgetPayload(mix, settings.pressureUnit));
    });
    updateQueue = ignoreRejection(update);
  }

  startListening({
    actionCreator: recipeSaved,
    effect: ({ payload: recipe }, { getState }) =>
      enqueueUpdate(getState(), () => getRecipeMix(recipe)),
  });

  startListening({
    actionCreator: recipeDeleted,
    effect: ({ payload: { name } }, { getState }) =>
      enqueueUpdate(getState(), (currentPayload) =>
        currentPayload?.recipeName === name ? { input: currentPayload.input } : undefined,
      ),
  });

  startListening({
    predicate: (action, state, previousState) =>
      action.type !== REHYDRATE && selectMixForm(state) !== selectMixForm(previousState),
    async effect(_action, { cancelActiveListeners, getState, take }) {
      cancelActiveListeners();
      const interruption = await take(
        isAnyOf(recipeSaved, widgetFlushRequested),
        CALCULATOR_DEBOUNCE_MS,
      );
      const form = selectMixForm(getState());
      if (recipeSaved.match(interruption?.[0]) || findInvalidField(form)) return;

      // A tap on the widget loads its own mix, which must not remove the recipe name.
      enqueueUpdate(getState(), (currentPayload) =>
        currentPayload?.link === createMixLink(form.input) ? undefined : { input: form.input },
      );
    },
  });

  startListening({
    predicate: (action, { settings }, previousState) =>
      action.type !== REHYDRATE && settings.pressureUnit !== previousState.settings.pressureUnit,
    effect: (_action, { getState }) =>
      enqueueUpdate(getState(), (currentPayload) => currentPayload),
  });

  return middleware;
}
