import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ScreenStates } from './ScreenState';
import { clickButton, clickButtons } from '../support/actions';
import { chooseBackupFile, downloadBackup } from '../support/backupActions';
import { stubService } from '../support/device';

const BACKUP_PATH = join(__dirname, '../../fixtures/backup-format-1.zip');

export const settingsStates: ScreenStates = {
  'settings-default': (page) => clickButton(page, 'Settings'),
  'settings-nozzles': (page) => clickButtons(page, ['Settings', /^My nozzles/]),
  'settings-about': (page) => clickButtons(page, ['Settings', 'About and safety']),

  'backup-intro': (page) => clickButtons(page, ['Settings', /^Back up to a file/]),
  'backup-progress': async (page) => {
    await stubService(page, 'photoStore.readBytes', 'hang');
    await clickButtons(page, ['Settings', /^Back up to a file/, 'Create backup']);
  },
  'backup-ready': (page) => downloadBackup(page),

  'restore-intro': (page) => clickButtons(page, ['Settings', 'Restore from a file']),
  'restore-preview': async (page) => {
    await chooseBackupFile(page, BACKUP_PATH);
    await page.getByText('Choose another file').waitFor();
  },
  'restore-result': async (page) => {
    await chooseBackupFile(page, BACKUP_PATH);
    await clickButton(page, 'Restore');
    await page.getByText('Restore complete').waitFor();
  },
  'restore-error': async (page) => {
    const buffer = readFileSync(BACKUP_PATH).subarray(0, 500);
    await chooseBackupFile(page, { name: 'truncated.zip', mimeType: 'application/zip', buffer });
    await page.getByText('Choose another file').waitFor();
  },
};
