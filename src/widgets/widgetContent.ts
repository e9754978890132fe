import enActivities from '../content/en/activities.json';
import enEvents from '../content/en/events.json';
import zhActivities from '../content/zh-TW/activities.json';
import zhEvents from '../content/zh-TW/events.json';
import type { ActivityTermId } from '../domain/almanac/activityIds';
import type { Translations } from '../i18n/translations';

/** The content fields that widgets show. The widget bundle holds only these. */
export type WidgetContent = Translations<{
  activities: Record<ActivityTermId, { label: string }>;
  events: Record<string, { shortName: string }>;
}>;

export const WIDGET_CONTENT: WidgetContent = {
  'zh-TW': { activities: zhActivities, events: zhEvents },
  en: { activities: enActivities, events: enEvents },
};
