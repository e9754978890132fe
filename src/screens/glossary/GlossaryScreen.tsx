import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';

import {
  listMatchSections,
  listQuestionSections,
  listTermSections,
  type GlossaryEntry,
  type SubjectFilter,
} from './glossarySections';
import { QuestionRow } from './QuestionRow';
import { searchGlossary } from './searchGlossary';
import { SubjectPicker } from './SubjectPicker';
import { TermRow } from './TermRow';
import type { QuestionId } from '../../content/questions';
import { glossaryStrings } from '../../i18n/strings/glossary';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader } from '../../ui/Header';
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function GlossaryScreen(): ReactNode {
  const language = useLanguage();
  const strings = useStrings(glossaryStrings);
  const [query, setQuery] = useState('');
  const [view, setView] = useState<'terms' | 'questions'>('terms');
  const [subjectFilter, setSubjectFilter] = useState<SubjectFilter>('all');
  // Several can be open: closing one above the tapped row would move that row off the screen.
  const [expandedIds, setExpandedIds] = useState<QuestionId[]>([]);

  const matches = useMemo(() => searchGlossary(query), [query]);
  const sections = useMemo(() => {
    if (matches) return listMatchSections(matches, language);
    if (view === 'questions') return listQuestionSections(language);
    return listTermSections(subjectFilter, language);
  }, [matches, view, subjectFilter, language]);

  function toggleQuestion(questionId: QuestionId): void {
    setExpandedIds((ids) =>
      ids.includes(questionId) ? ids.filter((id) => id !== questionId) : [...ids, questionId],
    );
  }

  function renderEntry(entry: GlossaryEntry): ReactNode {
    if (entry.kind === 'term') return <TermRow termId={entry.id} />;
    return (
      <QuestionRow
        questionId={entry.id}
        isExpanded={expandedIds.includes(entry.id)}
        onToggle={() => toggleQuestion(entry.id)}
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <StackHeader title={strings.title} />
          <SearchField
            label={strings.searchLabel}
            placeholder={strings.searchPlaceholder}
            query={query}
            onChange={setQuery}
          />
        </>
      }
    >
      <ListBody
        scrollResetKey={`${subjectFilter}/${query}`}
        header={
          !matches && (
            <>
              <SegmentedControl
                label={strings.viewLabel}
                options={strings.views}
                value={view}
                onChange={setView}
              />
              {view === 'terms' && (
                <SubjectPicker value={subjectFilter} onChange={setSubjectFilter} />
              )}
            </>
          )
        }
        sections={sections}
        getItemKey={({ kind, id }) => `${kind}/${id}`}
        renderItem={renderEntry}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={strings.noResultsTitle}
            message={strings.noResultsMessage}
            action={{ label: strings.clearSearch, onPress: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
}
