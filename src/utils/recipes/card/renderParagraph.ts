import escapeHtml from 'escape-html';

/** Returns `text` escaped in a paragraph, or an empty string if there is no text. */
export function renderParagraph(className: string, text: string | false | undefined): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}
