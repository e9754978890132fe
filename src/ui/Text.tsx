import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './useTheme';
import { keepFactsWhole, keepUnitsWithNumbers } from '../i18n/preventLineBreak';
import type { ColorName } from '../theme/colors';
import { getFontStyle, type TextVariant } from '../theme/typography';

interface TextProps extends Omit<NativeTextProps, 'numberOfLines' | 'allowFontScaling'> {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  /** Limits the scaled size where the width is fixed, such as in a calendar cell. */
  maxFontSize?: number;
}

/** Applies the text scale itself, because Android scales font size and line height unevenly. */
export function Text({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  maxFontSize,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors, textScale, isLargeText } = useTheme();
  const fontStyle = getFontStyle(variant, textScale, { isBold, maxFontSize });

  function applyTypography(text: string): string {
    // The serif font draws a curly apostrophe at the width of a Chinese character.
    const fontText = fontStyle.fontFamily ? text.replaceAll('’', "'") : text;
    return isLargeText ? keepUnitsWithNumbers(keepFactsWhole(fontText)) : fontText;
  }

  return (
    <NativeText
      {...textProps}
      allowFontScaling={false}
      style={[
        fontStyle,
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {typeof children === 'string' ? applyTypography(children) : children}
    </NativeText>
  );
}
