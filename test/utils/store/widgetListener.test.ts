import { mixEdited, mixLoaded, undoDismissed } from '@/utils/store/calculatorSlice';
import { createAppStore } from '@/utils/store/createAppStore';
import { recipeDeleted, recipeSaved } from '@/utils/store/journalSlice';
import { settingsChanged } from '@/utils/store/settingsSlice';
import { createWidgetPayload } from '@/utils/widget/widgetPayload';

import { FakeServices } from '../../../dev/fakes/FakeServices';
import { buildInput, buildRecipe } from '../../support/builders';

jest.useFakeTimers();

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

async function launchStore(services = new FakeServices()) {
  const { store, loadResult, flushWrites } = createAppStore(services);
  await loadResult;
  return { dispatch: store.dispatch, flushWrites, services, widgetStore: services.widgetStore };
}

function editPressure(psi: number) {
  return mixEdited({ input: buildInput({ psi }), invalidText: {} });
}

describe('calculator', () => {
  test('updates the widget 3 seconds after a change', async () => {
    const { dispatch, widgetStore } = await launchStore();
    dispatch(editPressure(25));

    await advanceTime(2999);
    expect(widgetStore.payload).toBeUndefined();

    await advanceTime(1);
    expect(widgetStore.payload?.setup).toBe('25 psi · 0.2 mm');
  });

  test('restarts the timer on each change', async () => {
    const { dispatch, widgetStore } = await launchStore();
    dispatch(editPressure(25));
    await advanceTime(2000);
    dispatch(editPressure(30));

    await advanceTime(2999);

    expect(widgetStore.writeCount).toBe(0);
  });

  test('does not restart the timer when Undo is dismissed', async () => {
    const { dispatch, widgetStore } = await launchStore();
    dispatch(mixLoaded({ input: buildInput(), message: 'Mix loaded' }));
    await advanceTime(2000);
    dispatch(undoDismissed());

    await advanceTime(1000);

    expect(widgetStore.writeCount).toBe(1);
  });

  test('does not update the widget on a launch with stored inputs and settings', async () => {
    const { dispatch, services, widgetStore } = await launchStore();
    dispatch(settingsChanged({ pressureUnit: 'bar' }));
    dispatch(editPressure(25));
    dispatch(recipeSaved(buildRecipe()));
    await advanceTime(5000);
    widgetStore.writeCount = 0;

    await launchStore(services);
    await advanceTime(5000);

    expect(widgetStore.writeCount).toBe(0);
  });

  test('does not update the widget while a field is invalid', async () => {
    const { dispatch, widgetStore } = await launchStore();
    dispatch(editPressure(25));
    dispatch(mixEdited({ input: buildInput({ envOn: true }), invalidText: { humidity: '500' } }));

    await advanceTime(5000);

    expect(widgetStore.writeCount).toBe(0);
  });

  test('writes a pending update at once when the app leaves the foreground', async () => {
    const { dispatch, flushWrites, widgetStore } = await launchStore();
    dispatch(editPressure(25));

    flushWrites();
    await advanceTime(0);

    expect(widgetStore.payload?.setup).toBe('25 psi · 0.2 mm');
  });
});

describe('saved recipe', () => {
  test('updates the widget at once', async () => {
    const { dispatch, widgetStore } = await launchStore();

    dispatch(recipeSaved(buildRecipe()));
    await advanceTime(0);

    expect(widgetStore.payload?.recipeName).toBe('Desert tank');
  });

  test('cancels a pending calculator update', async () => {
    const { dispatch, widgetStore } = await launchStore();
    dispatch(editPressure(25));

    dispatch(recipeSaved(buildRecipe()));
    await advanceTime(5000);

    expect(widgetStore.payload?.setup).toBe('20 psi · 0.2 mm');
  });

  test('is replaced by a later calculation', async () => {
    const { dispatch, widgetStore } = await launchStore();
    dispatch(recipeSaved(buildRecipe()));

    dispatch(editPressure(25));
    await advanceTime(3000);

    expect(widgetStore.payload).toMatchObject({ recipeName: undefined, setup: '25 psi · 0.2 mm' });
  });

  test('keeps its name when its own mix is loaded into the calculator', async () => {
    const { dispatch, widgetStore } = await launchStore();
    dispatch(recipeSaved(buildRecipe()));

    dispatch(mixLoaded({ input: buildInput(), message: 'Mix loaded' }));
    await advanceTime(5000);

    expect(widgetStore.payload?.recipeName).toBe('Desert tank');
  });

  test('updates the widget after an earlier write failed', async () => {
    const { dispatch, widgetStore } = await launchStore();
    widgetStore.shouldRejectWrites = true;
    dispatch(recipeSaved(buildRecipe()));
    await advanceTime(0);
    widgetStore.shouldRejectWrites = false;

    dispatch(recipeSaved(buildRecipe({ name: 'Cobalt armor' })));
    await advanceTime(0);

    expect(widgetStore.payload?.recipeName).toBe('Cobalt armor');
  });
});

describe('pressure unit', () => {
  test('reformats the mix that an earlier launch wrote', async () => {
    const { dispatch, widgetStore } = await launchStore();
    widgetStore.payload = createWidgetPayload({ recipeName: 'Tank', input: buildInput() }, 'psi');

    dispatch(settingsChanged({ pressureUnit: 'MPa' }));
    await advanceTime(0);

    expect(widgetStore.payload).toMatchObject({ recipeName: 'Tank', setup: '0.138 MPa · 0.2 mm' });
  });

  test('applies to a pending calculator update', async () => {
    const { dispatch, widgetStore } = await launchStore();
    dispatch(editPressure(25));

    dispatch(settingsChanged({ pressureUnit: 'bar' }));
    await advanceTime(3000);

    expect(widgetStore.payload?.setup).toBe('1.72 bar · 0.2 mm');
  });

  test('leaves an empty widget empty', async () => {
    const { dispatch, widgetStore } = await launchStore();

    dispatch(settingsChanged({ pressureUnit: 'bar' }));
    await advanceTime(5000);

    expect(widgetStore.payload).toBeUndefined();
  });
});

test('removes the name of a deleted recipe and keeps its mix', async () => {
  const { dispatch, widgetStore } = await launchStore();
  dispatch(recipeSaved(buildRecipe()));

  dispatch(recipeDeleted(buildRecipe()));
  await advanceTime(0);

  expect(widgetStore.payload).toMatchObject({ recipeName: undefined, paintDrops: '10' });
});
