import { getQuestionText, QUESTION_IDS, type QuestionId } from '../../content/questions';
import { getTermText } from '../../content/terms';
import { TERM_IDS, type TermId } from '../../domain/almanac/termIds';
import { LANGUAGES } from '../../domain/language';
import { normalizeSearchText } from '../../domain/textSearch';

export interface GlossaryMatches {
  /** Terms whose label or gloss matches, closest first. */
  termIds: TermId[];
  /** Questions whose own text matches, and then those whose answer does. */
  questionIds: QuestionId[];
  /** Other terms, whose explanation matches. Regional names of papers are found this way. */
  mentioningTermIds: TermId[];
}

/** The normalized texts of one term or question, in both languages. */
interface IndexEntry<Id> {
  id: Id;
  titles: string[];
  glosses: string[];
  bodies: string[];
}

interface SearchIndex {
  terms: IndexEntry<TermId>[];
  questions: IndexEntry<QuestionId>[];
}

/** From the closest match to no match. */
const RANKS = { wholeTitle: 0, wholeGloss: 1, titleStart: 2, title: 3, gloss: 4, body: 5, none: 6 };

/** Built by the first search, so that it costs nothing at launch. */
let searchIndex: SearchIndex | undefined;

function indexTerm(id: TermId): IndexEntry<TermId> {
  const texts = LANGUAGES.map((language) => getTermText(id, language));
  return {
    id,
    titles: texts.map(({ label }) => normalizeSearchText(label)),
    glosses: texts.map(({ gloss }) => normalizeSearchText(gloss)),
    bodies: texts.map(({ plainText, note = '' }) => normalizeSearchText(plainText + note)),
  };
}

function indexQuestion(id: QuestionId): IndexEntry<QuestionId> {
  const texts = LANGUAGES.map((language) => getQuestionText(id, language));
  return {
    id,
    titles: texts.map(({ question }) => normalizeSearchText(question)),
    glosses: [],
    bodies: texts.map(({ answerParagraphs }) => normalizeSearchText(answerParagraphs.join(''))),
  };
}

function getRank({ titles, glosses, bodies }: IndexEntry<unknown>, query: string): number {
  const containsQuery = (text: string): boolean => text.includes(query);
  if (titles.includes(query)) return RANKS.wholeTitle;
  if (glosses.includes(query)) return RANKS.wholeGloss;
  if (titles.some((title) => title.startsWith(query))) return RANKS.titleStart;
  if (titles.some(containsQuery)) return RANKS.title;
  if (glosses.some(containsQuery)) return RANKS.gloss;
  return bodies.some(containsQuery) ? RANKS.body : RANKS.none;
}

function rankMatches<Id>(entries: IndexEntry<Id>[], query: string): { id: Id; rank: number }[] {
  return entries
    .map((entry) => ({ id: entry.id, rank: getRank(entry, query) }))
    .filter(({ rank }) => rank !== RANKS.none)
    .sort((first, second) => first.rank - second.rank);
}

/** Searches both languages. Returns null when `query` has nothing to search for. */
export function searchGlossary(query: string): GlossaryMatches | null {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return null;

  searchIndex ??= { terms: TERM_IDS.map(indexTerm), questions: QUESTION_IDS.map(indexQuestion) };
  const terms = rankMatches(searchIndex.terms, normalizedQuery);
  return {
    termIds: terms.filter(({ rank }) => rank !== RANKS.body).map(({ id }) => id),
    questionIds: rankMatches(searchIndex.questions, normalizedQuery).map(({ id }) => id),
    mentioningTermIds: terms.filter(({ rank }) => rank === RANKS.body).map(({ id }) => id),
  };
}
