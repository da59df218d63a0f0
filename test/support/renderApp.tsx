import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { App } from '@/components/App';

import { FakeServices } from '../../dev/fakes/FakeServices';

jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
setUpTests();
// Reanimated observes a scroll view through its native tag, which the ScrollView mock lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

export const user = userEvent.setup();

/** Runs the timers due within `durationMs`, and the promises they start. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services = new FakeServices()) {
  jest.mocked(AppState.addEventListener).mockClear();
  render(<App services={services} />);
  await advanceTime(50);
  return services;
}

export async function leaveForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('background')));
}

/** Waits for the throttled writes, then launches the app again on the same storage. */
export async function restartApp(services: FakeServices) {
  await advanceTime(2000);
  screen.unmount();
  await renderApp(services);
}
