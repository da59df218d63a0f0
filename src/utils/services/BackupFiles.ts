export type WritableFile = {
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Closes the file and returns its URI. */
  finish(): Promise<string>;
  /** Closes and deletes the file. */
  discard(): Promise<void>;
};

export type ReadableFile = {
  byteCount: number;
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): Promise<void>;
};

export type BackupFiles = {
  /** Creates a temporary file, and deletes the one from the previous call. */
  createFile(fileName: string): Promise<WritableFile>;
  /** Opens the system file picker. Resolves to `undefined` on cancel. */
  pickFile(): Promise<ReadableFile | undefined>;
};
