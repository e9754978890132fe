import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTermText } from '../../content/terms';
import type { PaperId } from '../../domain/worship/papers';
import { commonStrings } from '../../i18n/strings/common';
import { guideStrings } from '../../i18n/strings/guide';
import { getFittingFontSize } from '../../theme/typography';
import { Card } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { PaperDrawing } from '../../ui/PaperDrawing';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';
import { useTheme } from '../../ui/useTheme';

interface PaperSetCardProps {
  recipient: string;
  /** In burning order. */
  paperIds: PaperId[];
}

/** At text scale 1. */
const MIN_CELL_WIDTHS = { 'zh-TW': 80, en: 104 };
const MAX_DRAWING_WIDTH = 104;

export function PaperSetCard({ recipient, paperIds }: PaperSetCardProps): ReactNode {
  const language = useLanguage();
  const { burningOrder } = useStrings(guideStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const { textScale } = useTheme();
  const openTerm = useOpenTerm();
  const cardWidth = useCardContentWidth();
  const maxColumnCount = Math.max(
    2,
    Math.floor(cardWidth / (MIN_CELL_WIDTHS[language] * Math.max(textScale, 1))),
  );
  // Evens out the rows: four papers are 2 + 2, not 3 + 1.
  const columnCount = Math.ceil(paperIds.length / Math.ceil(paperIds.length / maxColumnCount));
  const cellWidth = Math.floor(cardWidth / columnCount);

  function getOrderText(index: number): string {
    if (paperIds.length === 1) return burningOrder.only;
    if (index === 0) return burningOrder.first;
    return index === paperIds.length - 1 ? burningOrder.last : burningOrder.middle;
  }

  function renderPaper(paperId: PaperId, index: number): ReactNode {
    const { label } = getTermText(paperId, language);
    return (
      <Pressable
        key={paperId}
        label={joinPhrases([label, getOrderText(index)])}
        onPress={() => openTerm(paperId)}
        style={[styles.cell, { width: cellWidth }]}
      >
        <PaperDrawing paperId={paperId} width={Math.min(cellWidth - 8, MAX_DRAWING_WIDTH)} />
        <Text isBold isCentered maxFontSize={getFittingFontSize(label, cellWidth - 12)}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {getOrderText(index)}
        </Text>
      </Pressable>
    );
  }

  return (
    <Card style={styles.card}>
      <CardText text={recipient} color="accent" isBold role="heading" />
      <View style={styles.grid}>{paperIds.map(renderPaper)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  cell: { alignItems: 'center', justifyContent: 'flex-start', paddingHorizontal: 4 },
});
