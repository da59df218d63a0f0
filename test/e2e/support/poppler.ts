import { execFileSync } from 'node:child_process';

function runPoppler(command: string, args: string[], pdf: Buffer) {
  return execFileSync(command, args, { input: pdf, encoding: 'utf8' });
}

/** Splits the rows of a poppler listing, below its two header lines, into columns. */
function parseListing(listing: string) {
  const rows = listing.trim().split('\n').slice(2);
  return rows.map((row) => row.trim().split(/\s+/));
}

/** Returns poppler's name for the page size: "A4" or "letter". */
export function getPaperName(pdf: Buffer) {
  return runPoppler('pdfinfo', ['-'], pdf).match(/^Page size:.*\((\w+)\)$/m)?.[1];
}

/** Returns the text of each page, with whitespace collapsed. */
export function getPageTexts(pdf: Buffer) {
  const pageTexts = runPoppler('pdftotext', ['-layout', '-', '-'], pdf).split('\f').slice(0, -1);
  return pageTexts.map((text) => text.replace(/\s+/g, ' ').trim());
}

export function getImageSizes(pdf: Buffer) {
  const rows = parseListing(runPoppler('pdfimages', ['-list', '-'], pdf));
  return rows.map(([, , , width, height]) => ({ width: Number(width), height: Number(height) }));
}

/** Returns the names of the embedded fonts, without their subset prefixes. */
export function getFontNames(pdf: Buffer) {
  const rows = parseListing(runPoppler('pdffonts', ['-'], pdf));
  return new Set(rows.map(([name = '']) => name.replace(/^[A-Z]+\+/, '')));
}

/** Returns the horizontal extent of all text, in whole points from the left edge of the page. */
export function getTextBounds(pdf: Buffer) {
  const boxes = runPoppler('pdftotext', ['-bbox', '-', '-'], pdf);
  const edges = [...boxes.matchAll(/xM(?:in|ax)="([\d.-]+)"/g)].map(([, x]) =>
    Math.round(Number(x)),
  );
  return { left: Math.min(...edges), right: Math.max(...edges) };
}
