// Draws the trees of expo-widgets' runtimes as HTML, following the layout rules of each platform.
import { readFileSync } from 'node:fs';

import { findModifier } from '../../support/widgetRuntime';

const CENSER_SVG = readFileSync(
  'plugins/widgets/ios/WidgetAssets.xcassets/widget_censer.imageset/censer.svg',
  'utf8',
);
const SERIF_FONT = readFileSync('assets/fonts/NotoSerifTC-Bold.ttf').toString('base64');

export const WIDGET_CORNER_RADIUS = 22;

export const PAGE_HTML = `
  <style>
    @font-face { font-family: NotoSerifTC-Bold; src: url(data:font/ttf;base64,${SERIF_FONT}) }
    body { margin: 0; font-family: 'Liberation Sans', 'Noto Sans CJK TC' }
    div { box-sizing: border-box }
    svg { display: block; width: 100%; height: 100% }
    #root { display: inline-grid; gap: 16px; padding: 16px; background: #52696b }
    .row { display: flex; gap: 16px }
    .widget { flex: none; overflow: hidden; border-radius: ${WIDGET_CORNER_RADIUS}px }
  </style>
  <div id="root"></div>`;

function formatLength(length) {
  if (length === undefined) return 'auto';
  return length === Infinity ? '100%' : `${length}px`;
}

function readSwiftUiStyle(node) {
  const frames = node.props.modifiers.filter((modifier) => modifier.$type === 'frame');
  const frame = Object.assign({}, ...frames);
  const padding = findModifier(node, 'padding');
  const font = findModifier(node, 'font');
  const foreground = findModifier(node, 'foregroundStyle')?.style.color;
  return {
    width: frame.width ?? frame.maxWidth,
    height: frame.height ?? frame.maxHeight,
    isCentered: (node.props.alignment ?? frame.alignment) === 'center',
    paddingLeft: padding?.leading,
    paddingBottom: padding?.bottom,
    background:
      node.type === 'RectangleView' ? foreground : findModifier(node, 'background')?.style.color,
    color: foreground,
    fontSize: font?.size,
    fontFamily: font?.family,
    isBold: font?.weight === 'bold',
    // A SwiftUI frame centres content that is too tall.
    verticalAlignment: 'center',
  };
}

function readGlanceStyle(node) {
  const { color, fontSize, fontWeight, horizontalAlignment } = node.props;
  const size = findModifier(node, 'size');
  const padding = findModifier(node, 'padding');
  return {
    width: findModifier(node, 'fillMaxWidth')
      ? Infinity
      : (size ?? findModifier(node, 'width'))?.width,
    height: findModifier(node, 'fillMaxHeight')
      ? Infinity
      : (size ?? findModifier(node, 'height'))?.height,
    isCentered: horizontalAlignment === 'center',
    paddingLeft: padding?.start,
    paddingBottom: padding?.bottom,
    background: findModifier(node, 'background')?.color,
    color,
    fontSize,
    isBold: fontWeight === 'bold',
    // An Android view keeps the top of content that is too tall.
    verticalAlignment: 'safe center',
  };
}

function formatNode(node, readStyle) {
  const style = readStyle(node);
  const boxCss = `
    width: ${formatLength(style.width)}; height: ${formatLength(style.height)};
    flex-shrink: ${style.width === Infinity && style.height === Infinity ? 1 : 0};
    min-width: 0; min-height: 0; background: ${style.background ?? 'none'};`;
  switch (node.type) {
    case 'TextView':
      return `<div style="flex: none; white-space: pre; color: ${style.color};
        font-size: ${style.fontSize}px; font-weight: ${style.isBold ? 700 : 400};
        font-family: ${style.fontFamily ?? 'inherit'}">${node.props.text}</div>`;
    case 'ImageView':
      return `<div style="${boxCss}">${CENSER_SVG}</div>`;
    case 'RectangleView':
    case 'SpacerView':
      return `<div style="${boxCss}"></div>`;
    case 'HStackView':
    case 'RowView':
    case 'VStackView':
    case 'ColumnView': {
      const isRow = ['HStackView', 'RowView'].includes(node.type);
      const horizontalAlignment = style.isCentered ? 'center' : 'flex-start';
      return `<div style="${boxCss} display: flex; flex-direction: ${isRow ? 'row' : 'column'};
        justify-content: ${isRow ? horizontalAlignment : style.verticalAlignment};
        align-items: ${isRow ? style.verticalAlignment : horizontalAlignment};
        padding: 0 0 ${style.paddingBottom}px ${style.paddingLeft}px;
        border-radius: ${findModifier(node, 'cornerRadius')?.radius ?? 0}px"
        >${node.props.children.map((child) => formatNode(child, readStyle)).join('')}</div>`;
    }
    default:
      throw new Error(`node.type must be a view that widgets support, received ${node.type}`);
  }
}

export function formatWidget(platform, tree, { width, height }) {
  const content = formatNode(tree, platform === 'ios' ? readSwiftUiStyle : readGlanceStyle);
  return `<div class="widget" style="width: ${width}px; height: ${height}px">${content}</div>`;
}
