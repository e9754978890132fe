import type { Language } from '../domain/language';
import { normalizeSearchText } from '../domain/textSearch';
import enEvents from './en/events.json';
import zhEvents from './zh-TW/events.json';

export interface EventText {
  name: string;
  shortName: string;
  /** One line that says what a household does. */
  action: string;
  description: string;
  aliases: string[];
  /** How the date is set, or who keeps a variant date. */
  dateNote?: string;
  /** Shown on the day before an event with `startsPreviousNight`. */
  eveNote?: string;
}

const EVENT_TEXTS: Record<Language, Record<string, EventText>> = {
  'zh-TW': zhEvents,
  en: enEvents,
};

export function getEventText(eventId: string, language: Language): EventText {
  const text = EVENT_TEXTS[language][eventId];
  if (!text) throw new RangeError(`${language}/events.json has no eventId ${eventId}`);
  return text;
}

/** Returns the ids of the events whose name or alias, in either language, contains `query`. */
export function searchEventIds(query: string): Set<string> {
  const normalizedQuery = normalizeSearchText(query);
  const matchingEntries = Object.values(EVENT_TEXTS)
    .flatMap((texts) => Object.entries(texts))
    .filter(([, { name, shortName, aliases }]) =>
      [name, shortName, ...aliases].some((text) =>
        normalizeSearchText(text).includes(normalizedQuery),
      ),
    );
  return new Set(matchingEntries.map(([eventId]) => eventId));
}
