import type * as Components from '@expo/ui/jetpack-compose';
import type * as Modifiers from '@expo/ui/jetpack-compose/modifiers';
import type * as React from 'react';

import { RADIUS } from '../../theme/metrics';
import { CENSER_IMAGE_NAME, type BoxNode, type WidgetNode } from '../widgetNode';
import { WIDGET_URL } from '../widgetUrl';

/** The expo-widgets runtime provides these modules as globals. */
const ui = globalThis as unknown as typeof Components & typeof Modifiers & typeof React;

type Modifier = ReturnType<typeof ui.width>;

function listSizeModifiers({ width, height }: BoxNode): Modifier[] {
  const modifiers: Modifier[] = [];
  if (width !== undefined) modifiers.push(width === 'fill' ? ui.fillMaxWidth(1) : ui.width(width));
  if (height !== undefined) {
    modifiers.push(height === 'fill' ? ui.fillMaxHeight(1) : ui.height(height));
  }
  return modifiers;
}

function createBox(
  node: BoxNode,
  fontScale: number,
  extraModifiers: Modifier[],
): React.ReactElement {
  const { paddingLeft = 0, paddingBottom = 0, background, cornerRadius } = node;
  const props = {
    horizontalAlignment: node.isCentered ? 'center' : 'start',
    verticalAlignment: 'center',
  } as const;
  const modifiers = [
    ...listSizeModifiers(node),
    ...(background ? [ui.background(background)] : []),
    ...(cornerRadius ? [ui.cornerRadius(cornerRadius)] : []),
    ui.padding(paddingLeft, 0, 0, paddingBottom),
    ...extraModifiers,
  ];
  const children = node.children.map((child) => createView(child, fontScale));
  return ui.createElement(node.direction === 'row' ? ui.Row : ui.Column, {
    ...props,
    modifiers,
    children,
  });
}

function createView(node: WidgetNode, fontScale: number): React.ReactElement {
  switch (node.type) {
    case 'box':
      return createBox(node, fontScale, []);
    case 'text': {
      // Glance sizes text in sp. The lines were fitted in dp, so the font scale is cancelled.
      const fontSize = node.fontSize / fontScale;
      const fontWeight = node.face === 'regular' ? 'normal' : 'bold';
      return ui.createElement(
        ui.Text,
        { color: node.color, maxLines: 1, style: { fontSize, fontWeight } },
        node.text,
      );
    }
    case 'divider':
      return ui.createElement(ui.Spacer, {
        modifiers: [ui.size(node.width, node.height), ui.background(node.color)],
      });
    case 'censer':
      return ui.createElement(ui.Image, {
        source: { uri: CENSER_IMAGE_NAME },
        modifiers: [ui.size(node.size, node.size)],
      });
  }
}

export function createGlanceWidget(root: BoxNode, fontScale: number): React.ReactElement {
  return createBox({ ...root, cornerRadius: RADIUS.card }, fontScale, [ui.openURL(WIDGET_URL)]);
}
