/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 999.95e6) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount > 999e3) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
