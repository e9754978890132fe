import { getQuestionText } from '../../../src/content/questions';
import { getTermText } from '../../../src/content/terms';
import { glossaryStrings } from '../../../src/i18n/strings/glossary';
import { test } from '../layoutTest';

async function openGlossary(app) {
  const strings = glossaryStrings[app.language];
  await app.launch();
  await app.openTab('Guides');
  await app.press(strings.title);
  return strings;
}

test('the terms, and the papers alone', async ({ app, variant }) => {
  const strings = await openGlossary(app);
  await app.checkScreen('glossary');
  if (variant.textSize === 'L') {
    await app.press(strings.formatSubjectFilter(strings.subjects.all));
    await app.checkScreen('glossary-subjects');
  }
  await app.press(strings.subjects.paper, 'radio');
  await app.checkScreen('glossary-papers');
});

test('the questions, with two answers open', async ({ app }) => {
  const strings = await openGlossary(app);
  await app.press(strings.views.questions, 'radio');
  await app.press(getQuestionText('odd-or-even', app.language).question);
  await app.press(getQuestionText('fruit', app.language).question);
  await app.checkScreen('glossary-questions');
});

test('a search with and without results', async ({ app }) => {
  const strings = await openGlossary(app);
  await app.fill(strings.searchLabel, '三牲');
  await app.checkScreen('glossary-search');
  await app.fill(strings.searchLabel, 'zzz');
  await app.checkScreen('glossary-no-results');
});

for (const termId of ['zhi-jiao', 'ji-ri']) {
  test(`the sheet of ${termId}`, async ({ app }) => {
    const strings = await openGlossary(app);
    const { label } = getTermText(termId, app.language);
    await app.fill(strings.searchLabel, label);
    await app.press(label);
    await app.checkScreen(`glossary-${termId}`);
  });
}
