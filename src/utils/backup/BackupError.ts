export type BackupErrorCode =
  | 'canceled'
  | 'damaged'
  | 'encrypted'
  | 'entryMissing'
  | 'entryTooLarge'
  | 'fileUnreadable'
  | 'invalidContent'
  | 'multipleBackups'
  | 'newerVersion'
  | 'notBackup'
  | 'storageFull'
  | 'storageUnreadable'
  | 'tooManyEntries'
  | 'truncated'
  | 'unsupportedCompression';

type BackupErrorDetails = { entryName?: string; cause?: unknown };

export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly entryName: string | undefined;

  constructor(code: BackupErrorCode, { entryName, cause }: BackupErrorDetails = {}) {
    super(`Backup error "${code}"${entryName ? ` in entry "${entryName}"` : ''}`, { cause });
    this.code = code;
    this.entryName = entryName;
  }
}

/** Returns `error` if it is a `BackupError`, and otherwise wraps it in one with `code`. */
export function convertToBackupError(error: unknown, code: BackupErrorCode): BackupError {
  return error instanceof BackupError ? error : new BackupError(code, { cause: error });
}

/** Returns a rejection handler that throws `convertToBackupError(error, code)`. */
export function rethrowAs(code: BackupErrorCode): (error: unknown) => never {
  return (error) => {
    throw convertToBackupError(error, code);
  };
}
