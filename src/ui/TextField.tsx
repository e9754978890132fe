import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from './useTheme';
import { MIN_TARGET_SIZE, RADIUS } from '../theme/metrics';
import { getFontStyle } from '../theme/typography';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A placeholder cannot wrap. */
const MAX_PLACEHOLDER_FONT_SIZE = 26;

const MULTILINE_HEIGHT_EM = 9;

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isInvalid = false, leading, trailing, ...inputProps } = props;
  const { colors, textScale, isHighContrast } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isPlaceholderShown = !inputProps.value && inputProps.placeholder !== undefined;
  const { fontSize } = getFontStyle('body', textScale, {
    maxFontSize: isPlaceholderShown ? MAX_PLACEHOLDER_FONT_SIZE : undefined,
  });
  const validBorderColor = isFocused || isHighContrast ? colors.text : colors.controlOutline;
  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.surface,
          borderWidth: isHighContrast ? 2 : 1.5,
          borderColor: isInvalid ? colors.accent : validBorderColor,
        },
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        {...inputProps}
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={colors.textPlaceholder}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontSize, color: colors.text },
          inputProps.multiline && { minHeight: fontSize * MULTILINE_HEIGHT_EM },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
  },
  leading: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    paddingVertical: 8,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
