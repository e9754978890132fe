import type { ReactNode } from 'react';

import { getEventText } from '../../content/events';
import { addDays } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { clampToSupportedRange } from '../../domain/calendar/supportedRange';
import { listUpcomingWorshipDays } from '../../domain/worship/worshipDays';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { settingsStrings } from '../../i18n/strings/settings';
import { useToday } from '../../store/useDevice';
import { useWorshipPreferences } from '../../store/useSettings';
import { Card } from '../../ui/Card';
import { Headline } from '../../ui/Headline';
import { useLanguage, useStrings } from '../../ui/useLanguage';

/** Shows the nearest worship day, so that every setting has a visible effect. */
export function SampleCard(): ReactNode {
  const language = useLanguage();
  const strings = useStrings(settingsStrings);
  const format = useStrings(dateFormats);
  const today = clampToSupportedRange(useToday());
  const [worshipDay] = listUpcomingWorshipDays(addDays(today, -1), 1, useWorshipPreferences());
  const eventText = worshipDay && getEventText(worshipDay.primaryEvents[0].id, language);
  const lunarDate = toLunarDate(worshipDay?.date ?? today);
  return (
    <Card tone="primary">
      <Headline
        heading={strings.sampleCaption}
        title={eventText?.shortName ?? format.formatMonthDay(today)}
        subtitle={format.formatLabelledLunarDate(lunarDate)}
      />
    </Card>
  );
}
