import type { Animal } from '../../domain/calendar/ganzhi';
import { getBirthAnimal } from '../../domain/reminders/familyDate';
import { commonStrings } from '../../i18n/strings/common';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { useStores } from '../../store/appContext';
import { useRecordList } from '../../store/useRecordList';
import { useStrings } from '../../ui/useLanguage';

export interface FamilyMember {
  id: string;
  name: string;
  animal: Animal;
}

const MAX_LISTED_NAME_COUNT = 2;

/** Returns the people whose birth year, and so whose animal, is known. */
export function useFamilyMembers(): FamilyMember[] {
  return useRecordList(useStores().persistent.familyDates).flatMap((familyDate) => {
    const animal = getBirthAnimal(familyDate);
    return animal === null ? [] : [{ id: familyDate.id, name: familyDate.name, animal }];
  });
}

/** Returns a function that appends to `text` the names of the family members of `animal`. */
export function useAppendFamilyNames(): (text: string, animal: Animal) => string {
  const { formatWithNames } = useStrings(dateSearchStrings).animals;
  const { joinItems } = useStrings(commonStrings);
  const members = useFamilyMembers();
  return (text, animal) => {
    const names = members.filter((member) => member.animal === animal).map(({ name }) => name);
    if (names.length === 0) return text;
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
    return formatWithNames(text, joinItems(listedNames), names.length - listedNames.length);
  };
}
