import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { useStrings } from './useLanguage';
import type { SpeechControls } from './useSpeech';
import { speechStrings } from '../i18n/strings/speech';

/** Explains why reading aloud failed, and renders nothing otherwise. */
export function SpeechBanner({ speech }: { speech: SpeechControls }): ReactNode {
  const strings = useStrings(speechStrings);
  if (speech.problem === null) return null;
  return (
    <Banner
      icon={VolumeX}
      {...strings.problems[speech.problem]}
      action={{ label: strings.dismiss, onPress: speech.stopSpeaking }}
    />
  );
}
