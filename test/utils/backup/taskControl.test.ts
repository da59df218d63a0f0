import { createStepReporter } from '@/utils/backup/taskControl';

jest.useFakeTimers();

test('reports the progress at most once in 50 ms', async () => {
  const onProgress = jest.fn();
  const reportStep = createStepReporter(4, { onProgress });

  for (let index = 0; index < 4; index += 1) {
    await Promise.all([reportStep(), jest.advanceTimersByTimeAsync(30)]);
  }

  expect(onProgress.mock.calls).toEqual([[0.25], [0.75]]);
});

test('yields to the event loop, where a press can cancel the task', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  const reportStep = createStepReporter(2, { signal: controller.signal });

  await expect(Promise.all([reportStep(), jest.runAllTimersAsync()])).rejects.toMatchObject({
    code: 'canceled',
  });
});
