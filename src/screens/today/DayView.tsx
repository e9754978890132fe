import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActivityList } from './ActivityList';
import { composeDaySpeech } from './composeDaySpeech';
import { DateBlock } from './DateBlock';
import { DateDetails } from './DateDetails';
import { DayFactsCard } from './DayFactsCard';
import { DayHeader } from './DayHeader';
import { FamilyClashNote } from './FamilyClashNote';
import { FamilyOccasions } from './FamilyOccasions';
import { FamilySection } from './FamilySection';
import { HoursSection } from './HoursSection';
import { SpiritsSection } from './SpiritsSection';
import { TaiSuiSection } from './TaiSuiSection';
import { WelcomeCard } from './WelcomeCard';
import { WorshipCard } from './WorshipCard';
import { getAlmanacDay } from '../../domain/almanac/almanacDay';
import { addDays, type IsoDate } from '../../domain/calendar/isoDate';
import { isSupportedDate } from '../../domain/calendar/supportedRange';
import { listHouseholdOccurrences } from '../../domain/reminders/anniversary';
import { getWorshipSummary } from '../../domain/worship/worshipDays';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { todayStrings } from '../../i18n/strings/today';
import { useStores } from '../../store/appContext';
import { useDevice, useToday } from '../../store/useDevice';
import { useRecordList } from '../../store/useRecordList';
import { useWorshipPreferences } from '../../store/useSettings';
import { SECTION_GAP } from '../../theme/metrics';
import { BelowFold } from '../../ui/BelowFold';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SpeechBanner } from '../../ui/SpeechBanner';
import { SwipeArea } from '../../ui/SwipeArea';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useSpeech } from '../../ui/useSpeech';

interface DayViewProps {
  /** A date in the supported range. */
  date: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}

export function DayView({ date, onSelectDate }: DayViewProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(todayStrings);
  const format = useStrings(dateFormats);
  const today = useToday();
  const isDeviceDateDifferent = useDevice((state) => state.deviceDate !== state.today);
  const preferences = useWorshipPreferences();
  const familyDates = useRecordList(useStores().persistent.familyDates);
  const speech = useSpeech();

  const isToday = date === today;
  const day = useMemo(() => getAlmanacDay(date), [date]);
  const summary = useMemo(() => getWorshipSummary(date, preferences), [date, preferences]);
  const familyOccurrences = useMemo(
    () => listHouseholdOccurrences(familyDates, date, date),
    [familyDates, date],
  );
  const isWorshipDay = summary.worshipDay !== null;

  const { stopSpeaking } = speech;
  useEffect(() => stopSpeaking, [date, stopSpeaking]);

  function stepDate(dayCount: number): void {
    const newDate = addDays(date, dayCount);
    if (isSupportedDate(newDate)) onSelectDate(newDate);
  }

  function toggleSpeech(): void {
    if (speech.isSpeaking) speech.stopSpeaking();
    else speech.speakText(composeDaySpeech({ day, summary, familyOccurrences, isToday, language }));
  }

  return (
    <Screen
      header={
        <DayHeader
          date={date}
          isToday={isToday}
          isSpeaking={speech.isSpeaking}
          onStep={stepDate}
          onToggleSpeech={toggleSpeech}
        />
      }
      footer={
        !isToday && (
          <Button label={strings.returnToToday} icon={Undo2} onPress={() => onSelectDate(today)} />
        )
      }
    >
      <ScrollBody scrollResetKey={`${date} ${speech.problem}`}>
        <SpeechBanner speech={speech} />
        {isToday && isDeviceDateDifferent && (
          <Note text={strings.formatTaiwanDateNotice(format.formatMonthDay(today))} />
        )}
        <SwipeArea testID="day-swipe" onSwipe={stepDate} style={styles.sections}>
          <WorshipCard date={date} isToday={isToday} summary={summary} />
          <FamilyOccasions key={date} occurrences={familyOccurrences} />
          {isToday && <WelcomeCard />}
          <Card style={styles.almanacCard}>
            <DateBlock day={day} />
            <Divider />
            <ActivityList key={`${date} favourable`} day={day} list="favourable" />
            <Divider />
            <ActivityList
              key={`${date} unfavourable`}
              day={day}
              list="unfavourable"
              isWorshipDay={isWorshipDay}
            />
            <DateDetails day={day} />
          </Card>
          <DayFactsCard day={day} />
          <FamilyClashNote day={day} />
          <BelowFold>
            <FamilySection />
            <HoursSection day={day} isToday={isToday} />
            <SpiritsSection day={day} />
            <TaiSuiSection day={day} />
          </BelowFold>
        </SwipeArea>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SECTION_GAP },
  almanacCard: { gap: 8, paddingVertical: 12 },
});
