const DECIMAL_PATTERN = /^-?(\d+(\.\d*)?|\.\d+)$/;

/**
 * Parses a number with a decimal point or comma. NFKC converts the full-width digits of East Asian
 * keyboards. Returns `undefined` unless the whole of `text` is one number.
 */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : undefined;
}
