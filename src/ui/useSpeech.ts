import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useLanguage } from './useLanguage';
import { useServices } from '../store/appContext';

export type SpeechProblem = 'no-voice' | 'failed';

export interface SpeechControls {
  isSpeaking: boolean;
  problem: SpeechProblem | null;
  speakText: (text: string) => void;
  /** Also clears `problem`. */
  stopSpeaking: () => void;
}

/** Reads text aloud in the app's language, and stops when the screen loses focus. */
export function useSpeech(): SpeechControls {
  const { speech } = useServices();
  const language = useLanguage();
  const [status, setStatus] = useState<'idle' | 'speaking' | SpeechProblem>('idle');
  const activeRequestRef = useRef<Promise<unknown> | null>(null);

  const speakText = useCallback(
    (text: string) => {
      const request = speech.speakText(text, language);
      activeRequestRef.current = request;
      setStatus('speaking');
      void request.then((result) => {
        if (activeRequestRef.current !== request) return;
        activeRequestRef.current = null;
        setStatus(result === 'finished' || result === 'stopped' ? 'idle' : result);
      });
    },
    [speech, language],
  );

  const stopSpeaking = useCallback(() => {
    if (activeRequestRef.current) speech.stopSpeaking();
    activeRequestRef.current = null;
    setStatus('idle');
  }, [speech]);

  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  return {
    isSpeaking: status === 'speaking',
    problem: status === 'idle' || status === 'speaking' ? null : status,
    speakText,
    stopSpeaking,
  };
}
