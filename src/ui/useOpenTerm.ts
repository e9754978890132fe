import { useNavigation } from '@react-navigation/native';

import type { TermId } from '../domain/almanac/termIds';
import type { IsoDate } from '../domain/calendar/isoDate';

/** Returns a function that opens a term's explanation sheet, in the context of `date`. */
export function useOpenTerm(date?: IsoDate): (termId: TermId) => void {
  const navigation = useNavigation();
  return (termId) => navigation.navigate('Term', { termId, date });
}
