import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SubjectFilter } from './glossarySections';
import { SUBJECTS } from '../../content/termSubjects';
import { glossaryStrings } from '../../i18n/strings/glossary';
import { RADIUS } from '../../theme/metrics';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface SubjectPickerProps {
  value: SubjectFilter;
  onChange: (value: SubjectFilter) => void;
}

const SUBJECT_FILTERS: SubjectFilter[] = ['all', ...SUBJECTS];

export function SubjectPicker({ value, onChange }: SubjectPickerProps): ReactNode {
  const strings = useStrings(glossaryStrings);
  const { colors, borderWidth } = useTheme();
  return (
    <View role="radiogroup" aria-label={strings.subjectLabel} style={styles.grid}>
      {SUBJECT_FILTERS.map((filter) => {
        const label = filter === 'all' ? strings.allSubjects : strings.subjects[filter];
        const isSelected = filter === value;
        return (
          <Pressable
            key={filter}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(filter)}
            style={[
              styles.chip,
              { borderWidth, borderColor: isSelected ? colors.text : colors.border },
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // Four to a row, and fewer when a label is wider than that.
  chip: { flexGrow: 1, minWidth: '22%', paddingHorizontal: 4, borderRadius: RADIUS.chip },
});
