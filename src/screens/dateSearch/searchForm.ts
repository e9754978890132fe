import { CommonActions, useNavigation } from '@react-navigation/native';

import type { SearchCriteria, SearchQuery } from '../../domain/almanac/dateSearch';
import { createPresetRange, type SearchRange } from '../../domain/almanac/searchRange';
import type { IsoDate } from '../../domain/calendar/isoDate';
import { clampToSupportedRange } from '../../domain/calendar/supportedRange';
import type { DateSearchParams, SearchFormAddress } from '../../navigation/routes';

export type SearchForm = Required<SearchCriteria> & { range: SearchRange };

export interface SearchViewProps {
  form: SearchForm;
  formAddress: SearchFormAddress;
  onChange: (changes: DateSearchParams) => void;
}

const DEFAULT_MONTH_COUNT = 3;

/** Until the user picks a range, it starts on `today`. */
export function createSearchForm(params: DateSearchParams, today: IsoDate): SearchForm {
  return {
    activityId: params.activityId ?? 'wedding',
    range: params.range ?? createPresetRange(clampToSupportedRange(today), DEFAULT_MONTH_COUNT),
    excludedAnimals: params.excludedAnimals ?? [],
    isWeekendOnly: params.isWeekendOnly ?? false,
    isUnflaggedOnly: params.isUnflaggedOnly ?? false,
  };
}

export function toSearchQuery({ range, ...criteria }: SearchForm): SearchQuery {
  return { ...criteria, ...range };
}

/**
 * Returns a function with which a picker screen updates the form below it. Pickers call it on
 * every change, so that leaving by the back gesture loses nothing.
 */
export function useFormUpdate(formAddress: SearchFormAddress): (changes: DateSearchParams) => void {
  const navigation = useNavigation();
  return (changes) => navigation.dispatch({ ...CommonActions.setParams(changes), ...formAddress });
}
