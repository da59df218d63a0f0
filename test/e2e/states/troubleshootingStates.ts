import type { ScreenStates } from './ScreenState';
import { choosePaint, clickButton, clickButtons } from '../support/actions';

export const troubleshootingStates: ScreenStates = {
  'troubleshooting-list': (page) => clickButton(page, 'Having problems?'),
  'troubleshooting-card': (page) => clickButtons(page, ['Having problems?', /^Spiderwebbing/]),
  'troubleshooting-disabled-fix': async (page) => {
    await choosePaint(page, 'Citadel Shade');
    await clickButtons(page, ['Having problems?', /^Runs/]);
    await page.getByRole('button', { name: /^Apply/, disabled: true }).scrollIntoViewIfNeeded();
  },
  'troubleshooting-applied': (page) =>
    clickButtons(page, ['Having problems?', /^Tip dry/, /^Apply/]),
};
