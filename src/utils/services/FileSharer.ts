export type SharedFileType = 'pdf' | 'zip';

export type FileSharer = {
  /** Opens the share sheet. Resolves the same way on cancel and on success. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
};
