import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ActivityId } from '../domain/almanac/activityIds';
import type { SearchCriteria } from '../domain/almanac/dateSearch';
import type { SearchRange } from '../domain/almanac/searchRange';
import type { TermId } from '../domain/almanac/termIds';
import type { Animal } from '../domain/calendar/ganzhi';
import type { IsoDate } from '../domain/calendar/isoDate';
import type { EventRuleType } from '../domain/reminders/reminderRule';

/** The state of the search form. `isSubmitted` shows its results instead of the form. */
export type DateSearchParams = Partial<
  SearchCriteria & { range: SearchRange; isSubmitted: boolean }
>;

/** The keys of the DateSearch route and of its navigator, to which a picker sends its changes. */
export interface SearchFormAddress {
  source: string;
  target: string;
}

export type TabParamList = {
  /** Without `date`, the screen follows the current day. */
  Today: { date?: IsoDate } | undefined;
  /** Without `date`, the screen follows the current month. `view` defaults to `month`. */
  Calendar: { date?: IsoDate; view?: 'month' | 'year' } | undefined;
  Guides: undefined;
  /** `activityId` selects that activity in the form. */
  DateSearch: DateSearchParams | undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `date`, the sheet adds what the term means on that day. */
  Term: { termId: TermId; date?: IsoDate };
  DayEvents: { date: IsoDate };
  /** `date` is the occurrence that the user tapped. */
  EventDetail: { eventId: string; date?: IsoDate };
  GoToDate: { date: IsoDate };
  /** `date` is the prayer's date. It defaults to today. */
  Guide: { guideId: string; date?: IsoDate };
  GuideSteps: { guideId: string; date?: IsoDate };
  GuideNote: { guideId: string };
  Glossary: undefined;
  SearchActivity: { formAddress: SearchFormAddress };
  SearchRange: { formAddress: SearchFormAddress; range: SearchRange };
  SearchAnimals: {
    formAddress: SearchFormAddress;
    activityId: ActivityId;
    excludedAnimals: readonly Animal[];
  };
  /** The list of one guide, of every rite on one day, or of 除夕 to 初五. */
  Shopping: { guideId: string } | { date: IsoDate } | { isNewYear: true };
  OfferingEditor: { guideId: string };
  Reminders: undefined;
  /** Edits the rule `ruleId`, or else creates a rule that starts from `type` and `targetId`. */
  ReminderEditor: { ruleId?: string; type?: EventRuleType; targetId?: string };
  FamilyDates: undefined;
  /** Without `familyDateId`, creates a family date. */
  FamilyDateEditor: { familyDateId?: string };
  Backup: undefined;
  Widgets: undefined;
  About: undefined;
  Licenses: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
