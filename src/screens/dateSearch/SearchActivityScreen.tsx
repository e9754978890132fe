import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';

import { getActivityNames } from './activityChoices';
import { filterActivitySections, listActivitySections } from './activitySections';
import { useFormUpdate } from './searchForm';
import type { ActivityId } from '../../domain/almanac/activityIds';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import type { StackScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { ListBody } from '../../ui/ListBody';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function SearchActivityScreen(props: StackScreenProps<'SearchActivity'>): ReactNode {
  const { navigation, route } = props;
  const language = useLanguage();
  const strings = useStrings(dateSearchStrings).activity;
  const updateForm = useFormUpdate(route.params.formAddress);
  const [query, setQuery] = useState('');
  const sections = useMemo(() => listActivitySections(language), [language]);

  function selectActivity(activityId: ActivityId): void {
    updateForm({ activityId });
    navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title={strings.title} />}>
      <ListBody
        header={
          <SearchField
            label={strings.searchLabel}
            placeholder={strings.searchPlaceholder}
            query={query}
            onChange={setQuery}
          />
        }
        sections={filterActivitySections(sections, query)}
        getItemKey={(id) => id}
        renderItem={(id) => {
          const { name, term } = getActivityNames(id, language);
          return <ListRow title={name} subtitle={term} onPress={() => selectActivity(id)} />;
        }}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={strings.noMatchTitle}
            message={strings.noMatchMessage}
            action={{ label: strings.showAll, onPress: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
}
