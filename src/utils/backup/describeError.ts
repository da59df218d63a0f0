import { formatCount } from '@/utils/text/formatCount';

import type { BackupError, BackupErrorCode } from './BackupError';
import { MAX_ENTRY_BYTE_COUNT, MAX_ENTRY_COUNT } from './backupFormat';

export type ErrorText = { title: string; message: string };

const MAX_DISPLAYED_NAME_LENGTH = 80;

const USE_ORIGINAL = 'Choose the original backup file, or another backup.';

/** `entry` is the name of the file inside the archive, as the subject of a sentence. */
function getRestoreErrorTexts(entry: string): Record<BackupErrorCode, ErrorText> {
  return {
    canceled: {
      title: 'Restore stopped',
      message: 'The recipes restored so far are complete. Continue to add the rest.',
    },
    damaged: {
      title: 'This backup is damaged',
      message: `${entry} no longer matches what was saved. Copy the backup to this device again, or choose another one.`,
    },
    encrypted: {
      title: 'This ZIP has a password',
      message: `Skimdrop can't open password-protected files. ${USE_ORIGINAL}`,
    },
    entryMissing: {
      title: 'Part of this backup is missing',
      message: `${entry} isn't in the ZIP. ${USE_ORIGINAL}`,
    },
    entryTooLarge: {
      title: 'A file is too large',
      message: `${entry} is over the ${MAX_ENTRY_BYTE_COUNT / 1e6} MB limit for one file in a backup.`,
    },
    fileUnreadable: {
      title: "Couldn't open the file",
      message:
        'If it is in a cloud drive, download it first. This device also needs enough free space for a copy of it.',
    },
    invalidContent: {
      title: "Couldn't read this backup",
      message: `${entry} holds data that isn't valid, perhaps after an edit. ${USE_ORIGINAL}`,
    },
    multipleBackups: {
      title: 'This ZIP holds several backups',
      message: 'Zip each backup on its own, then restore them one at a time, in any order.',
    },
    newerVersion: {
      title: 'Update Skimdrop first',
      message: 'This backup was made by a newer version of the app.',
    },
    notBackup: {
      title: "This isn't a Skimdrop backup",
      message: 'Look for a ZIP file with a name that starts with “skimdrop-backup”.',
    },
    storageFull: {
      title: 'Storage full',
      message:
        'The recipes restored so far are complete. Free up some space, then continue to add the rest.',
    },
    storageUnreadable: {
      title: "Couldn't read your journal",
      message: 'Nothing was changed. Try again, or restart the app if it keeps happening.',
    },
    tooManyEntries: {
      title: 'Too many photos',
      message: `One backup holds up to ${formatCount(MAX_ENTRY_COUNT, 'file')}. Remove some photos and try again.`,
    },
    truncated: {
      title: 'This file is incomplete',
      message:
        'Its end is missing or damaged, usually because a download was cut short. Copy it to this device again.',
    },
    unsupportedCompression: {
      title: "Couldn't unzip this file",
      message: `It was compressed with a method that Skimdrop doesn't support. ${USE_ORIGINAL}`,
    },
  };
}

function describeEntry(entryName: string | undefined): string {
  if (!entryName) return 'The file';
  return entryName.endsWith('.jpg')
    ? 'A photo'
    : `“${entryName.slice(-MAX_DISPLAYED_NAME_LENGTH)}”`;
}

export function describeRestoreError({ code, entryName }: BackupError): ErrorText {
  return getRestoreErrorTexts(describeEntry(entryName))[code];
}

export function describeBackupError(error: BackupError): ErrorText {
  if (error.code !== 'storageFull') return describeRestoreError(error);
  return {
    title: 'Storage full',
    message:
      'A backup needs about as much free space as your journal uses. Free up some space and try again.',
  };
}
