/** Formats `count` with a regular English noun: "1 layer", "1,200 recipes". */
export function formatCount(count: number, singularNoun: string): string {
  const groupedCount = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${groupedCount} ${singularNoun}${count === 1 ? '' : 's'}`;
}
