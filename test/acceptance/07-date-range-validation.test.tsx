import { screen } from '@testing-library/react-native';

import { enterSearchRange, listResultLabels } from '../support/dateSearch';
import { pressControl, renderApp } from '../support/renderApp';

test('a start after the end shows the error and no results', async () => {
  await renderApp({ languageCode: 'en' });
  await pressControl('Date Search', 'tab');
  await enterSearchRange('2027-06-01', '2027-03-01', 'en');

  await pressControl('Search');

  expect(screen.getByRole('heading', { name: 'Start must be before end' })).toBeOnTheScreen();
  expect(listResultLabels()).toEqual([]);
});
