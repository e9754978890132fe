import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Platform } from 'react-native';

import { createNativeSpeech } from './speech';

jest.mock('expo-speech');

const CANTONESE = { identifier: 'yue-hk-local', language: 'zh-HK' };
const MAINLAND = { identifier: 'cmn-cn-local', language: 'zh-CN' };
const TAIWAN = { identifier: 'cmn-tw-local', language: 'zh-TW' };
const TAIWAN_ONLINE = { identifier: 'cmn-tw-network', language: 'zh-TW' };

function speakTextWithVoices(voices) {
  getAvailableVoicesAsync.mockResolvedValue(voices);
  return createNativeSpeech().speakText('尾牙', 'zh-TW');
}

beforeEach(() => {
  jest.resetAllMocks();
  speak.mockImplementation((_text, options) => options.onDone());
});

test('prefers the offline Taiwanese voice, which Android selects by identifier', async () => {
  await speakTextWithVoices([MAINLAND, TAIWAN_ONLINE, TAIWAN]);

  const expectedVoice = { ios: undefined, android: 'cmn-tw-local' }[Platform.OS];
  expect(speak).toHaveBeenCalledWith(
    '尾牙',
    expect.objectContaining({ language: 'zh-TW', voice: expectedVoice }),
  );
});

test('uses another Mandarin voice when there is no Taiwanese one', async () => {
  await speakTextWithVoices([CANTONESE, MAINLAND]);

  expect(speak).toHaveBeenCalledWith('尾牙', expect.objectContaining({ language: 'zh-CN' }));
});

test('reports no voice when only Cantonese and online voices exist', async () => {
  expect(await speakTextWithVoices([CANTONESE, TAIWAN_ONLINE])).toBe('no-voice');
});

test('reports a failure of the speech engine', async () => {
  speak.mockImplementation((_text, options) => options.onError(new Error('Synthesis failed')));

  expect(await speakTextWithVoices([TAIWAN])).toBe('failed');
});

test('does not start after a stop that came during the voice lookup', async () => {
  getAvailableVoicesAsync.mockResolvedValue([TAIWAN]);
  const speech = createNativeSpeech();

  const result = speech.speakText('尾牙', 'zh-TW');
  speech.stopSpeaking();

  expect(await result).toBe('stopped');
  expect(speak).not.toHaveBeenCalled();
});
