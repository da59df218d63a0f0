import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { advanceTime } from './renderApp';

/** 10 points per psi. */
const TRACK_WIDTH = 300;

/**
 * Starts a pan on the pressure slider and returns a function that moves the finger to `x`.
 * Gesture Handler's `fireGestureHandler` always ends the gesture, so it cannot test mid-drag.
 */
export async function startPressureDrag() {
  const track = screen.getByTestId('pressure-track');
  act(() => track.props.onLayout({ nativeEvent: { layout: { width: TRACK_WIDTH } } }));
  await advanceTime(50);

  const [, panGesture] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  const event = { handlerTag: panGesture.handlerTag, state: State.ACTIVE };
  DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState: State.BEGAN });

  return async function moveFinger(x: number) {
    await act(async () => DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, x }));
    await advanceTime(16);
  };
}
