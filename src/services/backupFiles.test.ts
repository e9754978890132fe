import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createNativeBackupFiles } from './backupFiles';

jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const writeMock = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  File.mockImplementation((directory, name) => ({ uri: `${directory}/${name}`, write: writeMock }));
});

test('writes the text to the cache directory and shares that file as JSON', async () => {
  await createNativeBackupFiles().shareFile('backup.json', '{"name":"阿嬤"}');

  expect(writeMock).toHaveBeenCalledWith('{"name":"阿嬤"}');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('shares nothing when the write fails', async () => {
  writeMock.mockRejectedValue(new Error('No space left on device'));

  await expect(createNativeBackupFiles().shareFile('backup.json', '{}')).rejects.toThrow('space');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('offers files of every type', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  await createNativeBackupFiles().pickFile();

  expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: '*/*' });
});

test('returns null on cancellation', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await createNativeBackupFiles().pickFile()).toBeNull();
});

test('reports the size of the picked file without reading it', async () => {
  const textMock = jest.fn();
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: { size: 2048, text: textMock } });

  const file = await createNativeBackupFiles().pickFile();

  expect(file.sizeBytes).toBe(2048);
  expect(textMock).not.toHaveBeenCalled();
});

test('reads the text of the picked file', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: { text: async () => '{}' } });

  const file = await createNativeBackupFiles().pickFile();

  expect(await file.readText()).toBe('{}');
});
