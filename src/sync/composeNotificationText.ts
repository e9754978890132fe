import { getEventText } from '../content/events';
import { getWeekday, type IsoDate } from '../domain/calendar/isoDate';
import { toLunarDate } from '../domain/calendar/lunarDate';
import type { Language } from '../domain/language';
import type { PlannedNotification } from '../domain/reminders/notificationPlan';
import type { Reminder, ReminderSources } from '../domain/reminders/reminders';
import { dateFormats } from '../i18n/dates/dateFormats';
import { commonStrings } from '../i18n/strings/common';
import { notificationStrings } from '../i18n/strings/notifications';
import { preparationStrings } from '../i18n/strings/preparations';
import type { NotificationText } from '../services/notifications';

interface TextContext {
  language: Language;
  familyDatesById: ReminderSources['familyDatesById'];
}

const MAX_TITLE_NAME_COUNT = 3;

function getName(reminder: Reminder, { language, familyDatesById }: TextContext): string {
  const { subjectId, subjectKind, isFirstDeathAnniversary } = reminder;
  if (subjectKind === 'event') return getEventText(subjectId, language).shortName;
  const familyDate = familyDatesById[subjectId];
  if (!familyDate) throw new RangeError(`familyDatesById has no subjectId ${subjectId}`);
  const kind = isFirstDeathAnniversary ? 'firstDeathAnniversary' : subjectKind;
  return notificationStrings[language].familyNames[kind](familyDate.name);
}

function getPreparation({ subjectId, subjectKind }: Reminder, language: Language): string {
  if (subjectKind !== 'event') return notificationStrings[language].familyPreparations[subjectKind];
  const preparations: Record<string, string> = preparationStrings[language];
  return preparations[subjectId] ?? preparationStrings[language].default;
}

function formatDate(date: IsoDate, language: Language): string {
  const { formatMonthDay, formatShortWeekday } = dateFormats[language];
  const weekday = formatShortWeekday(getWeekday(date));
  return notificationStrings[language].formatDate(formatMonthDay(date), weekday);
}

function composeSingleText(reminder: Reminder, context: TextContext): NotificationText {
  const { language } = context;
  const strings = notificationStrings[language];
  const day = strings.formatRelativeDay(reminder.daysAhead);
  const headline = strings.formatHeadline(day, getName(reminder, context));
  const preparation = getPreparation(reminder, language);
  const dates = commonStrings[language].joinPhrases([
    formatDate(reminder.date, language),
    dateFormats[language].formatLabelledLunarDate(toLunarDate(reminder.date)),
  ]);
  if (reminder.subjectKind !== 'event') {
    return { title: headline, body: strings.formatFamilyBody(dates, preparation) };
  }
  const { action } = getEventText(reminder.subjectId, language);
  return strings.formatEventText({ headline, preparation, dates, action });
}

/** The title names what is on the earliest date, and the body has a line for each reminder. */
function composeMergedText(
  reminders: PlannedNotification['reminders'],
  context: TextContext,
): NotificationText {
  const { language } = context;
  const strings = notificationStrings[language];
  const { joinItems, joinPhrases } = commonStrings[language];
  const [{ date, daysAhead }] = reminders;
  const titleNames = reminders
    .filter((reminder) => reminder.date === date)
    .slice(0, MAX_TITLE_NAME_COUNT)
    .map((reminder) => getName(reminder, context));
  const headline = strings.formatHeadline(
    strings.formatRelativeDay(daysAhead),
    joinItems(titleNames),
  );
  const otherCount = reminders.length - titleNames.length;
  const lines = reminders.map((reminder) =>
    strings.formatLine(
      formatDate(reminder.date, language),
      getName(reminder, context),
      getPreparation(reminder, language),
    ),
  );
  return {
    title: otherCount === 0 ? headline : joinPhrases([headline, strings.formatOthers(otherCount)]),
    body: lines.join('\n'),
  };
}

/** Says what is coming, when, and what to prepare. */
export function composeNotificationText(
  { reminders, asksToOpenApp }: PlannedNotification,
  context: TextContext,
): NotificationText {
  const { title, body } =
    reminders.length === 1
      ? composeSingleText(reminders[0], context)
      : composeMergedText(reminders, context);
  const { openAppRequest } = notificationStrings[context.language];
  // A collapsed notification shows only the start of its body.
  return { title, body: asksToOpenApp ? `${openAppRequest}\n${body}` : body };
}
