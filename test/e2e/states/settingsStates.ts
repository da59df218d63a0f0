import type { ScreenStates } from './ScreenState';
import { clickButton, clickButtons } from '../support/actions';

export const settingsStates: ScreenStates = {
  'settings-default': (page) => clickButton(page, 'Settings'),
  'settings-nozzles': (page) => clickButtons(page, ['Settings', /^My nozzles/]),
  'settings-about': (page) => clickButtons(page, ['Settings', 'About and safety']),
};
