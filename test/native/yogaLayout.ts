import { StyleSheet } from 'react-native';
import {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const ALIGNMENTS = {
  center: Align.Center,
  'flex-start': Align.FlexStart,
  'flex-end': Align.FlexEnd,
  stretch: Align.Stretch,
};

const JUSTIFICATIONS = {
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'space-between': Justify.SpaceBetween,
};

/** The style properties that affect a view's frame. */
const STYLE_SETTERS = {
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  flex: (node, value) => node.setFlex(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexDirection: (node, value) =>
    node.setFlexDirection(value === 'row' ? FlexDirection.Row : FlexDirection.Column),
  flexWrap: (node, value) => node.setFlexWrap(value === 'wrap' ? Wrap.Wrap : Wrap.NoWrap),
  alignItems: (node, value) => node.setAlignItems(ALIGNMENTS[value]),
  justifyContent: (node, value) => node.setJustifyContent(JUSTIFICATIONS[value]),
  alignSelf: (node, value) => node.setAlignSelf(ALIGNMENTS[value]),
  position: (node, value) =>
    node.setPositionType(value === 'absolute' ? PositionType.Absolute : PositionType.Relative),
  gap: (node, value) => node.setGap(Gutter.All, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};
for (const suffix of ['', 'Top', 'Bottom', 'Left', 'Right', 'Horizontal', 'Vertical']) {
  const edge = Edge[suffix || 'All'];
  STYLE_SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  STYLE_SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  STYLE_SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
}

const CONTROL_ROLES = ['button', 'checkbox', 'keyboardkey', 'radio'];
const LATIN_GLYPH_WIDTH_EM = 0.52;

const yogaPromise = loadYoga();

function getText(element) {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join('');
}

/** Estimates the size of wrapped text from average glyph widths. */
function createTextMeasurer(text, { fontSize = 14, lineHeight = fontSize * 1.2 }) {
  const glyphWidths = Array.from(text, (glyph) => (glyph < '\u2000' ? LATIN_GLYPH_WIDTH_EM : 1));
  const textWidth = fontSize * glyphWidths.reduce((sum, width) => sum + width, 0);
  return (availableWidth, widthMode) => {
    const maxWidth =
      widthMode === MeasureMode.Undefined ? Infinity : Math.max(availableWidth, fontSize);
    const lineCount = Math.max(1, Math.ceil(Math.floor(textWidth) / Math.ceil(maxWidth)));
    return { width: Math.min(textWidth, maxWidth), height: lineCount * lineHeight };
  };
}

function createNode(Yoga, config, element, baseStyle) {
  const { type, props } = element;
  const node = Yoga.Node.create(config);
  const scrollDirection = { flexDirection: props.horizontal ? 'row' : 'column' };
  // The preset's mock of ScrollView omits these styles of the real component.
  const isScrollView = type === 'RCTScrollView';
  const scrollStyle = isScrollView && { ...scrollDirection, flexGrow: 1, flexShrink: 1 };
  const contentStyle = isScrollView && [scrollDirection, props.contentContainerStyle];
  if (isScrollView) node.setOverflow(Overflow.Scroll);

  const style = StyleSheet.flatten([baseStyle, scrollStyle, props.style]);
  for (const [name, value] of Object.entries(style)) STYLE_SETTERS[name]?.(node, value);

  const name = `${type} "${getText(element).slice(0, 30)}"`;
  if (type === 'Text' || type === 'TextInput') {
    node.setMeasureFunc(createTextMeasurer(getText(element), style));
    return { name, node, props, children: [] };
  }
  const children = (element.children ?? []).map((child) =>
    createNode(Yoga, config, child, contentStyle),
  );
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { name, node, props, children, isScrollView };
}

function listControlFrames({ name, node, props, children, isScrollView }, parent) {
  const frame = {
    name,
    left: parent.left + node.getComputedLeft(),
    top: parent.top + node.getComputedTop(),
    width: node.getComputedWidth(),
    height: node.getComputedHeight(),
    scrollsX: parent.scrollsX || (isScrollView && props.horizontal),
    scrollsY: parent.scrollsY || (isScrollView && !props.horizontal),
  };
  if (CONTROL_ROLES.includes(props.role ?? props.accessibilityRole)) return [frame];
  return children.flatMap((child) => listControlFrames(child, frame));
}

/**
 * Lays out `element`, a tree from the test renderer's `toJSON`, with the deviations from CSS that
 * React Native turns on. Returns the frame of each control.
 */
export async function computeControlFrames(element, { width, height }) {
  const Yoga = await yogaPromise;
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  const root = createNode(Yoga, config, element);
  root.node.calculateLayout(width, height);
  const frames = listControlFrames(root, { left: 0, top: 0 });
  root.node.freeRecursive();
  config.free();
  return frames;
}
