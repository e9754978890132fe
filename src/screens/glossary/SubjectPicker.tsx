import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SubjectFilter } from './glossarySections';
import { SUBJECTS } from '../../content/termSubjects';
import { glossaryStrings } from '../../i18n/strings/glossary';
import { RADIUS } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useContentWidth } from '../../ui/useContentWidth';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface SubjectPickerProps {
  value: SubjectFilter;
  onChange: (value: SubjectFilter) => void;
}

const SUBJECT_FILTERS: SubjectFilter[] = ['all', ...SUBJECTS];
const GAP = 8;
/** At text scale 1. Gives each column room for four Chinese characters. */
const MIN_FOUR_COLUMN_WIDTH = 328;

/** In large text the choices would push the list off the screen, so they open from a button. */
export function SubjectPicker({ value, onChange }: SubjectPickerProps): ReactNode {
  const strings = useStrings(glossaryStrings);
  const { colors, borderWidth, isLargeText, textScale } = useTheme();
  const contentWidth = useContentWidth();
  const maxColumnCount = contentWidth >= MIN_FOUR_COLUMN_WIDTH * textScale ? 4 : 3;
  const minWidth = Math.floor((contentWidth + GAP) / maxColumnCount) - GAP;
  const [isExpanded, setIsExpanded] = useState(false);

  if (isLargeText && !isExpanded) {
    return (
      <Button
        variant="outlined"
        label={strings.formatSubjectFilter(strings.subjects[value])}
        icon={ChevronDown}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={strings.subjectLabel} style={styles.grid}>
      {SUBJECT_FILTERS.map((filter) => {
        const label = strings.subjects[filter];
        const isSelected = filter === value;
        return (
          <Pressable
            key={filter}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => {
              onChange(filter);
              setIsExpanded(false);
            }}
            style={[
              styles.chip,
              { minWidth, borderWidth, borderColor: isSelected ? colors.text : colors.border },
              { backgroundColor: isSelected ? colors.text : colors.surface },
            ]}
          >
            <Text variant="label" color={isSelected ? 'background' : 'text'} isCentered>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  chip: { flexGrow: 1, paddingHorizontal: 4, borderRadius: RADIUS.chip },
});
