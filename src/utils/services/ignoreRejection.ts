/** Marks `operation` as best effort: its failure loses no data and the user cannot act on it. */
export async function ignoreRejection(operation: Promise<unknown>): Promise<void> {
  await operation.catch(() => undefined);
}
