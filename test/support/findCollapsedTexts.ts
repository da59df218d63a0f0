import { Dimensions, StyleSheet } from 'react-native';
import {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  loadYoga,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

/** The mean advance of a Poppins character, in em. */
const CHARACTER_WIDTH = 0.55;
const MIN_LEGIBLE_WIDTH = 24;
const EDGE_NAMES = ['', 'Left', 'Right', 'Horizontal'];
const ALIGNMENTS = {
  'flex-start': Align.FlexStart,
  'flex-end': Align.FlexEnd,
  center: Align.Center,
};

function getText(element) {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join('');
}

/** Applies the properties of `style` that affect widths. */
function applyStyle(node, style) {
  node.setWidth(style.width ?? 'auto');
  node.setMinWidth(style.minWidth);
  node.setMaxWidth(style.maxWidth);
  node.setFlex(style.flex);
  node.setFlexBasis(style.flexBasis ?? 'auto');
  node.setFlexGrow(style.flexGrow);
  node.setFlexShrink(style.flexShrink);
  node.setFlexDirection(style.flexDirection === 'row' ? FlexDirection.Row : FlexDirection.Column);
  node.setFlexWrap(style.flexWrap === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
  node.setAlignItems(ALIGNMENTS[style.alignItems] ?? Align.Stretch);
  node.setAlignSelf(ALIGNMENTS[style.alignSelf] ?? Align.Auto);
  node.setGap(Gutter.Column, style.columnGap ?? style.gap);
  node.setPositionType(
    style.position === 'absolute' ? PositionType.Absolute : PositionType.Relative,
  );
  node.setPosition(Edge.Left, style.left ?? style.inset);
  node.setPosition(Edge.Right, style.right ?? style.inset);
  for (const edgeName of EDGE_NAMES) {
    node.setMargin(Edge[edgeName || 'All'], style[`margin${edgeName}`]);
    node.setPadding(Edge[edgeName || 'All'], style[`padding${edgeName}`]);
  }
}

/**
 * Lays out a rendered `tree` with the errata that React Native enables, under which widths can
 * differ from a browser's. Returns each text that ends up too narrow to read.
 */
export async function findCollapsedTexts(tree) {
  const { width, height, fontScale } = Dimensions.get('window');
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  const texts = [];

  function createNode(element) {
    const node = yoga.Node.create(config);
    const style = StyleSheet.flatten(element.props.style) ?? {};
    applyStyle(node, style);

    if (element.type === 'Text') {
      const text = getText(element);
      const fontSize = style.fontSize * (element.props.allowFontScaling === false ? 1 : fontScale);
      const naturalWidth = [...text].length * fontSize * CHARACTER_WIDTH;
      node.setMeasureFunc((maxWidth) => ({
        width: maxWidth < naturalWidth ? maxWidth : naturalWidth,
        height: 1,
      }));
      texts.push({ text, node, minWidth: Math.floor(Math.min(naturalWidth, MIN_LEGIBLE_WIDTH)) });
    } else {
      element.children?.forEach((child, index) => node.insertChild(createNode(child), index));
    }
    return node;
  }

  createNode(tree).calculateLayout(width, height);
  return texts
    .filter(({ node, minWidth }) => node.getComputedWidth() < minWidth)
    .map(({ text }) => text);
}
