import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaperId } from '../../domain/worship/papers';
import { RADIUS } from '../../theme/metrics';
import { PaperDrawing } from '../../ui/PaperDrawing';
import { useTone } from '../../ui/useTone';

const DRAWING_WIDTH = 200;

/** The paper's drawing, large enough to compare with the stack in a shop. */
export function PaperFigure({ paperId }: { paperId: PaperId }): ReactNode {
  const { tintStyle } = useTone('ink');
  return (
    <View testID="paper-figure" style={[styles.figure, tintStyle]}>
      <PaperDrawing paperId={paperId} width={DRAWING_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', paddingVertical: 8, borderRadius: RADIUS.button },
});
