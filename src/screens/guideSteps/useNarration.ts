import { useEffect, useRef } from 'react';

import { useServices } from '../../store/appContext';
import { useSpeech, type SpeechControls } from '../../ui/useSpeech';

/**
 * Reads `text` aloud whenever it changes. `stopSpeaking` also mutes later texts, which then go to
 * the screen reader instead, and `speakText` ends the muting.
 */
export function useNarration(text: string): SpeechControls {
  const { accessibility } = useServices();
  const speech = useSpeech();
  const isMutedRef = useRef(false);

  const { speakText } = speech;
  useEffect(() => {
    if (isMutedRef.current) accessibility.announceText(text);
    else speakText(text);
  }, [accessibility, speakText, text]);

  return {
    ...speech,
    speakText(newText) {
      isMutedRef.current = false;
      speakText(newText);
    },
    stopSpeaking() {
      isMutedRef.current = true;
      speech.stopSpeaking();
    },
  };
}
