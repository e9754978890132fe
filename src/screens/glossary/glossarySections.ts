import type { GlossaryMatches } from './searchGlossary';
import { QUESTION_IDS_BY_TOPIC, TOPICS, type QuestionId } from '../../content/questions';
import { getTermText } from '../../content/terms';
import { SUBJECTS, TERM_IDS_BY_SUBJECT, type Subject } from '../../content/termSubjects';
import type { TermId } from '../../domain/almanac/termIds';
import type { Language } from '../../domain/language';
import { glossaryStrings } from '../../i18n/strings/glossary';
import type { ListSection } from '../../ui/ListBody';

export type GlossaryEntry = { kind: 'term'; id: TermId } | { kind: 'question'; id: QuestionId };
export type SubjectFilter = Subject | 'all';

type Section = ListSection<GlossaryEntry>;

function createTermSection(title: string, termIds: readonly TermId[]): Section {
  return { title, items: termIds.map((id) => ({ kind: 'term', id })) };
}

function createQuestionSection(title: string, questionIds: readonly QuestionId[]): Section {
  return { title, items: questionIds.map((id) => ({ kind: 'question', id })) };
}

function groupByInitial(termIds: TermId[]): Section[] {
  const { compare } = new Intl.Collator('en');
  const terms = termIds
    .map((id) => ({ id, label: getTermText(id, 'en').label }))
    .sort((first, second) => compare(first.label, second.label));
  const initials = new Set(terms.map(({ label }) => label.charAt(0)));
  return [...initials].map((initial) =>
    createTermSection(
      initial,
      terms.filter(({ label }) => label.startsWith(initial)).map(({ id }) => id),
    ),
  );
}

/** Groups A–Z in English, and by subject in Chinese, which has no order that readers know. */
export function listTermSections(subjectFilter: SubjectFilter, language: Language): Section[] {
  const subjects = subjectFilter === 'all' ? SUBJECTS : [subjectFilter];
  if (language === 'en') {
    return groupByInitial(
      subjects.flatMap((subject): TermId[] => [...TERM_IDS_BY_SUBJECT[subject]]),
    );
  }
  return subjects.map((subject) =>
    createTermSection(glossaryStrings[language].subjects[subject], TERM_IDS_BY_SUBJECT[subject]),
  );
}

export function listQuestionSections(language: Language): Section[] {
  return TOPICS.map((topic) =>
    createQuestionSection(glossaryStrings[language].topics[topic], QUESTION_IDS_BY_TOPIC[topic]),
  );
}

export function listMatchSections(matches: GlossaryMatches, language: Language): Section[] {
  const strings = glossaryStrings[language];
  return [
    createTermSection(strings.matchingTerms, matches.termIds),
    createQuestionSection(strings.matchingQuestions, matches.questionIds),
    createTermSection(strings.mentions, matches.mentioningTermIds),
  ];
}
