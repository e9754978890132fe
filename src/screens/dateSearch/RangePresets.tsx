import type { ReactNode } from 'react';

import { ChoiceGrid, type Choice } from './ChoiceGrid';
import { createPresetRange, type SearchRange } from '../../domain/almanac/searchRange';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { useContentWidth } from '../../ui/useContentWidth';
import { useStrings } from '../../ui/useLanguage';

interface RangePresetsProps {
  range: SearchRange;
  onChange: (range: SearchRange) => void;
}

const PRESET_MONTH_COUNTS = [1, 3, 6, 12] as const;

/** Each preset keeps the start date and sets the end date. */
export function RangePresets({ range, onChange }: RangePresetsProps): ReactNode {
  const { presets } = useStrings(dateSearchStrings).range;
  const width = useContentWidth();
  const choices = PRESET_MONTH_COUNTS.map((monthCount): Choice => {
    const presetRange = createPresetRange(range.startDate, monthCount);
    return {
      title: presets[monthCount],
      role: 'radio',
      isChecked: presetRange.endDate === range.endDate,
      onPress: () => onChange(presetRange),
    };
  });
  return <ChoiceGrid choices={choices} width={width} />;
}
