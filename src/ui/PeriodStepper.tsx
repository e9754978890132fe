import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useContentWidth } from './useContentWidth';
import type { IsoDate } from '../domain/calendar/isoDate';
import { isSupportedDate } from '../domain/calendar/supportedRange';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { getLineFittingFontSize } from '../theme/typography';

interface PeriodStep {
  label: string;
  /** The button is disabled when this is outside the supported range. */
  date: IsoDate;
}

interface PeriodStepperProps {
  title: string;
  subtitle: string;
  previous: PeriodStep;
  next: PeriodStep;
  onSelectDate: (date: IsoDate) => void;
}

const MAX_TITLE_FONT_SIZE = 30;

export function PeriodStepper(props: PeriodStepperProps): ReactNode {
  const { title, subtitle, previous, next, onSelectDate } = props;

  const titleWidth = useContentWidth() - 2 * MIN_TARGET_SIZE;

  const fittingFontSize = getLineFittingFontSize(subtitle, titleWidth - 12);
  const subtitleFontSize = Math.min(Math.max(fittingFontSize, 15), 20);

  function renderArrow({ label, date }: PeriodStep, icon: typeof ChevronLeft): ReactNode {
    return (
      <IconButton
        label={label}
        icon={icon}
        variant="plain"
        disabled={!isSupportedDate(date)}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderArrow(previous, ChevronLeft)}
      <View style={styles.titles}>
        <Text
          variant="sectionTitle"
          role="heading"
          aria-live="polite"
          maxFontSize={Math.min(getLineFittingFontSize(title, titleWidth), MAX_TITLE_FONT_SIZE)}
          isCentered
        >
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSize={subtitleFontSize} isCentered>
          {subtitle}
        </Text>
      </View>
      {renderArrow(next, ChevronRight)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  titles: { flex: 1 },
});
