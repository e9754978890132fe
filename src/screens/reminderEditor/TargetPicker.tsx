import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { listEventOptions, listGroupOptions, type TargetOption } from './targetOptions';
import { TargetRow } from './TargetRow';
import { searchEventIds } from '../../content/events';
import type { EventRuleScope } from '../../domain/reminders/reminderRule';
import { commonStrings } from '../../i18n/strings/common';
import { reminderEditorStrings } from '../../i18n/strings/reminderEditor';
import { useToday } from '../../store/useDevice';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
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

/** A full-screen list of what a rule of `scope.type` can cover. */
export function TargetPicker({ scope, onSelect, onClose }: TargetPickerProps): ReactNode {
  const { type } = scope;
  const strings = useStrings(reminderEditorStrings);
  const { close } = useStrings(commonStrings);
  const today = useToday();
  const [query, setQuery] = useState('');
  const eventOptions = useMemo(() => listEventOptions(type, today), [type, today]);
  const matchingIds = searchEventIds(query);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Screen
        header={
          <TabHeader title={strings.targetTitles[type]}>
            <IconButton label={close} icon={X} onPress={onClose} />
          </TabHeader>
        }
      >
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
    </Modal>
  );
}
