import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchRange } from '../../domain/almanac/searchRange';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { RADIUS } from '../../theme/metrics';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useIsRowStacked } from '../../ui/useIsRowStacked';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface EndpointSelectorProps {
  range: SearchRange;
  endpoint: keyof SearchRange;
  onChange: (endpoint: keyof SearchRange) => void;
}

const ENDPOINTS = ['startDate', 'endDate'] as const;
const SELECTED_BORDER_WIDTH = 3;

/** Shows both ends of the range, and selects the one that the calendar changes. */
export function EndpointSelector({ range, endpoint, onChange }: EndpointSelectorProps): ReactNode {
  const strings = useStrings(dateSearchStrings).range;
  const { joinPhrases } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const { colors, borderWidth } = useTheme();
  const isStacked = useIsRowStacked();
  return (
    <View
      role="radiogroup"
      aria-label={strings.endpointLabel}
      style={[styles.group, !isStacked && styles.row]}
    >
      {ENDPOINTS.map((key) => {
        const isSelected = key === endpoint;
        const gregorianText = format.formatDate(range[key]);
        const lunarText = format.formatLabelledLunarDate(toLunarDate(range[key]));
        const cellBorderWidth = isSelected ? SELECTED_BORDER_WIDTH : borderWidth;
        return (
          <Pressable
            key={key}
            role="radio"
            label={joinPhrases([strings.endpoints[key], gregorianText, lunarText])}
            aria-checked={isSelected}
            onPress={() => onChange(key)}
            style={[
              styles.cell,
              !isStacked && styles.equalCell,
              { backgroundColor: colors.surface, padding: 10 - cellBorderWidth },
              { borderColor: isSelected ? colors.accent : colors.border },
              { borderWidth: cellBorderWidth },
            ]}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
              {strings.endpoints[key]}
            </Text>
            <Text variant="label">{gregorianText}</Text>
            <Text variant="caption" color="textSecondary">
              {lunarText}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  row: { flexDirection: 'row' },
  cell: { justifyContent: 'flex-start', borderRadius: RADIUS.button },
  equalCell: { flex: 1 },
});
