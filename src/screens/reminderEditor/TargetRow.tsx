import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import type { TargetOption } from './targetOptions';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { listCoveredEvents, type EventRuleType } from '../../domain/reminders/reminderRule';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { reminderEditorStrings } from '../../i18n/strings/reminderEditor';
import { ListRow } from '../../ui/ListRow';
import { useStrings } from '../../ui/useLanguage';
import { useReminderFormat } from '../../ui/useReminderFormat';

interface TargetRowProps extends TargetOption {
  type: EventRuleType;
  isSelected: boolean;
  onPress: () => void;
}

export function TargetRow(props: TargetRowProps): ReactNode {
  const { type, targetId, nextDate, isSelected, onPress } = props;
  const strings = useStrings(reminderEditorStrings);
  const { joinFacts } = useStrings(commonStrings);
  const format = useStrings(dateFormats);
  const { formatScope } = useReminderFormat();

  function formatSubtitle(): string {
    const events = listCoveredEvents({ type, targetId });
    if (events.some(({ tier }) => tier === 'monthly')) return strings.everyMonth;
    if (nextDate === undefined) return strings.formatEventCount(events.length);
    const lunarDate = format.formatLabelledLunarDate(toLunarDate(nextDate));
    return joinFacts([lunarDate, format.formatMonthDay(nextDate)]);
  }

  return (
    <ListRow
      title={formatScope({ type, targetId })}
      subtitle={formatSubtitle()}
      pill={isSelected ? { text: strings.selected } : undefined}
      trailingIcon={isSelected ? CircleCheck : Circle}
      onPress={onPress}
    />
  );
}
