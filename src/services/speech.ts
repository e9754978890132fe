import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '../domain/language';

export type SpeechResult = 'finished' | 'stopped' | 'no-voice' | 'failed';

export interface Speech {
  /** Stops any current speech first. Resolves when `text` ends, and never rejects. */
  speakText(text: string, language: Language): Promise<SpeechResult>;
  stopSpeaking(): void;
}

/** In order of preference. zh-HK is absent because it is Cantonese. */
const VOICE_LANGUAGE_PREFIXES: Record<Language, string[]> = {
  'zh-TW': ['zh-TW', 'cmn-TW', 'zh-CN', 'cmn-CN'],
  en: ['en-US', 'en-GB', 'en'],
};

const SPEECH_RATE = 0.9;

async function findOfflineVoice(language: Language): Promise<Voice | undefined> {
  // Google's Android engine suffixes the voices that need a connection with "-network".
  const voices = (await getAvailableVoicesAsync()).filter(
    (voice) => !voice.identifier.endsWith('-network'),
  );
  return VOICE_LANGUAGE_PREFIXES[language]
    .map((prefix) => voices.find((voice) => voice.language.startsWith(prefix)))
    .find((voice) => voice !== undefined);
}

function speakWithVoice(text: string, voice: Voice): Promise<SpeechResult> {
  return new Promise((resolve) => {
    speak(text, {
      language: voice.language,
      // expo-speech on Android ignores a language tag with a region, so it needs the identifier.
      // iOS picks the user's own voice for the language.
      voice: Platform.OS === 'android' ? voice.identifier : undefined,
      rate: SPEECH_RATE,
      // A separate iOS audio session is audible when the ring switch is on silent.
      useApplicationAudioSession: false,
      onDone: () => resolve('finished'),
      onStopped: () => resolve('stopped'),
      onError: () => resolve('failed'),
    });
  });
}

export function createNativeSpeech(): Speech {
  // Incremented by every stop, so that a request still looking for a voice does not start.
  let stopCount = 0;

  function stopSpeaking(): void {
    stopCount += 1;
    void stop();
  }

  async function speakText(text: string, language: Language): Promise<SpeechResult> {
    stopSpeaking();
    const initialStopCount = stopCount;
    try {
      const voice = await findOfflineVoice(language);
      if (stopCount !== initialStopCount) return 'stopped';
      return voice ? await speakWithVoice(text, voice) : 'no-voice';
    } catch {
      return 'failed';
    }
  }

  return { speakText, stopSpeaking };
}
