import type { ReactNode } from 'react';

import { getEventText } from '../../content/events';
import { getWeekday } from '../../domain/calendar/isoDate';
import { toLunarDate } from '../../domain/calendar/lunarDate';
import { listGuideIds } from '../../domain/worship/eventGuides';
import { findWorshipDay, isPrimaryEvent } from '../../domain/worship/worshipDays';
import { getWorshipEvents } from '../../domain/worship/worshipEvents';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { worshipStrings } from '../../i18n/strings/worship';
import type { StackScreenProps } from '../../navigation/routes';
import { useWorshipPreferences } from '../../store/useSettings';
import { Card, ListCard } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { Headline } from '../../ui/Headline';
import { ListRow } from '../../ui/ListRow';
import { RiteLinks } from '../../ui/RiteLinks';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { useLanguage, useStrings } from '../../ui/useLanguage';

/** Lists the guides and the events of a day that has several of either. */
export function DayEventsScreen({ navigation, route }: StackScreenProps<'DayEvents'>): ReactNode {
  const { date } = route.params;
  const language = useLanguage();
  const strings = useStrings(worshipStrings);
  const format = useStrings(dateFormats);
  const preferences = useWorshipPreferences();
  const events = getWorshipEvents(date);
  const guideIds = listGuideIds(findWorshipDay(date, preferences)?.primaryEvents ?? events);
  return (
    <Screen header={<StackHeader title={strings.dayEventsTitle} />}>
      <ScrollBody>
        <Card tone="primary">
          <Headline
            heading={format.formatDate(date)}
            title={format.formatLunarDate(toLunarDate(date))}
            subtitle={format.formatWeekday(getWeekday(date))}
          />
        </Card>
        <RiteLinks guideIds={guideIds} date={date} />
        <SectionTitle text={strings.originsTitle} />
        <ListCard>
          {events.map((event) => (
            <ListRow
              key={event.id}
              title={getEventText(event.id, language).name}
              subtitle={getEventText(event.id, language).action}
              isSecondary={!isPrimaryEvent(event, preferences)}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id, date })}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
