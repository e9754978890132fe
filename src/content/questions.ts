import type { Language } from '../domain/language';
import enQuestions from './en/questions.json';
import zhQuestions from './zh-TW/questions.json';

export type QuestionId = keyof typeof zhQuestions;

export interface QuestionText {
  question: string;
  answerParagraphs: string[];
}

const QUESTION_TEXTS: Record<Language, Record<QuestionId, QuestionText>> = {
  'zh-TW': zhQuestions,
  en: enQuestions,
};

/** Every question is in exactly one topic. Topics and questions are in display order. */
export const QUESTION_IDS_BY_TOPIC = {
  offerings: ['fruit', 'odd-or-even', 'vegetarian', 'reuse', 'eating'],
  procedure: ['order', 'early', 'incense', 'words', 'temple'],
  burning: ['burning-order', 'no-paper', 'flat', 'smoke'],
  circumstances: [
    'mourning',
    'menstruation',
    'tenant',
    'unfavourable-worship',
    'leap-month',
    'short-month',
  ],
} satisfies Record<string, QuestionId[]>;

export type Topic = keyof typeof QUESTION_IDS_BY_TOPIC;

export const TOPICS = Object.keys(QUESTION_IDS_BY_TOPIC) as Topic[];

export const QUESTION_IDS: QuestionId[] = Object.values(QUESTION_IDS_BY_TOPIC).flat();

export function getQuestionText(questionId: QuestionId, language: Language): QuestionText {
  return QUESTION_TEXTS[language][questionId];
}
