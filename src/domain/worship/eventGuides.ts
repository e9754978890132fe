import type { WorshipEvent } from './worshipEvents';

/** Returns the guide ids of `events` in order, without duplicates. */
export function listGuideIds(events: readonly WorshipEvent[]): string[] {
  return [...new Set(events.flatMap((event) => event.guideIds))];
}
