/** Returns `name` marked as a copy, or unchanged if that would exceed `maxLength`. */
export function appendCopySuffix(name: string, maxLength: number): string {
  const copyName = `${name} (copy)`;
  return copyName.length <= maxLength ? copyName : name;
}
