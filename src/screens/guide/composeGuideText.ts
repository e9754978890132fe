import { FACT_NAMES } from './FactsCard';
import type { Guide } from '../../content/guide';
import type { Language } from '../../domain/language';
import { commonStrings } from '../../i18n/strings/common';
import { guideStrings } from '../../i18n/strings/guide';

/** Returns the guide's facts, steps and taboos as plain text for the share sheet. */
export function composeGuideText(guide: Guide, language: Language): string {
  const { facts, formatLabelledText, stepsTitle, taboosTitle } = guideStrings[language];
  const paragraphs = [
    [
      guide.title[language],
      ...FACT_NAMES.map((name) => formatLabelledText(facts[name], guide[name][language])),
    ],
    [
      stepsTitle,
      ...guide.steps.map(
        ({ title, detail }, index) =>
          `${index + 1}. ${formatLabelledText(title[language], detail[language])}`,
      ),
    ],
    [taboosTitle, ...guide.taboos.map((taboo) => `• ${taboo[language]}`)],
    [commonStrings[language].disclaimer],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
