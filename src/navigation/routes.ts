import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TermId } from '../domain/almanac/termIds';
import type { IsoDate } from '../domain/calendar/isoDate';

export type TabParamList = {
  /** Without `date`, the screen follows the current day. */
  Today: { date?: IsoDate } | undefined;
  /** Without `date`, the screen follows the current month. `view` defaults to `month`. */
  Calendar: { date?: IsoDate; view?: 'month' | 'year' } | undefined;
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
