function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Divides `dropCount` in proportion to the integer `parts`, by largest remainder. Equal remainders
 * favor the lower index.
 */
export function splitDrops(dropCount: number, parts: readonly number[]): number[] {
  const totalParts = sumValues(parts);
  const quotients = parts.map((part) => Math.floor((dropCount * part) / totalParts));

  const roundedUpIndexes = parts
    .map((part, index) => ({ index, remainder: (dropCount * part) % totalParts }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, dropCount - sumValues(quotients))
    .map(({ index }) => index);

  return quotients.map((quotient, index) => quotient + (roundedUpIndexes.includes(index) ? 1 : 0));
}
