import type { ComponentProps, ReactNode } from 'react';

import { getFittingFontSize, getFontSize } from '../../theme/typography';
import { Text } from '../../ui/Text';
import { useLanguage } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface ShoppingTextProps extends Omit<ComponentProps<typeof Text>, 'children' | 'maxFontSize'> {
  text: string;
  /** The width in which no word of `text` should break. */
  availableWidth: number;
  /** Sets an item's name, which is larger than the other text. */
  isItemName?: boolean;
}

const MIN_FONT_SIZE = 28;
const OTHER_TEXT_SIZE_RATIO = 0.84;
const LINE_HEIGHT_RATIO = 1.5;

/** Text of the shopping list. It grows like a title, and is at least 28 at every text scale. */
export function ShoppingText(props: ShoppingTextProps): ReactNode {
  const { text, availableWidth, isItemName = false, style, ...textProps } = props;
  const { textScale } = useTheme();
  const nameSize = getFontSize(useLanguage() === 'en' ? 'screenTitle' : 'display', textScale);
  const preferredSize = isItemName ? nameSize : nameSize * OTHER_TEXT_SIZE_RATIO;
  const fittingSize = Math.min(preferredSize, getFittingFontSize(text, availableWidth));
  const fontSize = Math.max(Math.floor(fittingSize), MIN_FONT_SIZE);
  return (
    <Text
      {...textProps}
      isBold={isItemName}
      style={[{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }, style]}
    >
      {text}
    </Text>
  );
}
