import { screen } from '@testing-library/react-native';

import { openGuide } from '../../../test/support/openGuide';
import { pressControl, renderApp, restartApp, typeText } from '../../../test/support/renderApp';
import { createStoredItems, readStoredRecords } from '../../../test/support/storedRecords';

async function typeNewNote(text) {
  const services = await renderApp();
  await openGuide('dijizhu');
  await pressControl('記下我們家的做法');
  await typeText('我們家的做法', text);
  return services;
}

test('a saved note is in the guide after a restart', async () => {
  const services = await typeNewNote(' 多拜一碗麵線\n');
  await pressControl('儲存');

  await restartApp(services);
  await openGuide('dijizhu');

  expect(screen.getByText('多拜一碗麵線')).toBeOnTheScreen();
});

test('saving only spaces deletes the note', async () => {
  const storedItems = createStoredItems({ guideNotes: { dijizhu: '麵線', mazu: '鮮花' } });
  const services = await renderApp({ storedItems });
  await openGuide('dijizhu');
  await pressControl('修改');
  await typeText('我們家的做法', '　 ');

  await pressControl('儲存');

  expect(readStoredRecords(services, 'guideNotes')).toEqual({ mazu: '鮮花' });
});

test('1,000 characters can be saved, counted in code points', async () => {
  await typeNewNote('𠮷'.repeat(1000));

  expect(screen.getByText('1000 / 1000 字')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '儲存' })).toBeEnabled();
});

test('a longer note is refused with the excess', async () => {
  await typeNewNote('拜'.repeat(1001));

  expect(screen.getByRole('alert')).toHaveTextContent('請刪掉 1 個字');
  expect(screen.getByRole('button', { name: '儲存' })).toBeDisabled();
});

test('declining to discard keeps the text', async () => {
  const { alerts } = await typeNewNote('麵線');
  alerts.shouldConfirm = false;

  await pressControl('返回');

  expect(screen.getByLabelText('我們家的做法')).toHaveDisplayValue('麵線');
});

test('a failed save is reported and the note stays', async () => {
  const { storage } = await typeNewNote('多拜一碗麵線');
  storage.failsWrites = true;

  await pressControl('儲存');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('多拜一碗麵線')).toBeOnTheScreen();
});
