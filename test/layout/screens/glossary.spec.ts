import { getQuestionText } from '../../../src/content/questions';
import { getTermText } from '../../../src/content/terms';
import { glossaryStrings } from '../../../src/i18n/strings/glossary';
import { test } from '../layoutTest';

async function openGlossary(app) {
  const strings = glossaryStrings[app.language];
  await app.launchPreview();
  await app.openTab('Guides');
  await app.pressControl(strings.title);
  return strings;
}

test('the terms, and the papers alone', async ({ app, variant }) => {
  const strings = await openGlossary(app);
  await app.checkScreen('glossary');
  if (variant.textSize === 'L') {
    await app.pressControl(strings.formatSubjectFilter(strings.subjects.all));
    await app.checkScreen('glossary-subjects');
  }
  await app.pressControl(strings.subjects.paper, 'radio');
  await app.checkScreen('glossary-papers');
});

test('the questions, with two answers open', async ({ app }) => {
  const strings = await openGlossary(app);
  await app.pressControl(strings.views.questions, 'radio');
  await app.pressControl(getQuestionText('odd-or-even', app.language).question);
  await app.pressControl(getQuestionText('fruit', app.language).question);
  await app.checkScreen('glossary-questions');
});

test('a search with and without results', async ({ app }) => {
  const strings = await openGlossary(app);
  await app.fillField(strings.searchLabel, '三牲');
  await app.checkScreen('glossary-search');
  await app.fillField(strings.searchLabel, 'zzz');
  await app.checkScreen('glossary-no-results');
});

for (const termId of ['zhi-jiao', 'ji-ri']) {
  test(`the sheet of ${termId}`, async ({ app }) => {
    const strings = await openGlossary(app);
    const { label } = getTermText(termId, app.language);
    await app.fillField(strings.searchLabel, label);
    await app.pressControl(label);
    await app.checkScreen(`glossary-${termId}`);
  });
}
