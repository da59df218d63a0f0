import { join } from 'node:path';

import type { ScreenStates } from './ScreenState';
import { clickButton, clickButtons } from '../support/actions';
import { chooseBackupFile } from '../support/backupActions';
import { stubService } from '../support/device';

const BACKUP_PATH = join(__dirname, '../../fixtures/backup-format-1.zip');
const OPEN_BACKUP = ['Settings', /^Back up to a file/];

export const backupStates: ScreenStates = {
  'backup-intro': (page) => clickButtons(page, OPEN_BACKUP),
  'backup-progress': async (page) => {
    await stubService(page, 'photoStore.readBytes', 'hang');
    await clickButtons(page, [...OPEN_BACKUP, 'Create backup']);
  },
  'backup-ready': async (page) => {
    await clickButtons(page, [...OPEN_BACKUP, 'Create backup']);
    await page.getByText('Backup ready').waitFor();
  },
  'restore-intro': (page) => clickButtons(page, ['Settings', 'Restore from a file']),
  'restore-preview': async (page) => {
    await chooseBackupFile(page, BACKUP_PATH);
    await page.getByText('Ready to restore').waitFor();
  },
  'restore-result': async (page) => {
    await chooseBackupFile(page, BACKUP_PATH);
    await clickButton(page, 'Restore');
    await page.getByText('Restore complete').waitFor();
  },
  'restore-error': async (page) => {
    await chooseBackupFile(page, __filename);
    await page.getByText("This isn't a Skimdrop backup").waitFor();
  },
};
