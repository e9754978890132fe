import { screen } from '@testing-library/react-native';

import { decodeBackup } from './backupFile';
import releasedBackup from '../../../test/fixtures/backup-version-1.json';
import { pressControl, renderApp } from '../../../test/support/renderApp';

// The fixture is a released format. Never edit it; add a fixture for each later version.

test('a version 1 backup decodes with every record', () => {
  const expectedUserData = Object.fromEntries(
    Object.entries(releasedBackup.stores).map(([name, { records }]) => [name, records]),
  );

  expect(decodeBackup(JSON.stringify(releasedBackup)).backup.userData).toMatchObject(
    expectedUserData,
  );
});

test('version 1 storage opens without a problem', async () => {
  const storedItems = Object.fromEntries(
    Object.entries(releasedBackup.stores).map(([key, data]) => [key, JSON.stringify(data)]),
  );
  await renderApp({ now: '2027-09-15T10:00+08:00', storedItems });

  await pressControl(/^阿嬤/);

  expect(screen.getByDisplayValue('阿嬤')).toBeOnTheScreen();
  expect(screen.queryByText('有些資料讀不出來')).toBeNull();
});
