import type { ComponentProps, ReactNode } from 'react';

import { getFittingFontSize, getFontSize } from '../../theme/typography';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/useTheme';

interface ShoppingTextProps extends Omit<ComponentProps<typeof Text>, 'children' | 'maxFontSize'> {
  text: string;
  /** The width in which no word of `text` should break. */
  availableWidth: number;
  isDetail?: boolean;
}

const MIN_FONT_SIZE = 28;
const DETAIL_SIZE_RATIO = 0.85;
const LINE_HEIGHT_RATIO = 1.5;

/** Text of the shopping list: as large as a screen title, and at least 28 at every text scale. */
export function ShoppingText(props: ShoppingTextProps): ReactNode {
  const { text, availableWidth, isDetail = false, style, ...textProps } = props;
  const titleSize = getFontSize('screenTitle', useTheme().textScale);
  const preferredSize = isDetail ? titleSize * DETAIL_SIZE_RATIO : titleSize;
  const fittingSize = Math.min(preferredSize, getFittingFontSize(text, availableWidth));
  const fontSize = Math.max(Math.floor(fittingSize), MIN_FONT_SIZE);
  return (
    <Text
      {...textProps}
      style={[{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }, style]}
    >
      {text}
    </Text>
  );
}
