import type { ReactNode } from 'react';

import { FormView } from './FormView';
import { ResultsView } from './ResultsView';
import { createSearchForm } from './searchForm';
import type { TabScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/useDevice';

/** Results are derived from the form on every render, so they never describe an earlier form. */
export function DateSearchScreen({ navigation, route }: TabScreenProps<'DateSearch'>): ReactNode {
  const params = route.params ?? {};
  const today = useToday();
  const CurrentView = params.isSubmitted ? ResultsView : FormView;
  return (
    <CurrentView
      form={createSearchForm(params, today)}
      formAddress={{ source: route.key, target: navigation.getState().key }}
      onChange={(changes) => navigation.setParams(changes)}
    />
  );
}
