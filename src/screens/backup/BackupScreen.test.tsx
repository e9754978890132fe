import { screen } from '@testing-library/react-native';

import { createPickedFile, createUnreadableFile } from '../../../test/fakes/fakeBackupFiles';
import {
  createFamilyDates,
  createUserData,
  GRANDMOTHER_BIRTHDAY,
  PEANUTS_CHECK,
  SAMPLE_USER_DATA,
} from '../../../test/fakes/sampleUserData';
import { createCustomOfferings } from '../../../test/support/offeringRecords';
import { pressControl, renderApp, restartApp } from '../../../test/support/renderApp';
import { createStoredItems, readStoredRecords } from '../../../test/support/storedRecords';
import { encodeBackup } from '../../store/backup/backupFile';

function encodeUserData(userData) {
  return encodeBackup({ exportDate: '2027-01-20', userData });
}

const SAMPLE_TEXT = encodeUserData(SAMPLE_USER_DATA);

async function navigateToBackup() {
  await pressControl('設定', 'tab');
  await pressControl(/^備份與換手機/);
}

async function openBackup(recordsByKey = {}) {
  const services = await renderApp({ storedItems: createStoredItems(recordsByKey) });
  await navigateToBackup();
  return services;
}

async function pickFile(services, file = createPickedFile(SAMPLE_TEXT)) {
  services.backupFiles.pickedFile = file;
  await pressControl('還原備份檔');
}

async function exportBackup(services) {
  await pressControl('匯出備份檔');
  return services.backupFiles.sharedFiles.at(-1);
}

function getUserItems({ storage }) {
  const { notificationSchedule, ...userItems } = storage.items;
  return userItems;
}

test('a backup restored onto a fresh install survives a restart and exports the same', async () => {
  const { text } = await exportBackup(await openBackup(SAMPLE_USER_DATA));
  await screen.unmount();
  const newDevice = await openBackup();

  await pickFile(newDevice, createPickedFile(text));
  await pressControl('加到這支手機');
  await screen.findByText('還原好了');
  await restartApp(newDevice);
  await navigateToBackup();

  expect(text).toContain('阿嬤');
  expect((await exportBackup(newDevice)).text).toBe(text);
});

describe('exporting', () => {
  test('shares the seven stores of user data, and no scheduling state', async () => {
    const { text } = await exportBackup(await openBackup(SAMPLE_USER_DATA));

    expect(Object.keys(JSON.parse(text).stores)).toEqual([
      'familyDates',
      'reminderRules',
      'guideNotes',
      'customOfferings',
      'hiddenOfferings',
      'offeringChecks',
      'settings',
    ]);
  });

  test('names the file by the date, and shows the name', async () => {
    const { fileName } = await exportBackup(await openBackup());

    expect(fileName).toBe('baibai-backup-2027-01-23.json');
    expect(screen.getByText(/baibai-backup-2027-01-23\.json/)).toBeOnTheScreen();
  });

  test('opens one share sheet at a time', async () => {
    const { backupFiles } = await openBackup();
    backupFiles.shareFile = jest.fn(() => new Promise(() => {}));

    await pressControl('匯出備份檔');
    await pressControl('匯出備份檔');

    expect(backupFiles.shareFile).toHaveBeenCalledTimes(1);
  });

  test('reports a failure', async () => {
    const services = await openBackup();
    services.backupFiles.failsSharing = true;

    await pressControl('匯出備份檔');

    expect(screen.getByRole('alert')).toHaveTextContent(/備份檔沒有做成/);
  });
});

describe('the preview', () => {
  test('shows the date, what the file holds and who would be added', async () => {
    const services = await openBackup({ familyDates: createFamilyDates(1, '孫') });
    const familyDates = createFamilyDates(3, '孫');

    await pickFile(services, createPickedFile(encodeUserData(createUserData({ familyDates }))));

    expect(screen.getByRole('heading', { name: '2027年1月20日的備份' })).toBeOnTheScreen();
    expect(screen.getByText('檔案裡有 3 項')).toBeOnTheScreen();
    expect(screen.getByText('新增 2 項')).toBeOnTheScreen();
    expect(screen.getByText('孫2、孫3')).toBeOnTheScreen();
  });

  test('counts a tick that the file would clear', async () => {
    const services = await openBackup({ offeringChecks: SAMPLE_USER_DATA.offeringChecks });
    const check = { ...PEANUTS_CHECK, checked: false, updatedAt: '2027-01-21T00:00:00.000Z' };
    const userData = createUserData({ offeringChecks: { 'dijizhu/peanuts': check } });

    await pickFile(services, createPickedFile(encodeUserData(userData)));

    expect(screen.getByText('更新 1 項')).toBeOnTheScreen();
  });

  test('stores nothing when declined', async () => {
    const services = await openBackup();
    await pickFile(services);

    await pressControl('先不要');

    expect(getUserItems(services)).toEqual({});
    expect(screen.getByRole('button', { name: '還原備份檔' })).toBeOnTheScreen();
  });

  test.each([
    [SAMPLE_USER_DATA, /都已經有了/],
    [createUserData(), /備份檔是空的/],
  ])('offers no merge when the file has nothing new (%#)', async (userData, expectedText) => {
    const services = await openBackup(SAMPLE_USER_DATA);

    await pickFile(services, createPickedFile(encodeUserData(userData)));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '加到這支手機' })).toBeNull();
  });
});

test('cancelling the picker shows no message', async () => {
  await pickFile(await openBackup(), null);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: '還原備份檔' })).toBeEnabled();
});

const FULL_OFFERING_LIST = createCustomOfferings(
  'dijizhu',
  Array.from({ length: 100 }, (_, index) => `供品${index}`),
);

test.each([
  [/這不是備份檔/, createPickedFile('買水果')],
  [/備份檔不完整/, createPickedFile(SAMPLE_TEXT.slice(0, 300))],
  [/請先更新/, createPickedFile(SAMPLE_TEXT.replace('"version": 1', '"version": 2'))],
  [/10 MB/, createUnreadableFile(11_000_000)],
  [/打不開這個檔案/, createUnreadableFile(100)],
  [
    /「家人的日子」裡有讀不懂/,
    createPickedFile(SAMPLE_TEXT.replace('"lunarDay": 15', '"lunarDay": 0')),
  ],
  [
    /合起來會有 201 個，最多只能記 200 個/,
    createPickedFile(encodeUserData(createUserData({ familyDates: createFamilyDates(200, '孫') }))),
  ],
  [
    /地基主」合起來會有 101 樣/,
    createPickedFile(encodeUserData(createUserData({ customOfferings: FULL_OFFERING_LIST }))),
  ],
])('a rejected file says %s and changes nothing', async (expectedText, file) => {
  const services = await openBackup(SAMPLE_USER_DATA);

  await pickFile(services, file);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  expect(getUserItems(services)).toEqual(createStoredItems(SAMPLE_USER_DATA));
});

test('after a rejected file, the banner opens the picker again', async () => {
  const services = await openBackup();
  await pickFile(services, createPickedFile('買水果'));
  services.backupFiles.pickedFile = createPickedFile(SAMPLE_TEXT);

  await pressControl('重新選檔案');

  expect(screen.getByRole('heading', { name: '2027年1月20日的備份' })).toBeOnTheScreen();
});

test('restoring enabled rules asks for the notification permission', async () => {
  const services = await openBackup();
  await pickFile(services);

  await pressControl('加到這支手機');

  await screen.findByText('還原好了');
  expect(services.notifications.promptCount).toBe(1);
});

describe('when the restored data cannot be saved', () => {
  async function restoreBackupWithFailingWrites() {
    const services = await openBackup();
    await pickFile(services);
    services.storage.failsWrites = true;
    await pressControl('加到這支手機');
    await screen.findByText('還原還沒完成');
    return services;
  }

  test('the screen does not claim success', async () => {
    await restoreBackupWithFailingWrites();

    expect(screen.queryByText('還原好了')).toBeNull();
  });

  test('one retry saves every store', async () => {
    const services = await restoreBackupWithFailingWrites();
    services.storage.failsWrites = false;

    await pressControl('全部再存一次');

    expect(await screen.findByText('還原好了')).toBeOnTheScreen();
    expect(readStoredRecords(services, 'familyDates')).toEqual({
      grandmother: GRANDMOTHER_BIRTHDAY,
    });
  });
});

describe('while a store is not read', () => {
  test('data from a newer version blocks export and import', async () => {
    await renderApp({ storedItems: { familyDates: '{"version":2,"records":{}}' } });

    await navigateToBackup();

    expect(screen.getByText(/現在備份會不完整/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /匯出備份檔|還原備份檔/ })).toBeNull();
  });

  test('a failed read blocks them until a retry succeeds', async () => {
    const services = await renderApp();
    services.storage.failsReads = true;
    await restartApp(services);
    await navigateToBackup();
    expect(screen.queryByRole('button', { name: '匯出備份檔' })).toBeNull();
    services.storage.failsReads = false;

    await pressControl('再試一次');

    expect(screen.getByRole('button', { name: '匯出備份檔' })).toBeOnTheScreen();
  });
});
