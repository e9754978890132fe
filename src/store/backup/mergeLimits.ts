import type { UserData, UserDataChanges } from './userData';
import { MAX_FAMILY_DATE_COUNT } from '../../domain/reminders/familyDate';
import { MAX_CUSTOM_OFFERINGS_PER_GUIDE } from '../offerings';

/** `mergedCount` is the number of records that the merge would leave. */
export type LimitProblem =
  | { cause: 'too-many-family-dates'; mergedCount: number }
  | { cause: 'too-many-offerings'; mergedCount: number; guideId: string };

/** Returns the first limit that applying `changes` to `local` would exceed, or null. */
export function findLimitProblem(local: UserData, changes: UserDataChanges): LimitProblem | null {
  const familyDateCount = Object.keys({ ...local.familyDates, ...changes.familyDates }).length;
  if (familyDateCount > MAX_FAMILY_DATE_COUNT) {
    return { cause: 'too-many-family-dates', mergedCount: familyDateCount };
  }

  const countsByGuideId = new Map<string, number>();
  const offerings = Object.values({ ...local.customOfferings, ...changes.customOfferings });
  for (const { guideId } of offerings) {
    countsByGuideId.set(guideId, (countsByGuideId.get(guideId) ?? 0) + 1);
  }
  for (const [guideId, mergedCount] of countsByGuideId) {
    if (mergedCount > MAX_CUSTOM_OFFERINGS_PER_GUIDE) {
      return { cause: 'too-many-offerings', mergedCount, guideId };
    }
  }
  return null;
}
