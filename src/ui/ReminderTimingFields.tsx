import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';
import { useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import { useTone } from './useTone';
import { addMinutes, getTimeParts } from '../domain/calendar/localTime';
import { MAX_DAYS_AHEAD, type ReminderTiming } from '../domain/reminders/reminderRule';
import { dateFormats } from '../i18n/dates/dateFormats';
import { reminderTimingStrings } from '../i18n/strings/reminderTiming';
import { useServices } from '../store/appContext';
import { RADIUS } from '../theme/metrics';
import { estimateEmWidth } from '../theme/textWidth';
import { getFontSize } from '../theme/typography';

const DAY_PERIOD_TIMES = { morning: '08:00', afternoon: '14:00', evening: '19:00' };
const MINUTE_STEP = 5;

function getDayPeriod(time: string): keyof typeof DAY_PERIOD_TIMES {
  const { hour } = getTimeParts(time);
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

interface StepperProps extends PropsWithChildren {
  decrementLabel: string;
  incrementLabel: string;
  onStep: (step: -1 | 1) => void;
  isAtMin?: boolean;
  isAtMax?: boolean;
}

function Stepper(props: StepperProps): ReactNode {
  const { decrementLabel, incrementLabel, onStep, isAtMin, isAtMax, children } = props;
  const { tintStyle } = useTone('ink');
  return (
    <View style={[styles.stepper, tintStyle]}>
      <IconButton
        label={decrementLabel}
        icon={Minus}
        disabled={isAtMin}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton label={incrementLabel} icon={Plus} disabled={isAtMax} onPress={() => onStep(1)} />
    </View>
  );
}

interface ReminderTimingFieldsProps {
  timing: ReminderTiming;
  onChange: (timing: ReminderTiming) => void;
  minDaysAhead?: number;
}

/** The days ahead and the time of day, for a Card. Buttons only, so every state is valid. */
export function ReminderTimingFields(props: ReminderTimingFieldsProps): ReactNode {
  const { timing, onChange, minDaysAhead = 0 } = props;
  const { daysAhead, time } = timing;
  const strings = useStrings(reminderTimingStrings);
  const { formatTime } = useStrings(dateFormats);
  const { accessibility } = useServices();
  const { textScale } = useTheme();
  const { hour, minute } = getTimeParts(time);
  // The width of the longest value, so that a step never moves the buttons.
  const valueWidth =
    estimateEmWidth(strings.formatMinute(55), 'system') * getFontSize('body', textScale);

  function changeDaysAhead(dayCount: number): void {
    accessibility.announceText(strings.formatDaysAhead(dayCount));
    onChange({ daysAhead: dayCount, time });
  }

  function changeTime(newTime: string): void {
    accessibility.announceText(formatTime(newTime));
    onChange({ daysAhead, time: newTime });
  }

  return (
    <View style={styles.fields}>
      <Text isBold>{strings.daysAheadTitle}</Text>
      <Stepper
        {...strings.dayStepper}
        isAtMin={daysAhead <= minDaysAhead}
        isAtMax={daysAhead >= MAX_DAYS_AHEAD}
        onStep={(step) => changeDaysAhead(daysAhead + step)}
      >
        <Text variant="rowTitle" isCentered maxFontSize={30}>
          {strings.formatDaysAhead(daysAhead)}
        </Text>
      </Stepper>
      <View style={styles.timeTitle}>
        <Text isBold>{strings.timeTitle}</Text>
        <Text variant="screenTitle" color="accent">
          {formatTime(time)}
        </Text>
      </View>
      <SegmentedControl
        label={strings.timeTitle}
        options={strings.dayPeriods}
        value={getDayPeriod(time)}
        onChange={(period) => period !== getDayPeriod(time) && changeTime(DAY_PERIOD_TIMES[period])}
      />
      <View style={styles.timeSteppers}>
        <Stepper
          {...strings.hourStepper}
          onStep={(step) => changeTime(addMinutes(time, step * 60))}
        >
          <Text isBold isCentered style={{ minWidth: valueWidth }}>
            {strings.formatHour(hour)}
          </Text>
        </Stepper>
        <Stepper
          {...strings.minuteStepper}
          onStep={(step) => changeTime(addMinutes(time, step * MINUTE_STEP))}
        >
          <Text isBold isCentered style={{ minWidth: valueWidth }}>
            {strings.formatMinute(minute)}
          </Text>
        </Stepper>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 4,
    borderRadius: RADIUS.round,
  },
  timeTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 8,
  },
  timeSteppers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
