import type { ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { Censer } from '../../ui/Censer';
import { Text } from '../../ui/Text';
import { getLineHeight } from '../../widgets/layouts/textFitting';
import type { BoxNode, WidgetNode } from '../../widgets/widgetNode';

function getBoxStyle(node: BoxNode): ViewStyle {
  const horizontalAlignment = node.isCentered ? 'center' : 'flex-start';
  const isRow = node.direction === 'row';
  return {
    flexDirection: node.direction,
    justifyContent: isRow ? horizontalAlignment : 'center',
    alignItems: isRow ? 'center' : horizontalAlignment,
    width: node.width === 'fill' ? '100%' : node.width,
    height: node.height === 'fill' ? '100%' : node.height,
    flexShrink: node.width === 'fill' && node.height === 'fill' ? 1 : 0,
    paddingLeft: node.paddingLeft,
    paddingBottom: node.paddingBottom,
    backgroundColor: node.background,
    borderRadius: node.cornerRadius,
  };
}

/** Draws a widget's layout tree as this platform's home screen does, at the widget's text sizes. */
export function WidgetNodeView({ node }: { node: WidgetNode }): ReactNode {
  switch (node.type) {
    case 'box':
      return (
        <View style={getBoxStyle(node)}>
          {node.children.map((child, index) => (
            <WidgetNodeView key={index} node={child} />
          ))}
        </View>
      );
    case 'text': {
      const { text, face, fontSize, color } = node;
      const isSerif = face === 'serif' && Platform.OS !== 'android';
      return (
        <Text
          variant={isSerif ? 'sectionTitle' : 'body'}
          isBold={face !== 'regular'}
          style={{ fontSize, lineHeight: getLineHeight(fontSize), color }}
        >
          {text}
        </Text>
      );
    }
    case 'divider':
      return (
        <View style={{ width: node.width, height: node.height, backgroundColor: node.color }} />
      );
    case 'censer':
      return <Censer size={node.size} />;
  }
}
