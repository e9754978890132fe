import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from './renderApp';
import { dateInputStrings } from '../../src/i18n/strings/dateInput';
import { dateSearchStrings } from '../../src/i18n/strings/dateSearch';

/** Returns the accessible name of each rendered search result. */
export function listResultLabels() {
  return screen
    .queryAllByRole('button', { name: /，吉時 |, Good hours / })
    .map((row) => row.props.accessibilityLabel);
}

/** Types both dates into the range picker, starting from and returning to the search form. */
export async function enterSearchRange(startDate, endDate, language = 'zh-TW') {
  const strings = dateSearchStrings[language];
  const fieldLabels = dateInputStrings[language];
  await pressControl(new RegExp(`^${strings.range.title}`));
  for (const date of [startDate, endDate]) {
    const [year, month, day] = date.split('-');
    await pressControl(strings.range.typeDate);
    await typeText(fieldLabels.year, year);
    await typeText(fieldLabels.month, month);
    await typeText(fieldLabels.day, day);
    await pressControl(strings.range.applyDate);
  }
  await pressControl(strings.done);
}
