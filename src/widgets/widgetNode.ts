// The platform-neutral layout tree. It holds only what both SwiftUI and Glance can draw.

export interface Dimensions {
  width: number;
  height: number;
}

/** An integer, because Glance takes whole dp. Only the last child of a row may `fill` its width. */
export type Length = number | 'fill';

/** Centres its children vertically. A missing `width` or `height` wraps the children. */
export interface BoxNode {
  type: 'box';
  direction: 'row' | 'column';
  width?: Length;
  height?: Length;
  paddingLeft?: number;
  paddingBottom?: number;
  /** Centres the children horizontally; otherwise they start at the left. */
  isCentered?: boolean;
  background?: string;
  cornerRadius?: number;
  /** At most 10, which is Glance's limit. */
  children: WidgetNode[];
}

export interface TextStyle {
  fontSize: number;
  color: string;
  /** Android has no serif face in widgets, and draws it as `bold`. */
  face: 'regular' | 'bold' | 'serif';
}

/** One line of text. */
export interface TextNode extends TextStyle {
  type: 'text';
  text: string;
}

export interface DividerNode extends Dimensions {
  type: 'divider';
  color: string;
}

export interface CenserNode {
  type: 'censer';
  size: number;
}

export type WidgetNode = BoxNode | TextNode | DividerNode | CenserNode;

/** The name of the censer drawing in the iOS asset catalog and among the Android drawables. */
export const CENSER_IMAGE_NAME = 'widget_censer';

type BoxStyle = Omit<BoxNode, 'type' | 'direction' | 'children'>;

export function createRow(style: BoxStyle, children: WidgetNode[]): BoxNode {
  return { type: 'box', direction: 'row', ...style, children };
}

export function createColumn(style: BoxStyle, children: WidgetNode[]): BoxNode {
  return { type: 'box', direction: 'column', ...style, children };
}

export function listTexts(node: WidgetNode): string[] {
  if (node.type === 'text') return [node.text];
  return node.type === 'box' ? node.children.flatMap(listTexts) : [];
}
