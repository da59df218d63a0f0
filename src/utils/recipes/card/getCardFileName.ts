const EXTENSION = '.pdf';
const MAX_FILE_NAME_BYTE_COUNT = 255;

// As in the scales "1/35" and "1:72".
const INNER_SEPARATORS = /\b[/:]\b/g;
// Reserved by a file system that the card may be shared to, or by java.net.URI on Android.
// expo-file-system percent-encodes `%` and `#`, but not `^`, `|` or square brackets.
const RESERVED_CHARACTERS = /[\\/:*?"<>|^]/g;
// Control characters, unpaired surrogates and text direction overrides.
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

/** iOS decomposes file names, which can triple the size of a Korean one. */
function getDecomposedByteCount(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

function truncateStem(stem: string): string {
  const codePoints = [...stem];
  while (getDecomposedByteCount(codePoints.join('') + EXTENSION) > MAX_FILE_NAME_BYTE_COUNT) {
    codePoints.pop();
  }
  return codePoints.join('');
}

export function getCardFileName(recipeName: string): string {
  const stem = recipeName
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(INNER_SEPARATORS, '-')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(UNPRINTABLE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${truncateStem(stem) || 'Recipe'}${EXTENSION}`;
}
