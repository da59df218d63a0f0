import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { saveMixAsRecipe } from './support/actions';
import { advanceTime } from './support/renderApp';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue('main');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

// As in Expo Go, neither widget library finds its native module here.
jest.requireActual('../index');

test('registers the Android widget task', () => {
  expect(registerHeadlessTask).toHaveBeenCalledWith('RNWidgetBackgroundTask', expect.any(Function));
});

test('starts and saves a recipe where the widget modules are absent', async () => {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await advanceTime(50);

  await saveMixAsRecipe('Desert tank');

  expect(screen.getByRole('button', { name: /^Desert tank,/ })).toBeOnTheScreen();
});
