import type * as Components from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type * as React from 'react';

import { SERIF_FONT_FAMILY } from '../../theme/typography';
import { CENSER_IMAGE_NAME, type BoxNode, type TextNode, type WidgetNode } from '../widgetNode';
import { WIDGET_URL } from '../widgetUrl';

/** The expo-widgets runtime provides these modules as globals. */
const ui = globalThis as unknown as typeof Components & typeof Modifiers & typeof React;

type Modifier = ReturnType<typeof ui.frame>;

/**
 * In the tinted and clear modes iOS keeps only each color's alpha, so an opaque fill would hide the
 * text on it.
 */
const TINTED_COLORS = { fill: '#FFFFFF2E', text: '#FFFFFF' };

function listFrameModifiers({ width, height, isCentered }: BoxNode): Modifier[] {
  const alignment = isCentered ? 'center' : 'leading';
  const modifiers: Modifier[] = [];
  // One frame modifier is either fixed or flexible, so each axis gets its own.
  if (width === 'fill') modifiers.push(ui.frame({ maxWidth: Infinity, alignment }));
  if (typeof width === 'number') modifiers.push(ui.frame({ width, alignment }));
  if (height === 'fill') modifiers.push(ui.frame({ maxHeight: Infinity }));
  if (typeof height === 'number') modifiers.push(ui.frame({ height }));
  return modifiers;
}

function createBox(
  node: BoxNode,
  isTinted: boolean,
  extraModifiers: Modifier[],
): React.ReactElement {
  const { paddingLeft = 0, paddingBottom = 0, background, cornerRadius } = node;
  const modifiers = [
    ui.padding({ leading: paddingLeft, bottom: paddingBottom }),
    ...listFrameModifiers(node),
    ...(background ? [ui.background(isTinted ? TINTED_COLORS.fill : background)] : []),
    ...(cornerRadius ? [ui.cornerRadius(cornerRadius)] : []),
    ...extraModifiers,
  ];
  const children = node.children.map((child) => createView(child, isTinted));
  const props = { spacing: 0, modifiers, children };
  return node.direction === 'row'
    ? ui.createElement(ui.HStack, props)
    : ui.createElement(ui.VStack, { ...props, alignment: node.isCentered ? 'center' : 'leading' });
}

function createText(
  { text, fontSize, color, face }: TextNode,
  isTinted: boolean,
): React.ReactElement {
  const font = face === 'serif' ? { family: SERIF_FONT_FAMILY } : { weight: face };
  const modifiers = [
    ui.font({ size: fontSize, ...font }),
    ui.foregroundStyle(isTinted ? TINTED_COLORS.text : color),
    ui.fixedSize({ horizontal: true, vertical: true }),
  ];
  return ui.createElement(ui.Text, { modifiers }, text);
}

function createView(node: WidgetNode, isTinted: boolean): React.ReactElement {
  switch (node.type) {
    case 'box':
      return createBox(node, isTinted, []);
    case 'text':
      return createText(node, isTinted);
    case 'divider':
      return ui.createElement(ui.Rectangle, {
        modifiers: [
          ui.foregroundStyle(isTinted ? TINTED_COLORS.fill : node.color),
          ui.frame({ width: node.width, height: node.height }),
        ],
      });
    case 'censer':
      return ui.createElement(ui.Image, {
        assetName: CENSER_IMAGE_NAME,
        modifiers: [
          ui.resizable(),
          ui.frame({ width: node.size, height: node.size }),
          ui.accessibilityHidden(true),
        ],
      });
  }
}

export function createSwiftUiWidget(root: BoxNode, isTinted: boolean): React.ReactElement {
  // iOS 17 and later draw the container background; iOS 16 draws only the root's own.
  return createBox({ ...root, background: isTinted ? undefined : root.background }, isTinted, [
    ui.containerBackground(root.background ?? 'clear', 'widget'),
    ui.widgetURL(WIDGET_URL),
    ui.accessibilityElement('combine'),
  ]);
}
