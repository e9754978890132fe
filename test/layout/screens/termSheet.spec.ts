import { getTermText } from '../../../src/content/terms';
import { glossaryStrings } from '../../../src/i18n/strings/glossary';
import { guidesStrings } from '../../../src/i18n/strings/guides';
import { test } from '../layoutTest';

// An activity, two papers, a term with a related term, and the longest titles.
const TERM_IDS = [
  'break-ground',
  'tiangong-jin',
  'jing-yi',
  'sheng-jiao',
  'long-bian-hu-bian',
  'san-gui-jiu-kou',
];

for (const termId of TERM_IDS) {
  test(`the sheet of ${termId}`, async ({ app }) => {
    const { label } = getTermText(termId, app.language);
    await app.launchPreview();
    await app.openTab('Guides');
    await app.pressControl(guidesStrings[app.language].glossary);
    await app.fillField(glossaryStrings[app.language].searchLabel, label);
    await app.pressControl(label);
    await app.checkScreen(`term-${termId}`);
  });
}
