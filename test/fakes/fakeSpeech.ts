import type { Language } from '../../src/domain/language';
import type { Speech, SpeechResult } from '../../src/services/speech';

export interface FakeSpeech extends Speech {
  hasVoice: boolean;
  utterances: { text: string; language: Language }[];
  isSpeaking(): boolean;
  finishSpeaking(): void;
}

export function createFakeSpeech(): FakeSpeech {
  let resolveUtterance: ((result: SpeechResult) => void) | null = null;

  function endUtterance(result: SpeechResult): void {
    resolveUtterance?.(result);
    resolveUtterance = null;
  }

  const speech: FakeSpeech = {
    hasVoice: true,
    utterances: [],
    async speakText(text, language) {
      endUtterance('stopped');
      if (!speech.hasVoice) return 'no-voice';
      speech.utterances.push({ text, language });
      return new Promise((resolve) => {
        resolveUtterance = resolve;
      });
    },
    stopSpeaking: () => endUtterance('stopped'),
    isSpeaking: () => resolveUtterance !== null,
    finishSpeaking: () => endUtterance('finished'),
  };
  return speech;
}
