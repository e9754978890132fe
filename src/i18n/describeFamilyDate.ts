import { almanacStrings } from './strings/almanac';
import { familyDateStrings } from './strings/familyDates';
import type { Language } from '../domain/language';
import type { Anniversary } from '../domain/reminders/anniversary';
import type { ZodiacProfile } from '../domain/reminders/familyDate';

/** Returns the animal and the nominal age, or nothing when `profile` is null. */
export function listZodiacFacts(profile: ZodiacProfile | null, language: Language): string[] {
  if (profile === null) return [];
  const strings = familyDateStrings[language];
  return [
    strings.formatAnimal(almanacStrings[language].animals[profile.animal]),
    strings.formatNominalAge(profile.nominalAge),
  ];
}

/** Returns a short note for each way in which `anniversary` differs from the stored lunar date. */
export function listSubstitutionNotes(anniversary: Anniversary, language: Language): string[] {
  const strings = familyDateStrings[language];
  return [
    ...(anniversary.usesRegularMonth ? [strings.regularMonthNote] : []),
    ...(anniversary.usesDay29 ? [strings.day29Note] : []),
  ];
}
