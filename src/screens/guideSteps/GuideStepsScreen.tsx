import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactNode } from 'react';

import { FinishedView } from './FinishedView';
import { StepButtons } from './StepButtons';
import { StepView } from './StepView';
import { useNarration } from './useNarration';
import { getGuide } from '../../content/guides';
import { guideStepsStrings } from '../../i18n/strings/guideSteps';
import { speechStrings } from '../../i18n/strings/speech';
import type { StackScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/useDevice';
import { StackHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SpeechBanner } from '../../ui/SpeechBanner';
import { useKeepAwake } from '../../ui/useKeepAwake';
import { useLanguage, useStrings } from '../../ui/useLanguage';

/** Shows and reads one step at a time, for use at the altar. */
export function GuideStepsScreen({ navigation, route }: StackScreenProps<'GuideSteps'>): ReactNode {
  const language = useLanguage();
  const strings = useStrings(guideStepsStrings);
  const { readAloud, stopReading, joinSentences } = useStrings(speechStrings);
  const today = useToday();
  const guide = getGuide(route.params.guideId);
  // The index after the last step is the finished state.
  const [stepIndex, setStepIndex] = useState(0);
  useKeepAwake();

  const step = guide.steps[stepIndex];
  const spokenText = joinSentences(
    step
      ? [strings.formatStepName(stepIndex + 1), step.title[language], step.detail[language]]
      : [strings.finishedTitle, strings.finishedAdvice],
  );
  const speech = useNarration(spokenText);

  function showStep(newIndex: number): void {
    // Without this, a phone that cannot speak would report it again on every step.
    if (speech.problem !== null) speech.stopSpeaking();
    setStepIndex(newIndex);
  }

  function getNextLabel(): string {
    if (!step) return strings.returnToGuide;
    return stepIndex === guide.steps.length - 1 ? strings.finish : strings.next;
  }

  return (
    <Screen
      header={
        <StackHeader title={guide.title[language]}>
          {speech.isSpeaking ? (
            <IconButton
              label={stopReading}
              icon={VolumeX}
              variant="filled"
              onPress={speech.stopSpeaking}
            />
          ) : (
            <IconButton
              label={readAloud}
              icon={Volume2}
              onPress={() => speech.speakText(spokenText)}
            />
          )}
        </StackHeader>
      }
      footer={
        <StepButtons
          nextLabel={getNextLabel()}
          isFirstStep={stepIndex === 0}
          onPrevious={() => showStep(stepIndex - 1)}
          onNext={() => (step ? showStep(stepIndex + 1) : navigation.goBack())}
        />
      }
    >
      <ScrollBody scrollResetKey={`${stepIndex} ${speech.problem}`}>
        <SpeechBanner speech={speech} />
        {step ? (
          <StepView guide={guide} stepIndex={stepIndex} date={route.params.date ?? today} />
        ) : (
          <FinishedView />
        )}
      </ScrollBody>
    </Screen>
  );
}
