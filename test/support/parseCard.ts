import { parse, type DefaultTreeAdapterTypes as Tree } from 'parse5';

function getDescendants(node: Tree.Node): Tree.Node[] {
  const children = 'childNodes' in node ? node.childNodes : [];
  return children.flatMap((child) => [child, ...getDescendants(child)]);
}

function getText(element: Tree.Element) {
  const texts = getDescendants(element).map((node) => ('value' in node ? node.value : ''));
  return texts.join('').trim();
}

/** Parses the HTML of a recipe card as a browser does. */
export function parseCard(html = '') {
  const elements = getDescendants(parse(html)).filter((node) => 'tagName' in node);
  const getTexts = (...tagNames: string[]) =>
    elements.filter(({ tagName }) => tagNames.includes(tagName)).map(getText);

  const css = getTexts('style').join('');
  const cssUrls = [...css.matchAll(/(?:url\(|@import )([^)\n]*)/g)].map(([, url]) => url);
  const attributeUrls = elements
    .flatMap(({ attrs }) => attrs)
    .filter(({ name }) => ['src', 'srcset', 'href'].includes(name))
    .map(({ value }) => value);

  return {
    tagNames: elements.map(({ tagName }) => tagName),
    lines: getTexts('h1', 'p'),
    css,
    urls: [...cssUrls, ...attributeUrls],
  };
}
