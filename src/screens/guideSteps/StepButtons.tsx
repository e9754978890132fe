import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { guideStepsStrings } from '../../i18n/strings/guideSteps';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useContentWidth } from '../../ui/useContentWidth';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

interface StepButtonsProps {
  nextLabel: string;
  isFirstStep: boolean;
  onPrevious: () => void;
  onNext: () => void;
}

/** The width, at text scale 1, that two labelled buttons need. */
const MIN_WIDTH_FOR_LABELS = 240;

export function StepButtons({
  nextLabel,
  isFirstStep,
  onPrevious,
  onNext,
}: StepButtonsProps): ReactNode {
  const strings = useStrings(guideStepsStrings);
  const { textScale } = useTheme();
  const hasRoomForLabels = useContentWidth() >= MIN_WIDTH_FOR_LABELS * textScale;
  const previousProps = { label: strings.previous, disabled: isFirstStep, onPress: onPrevious };
  return (
    <View style={styles.row}>
      {hasRoomForLabels ? (
        <Button {...previousProps} variant="outlined" style={styles.previous} />
      ) : (
        <IconButton {...previousProps} icon={ArrowLeft} />
      )}
      <Button label={nextLabel} onPress={onNext} style={styles.next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  previous: { flex: 2, minHeight: 68 },
  next: { flex: 3, minHeight: 68 },
});
