import { usePreventRemove } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';

import { listEventOptions, listGroupOptions, type TargetOption } from './targetOptions';
import { TargetRow } from './TargetRow';
import { searchEventIds } from '../../content/events';
import type { EventRuleScope } from '../../domain/reminders/reminderRule';
import { reminderEditorStrings } from '../../i18n/strings/reminderEditor';
import { useToday } from '../../store/useDevice';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useStrings } from '../../ui/useLanguage';

interface TargetPickerProps {
  scope: EventRuleScope;
  onSelect: (targetId: string | null) => void;
  onClose: () => void;
}

const MIN_SEARCHABLE_EVENT_COUNT = 10;

/** Replaces the form with what a rule of `scope.type` can cover. Going back calls `onClose`. */
export function TargetPicker({ scope, onSelect, onClose }: TargetPickerProps): ReactNode {
  const { type } = scope;
  const strings = useStrings(reminderEditorStrings);
  const today = useToday();
  const [query, setQuery] = useState('');
  const eventOptions = useMemo(() => listEventOptions(type, today), [type, today]);
  const matchingIds = searchEventIds(query);
  usePreventRemove(true, onClose);

  return (
    <Screen header={<StackHeader title={strings.targetTitles[type]} />}>
      <ListBody<TargetOption>
        header={
          eventOptions.length >= MIN_SEARCHABLE_EVENT_COUNT && (
            <SearchField
              label={strings.searchLabel}
              placeholder={strings.searchPlaceholder}
              query={query}
              onChange={setQuery}
            />
          )
        }
        sections={[
          { title: strings.groupSection, items: query.trim() ? [] : listGroupOptions(type) },
          {
            title: strings.eventSection,
            items: eventOptions.filter(({ targetId }) => matchingIds.has(targetId)),
          },
        ]}
        getItemKey={({ targetId }) => String(targetId)}
        renderItem={(option) => (
          <TargetRow
            {...option}
            type={type}
            isSelected={option.targetId === scope.targetId}
            onPress={() => onSelect(option.targetId)}
          />
        )}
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
