import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CHIP_GAP,
  countChipColumns,
  countVisibleChips,
  getChipColumnSpan,
  getChipWidth,
} from './chipLayout';
import { getTermText } from '../../content/terms';
import { isActivityNote, type ActivityTermId } from '../../domain/almanac/activityIds';
import type { AlmanacDay } from '../../domain/almanac/almanacDay';
import { almanacStrings } from '../../i18n/strings/almanac';
import { commonStrings } from '../../i18n/strings/common';
import { todayStrings } from '../../i18n/strings/today';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Pressable } from '../../ui/Pressable';
import { RoundBadge } from '../../ui/RoundBadge';
import { TermChip } from '../../ui/TermChip';
import { Text } from '../../ui/Text';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';
import { useTheme } from '../../ui/useTheme';

interface ActivityListProps {
  day: AlmanacDay;
  list: 'favourable' | 'unfavourable';
  isWorshipDay?: boolean;
}

const MAX_BADGE_SCALE = 1.5;

const LIST_STYLES = {
  favourable: { tone: 'accent', collapsedRowCount: 2 },
  unfavourable: { tone: 'ink', collapsedRowCount: 1 },
} as const;

/** The 宜 or 忌 badge with its chips. Long lists start collapsed; notes are always shown. */
export function ActivityList({ day, list, isWorshipDay = false }: ActivityListProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(todayStrings);
  const almanac = useStrings(almanacStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const { textScale } = useTheme();
  const openTerm = useOpenTerm(day.gregorianDate);
  const cardWidth = useCardContentWidth();
  const [isExpanded, setIsExpanded] = useState(false);

  const { tone, collapsedRowCount } = LIST_STYLES[list];
  const listName = almanac[list];
  const widthBesideBadge = cardWidth - MIN_TARGET_SIZE - CHIP_GAP;
  const isBadgeAbove = countChipColumns(widthBesideBadge, textScale, language) < 2;
  const width = isBadgeAbove ? cardWidth : widthBesideBadge;
  const columnCount = countChipColumns(width, textScale, language);
  const columnWidth = getChipWidth(width, columnCount, 1);

  const activityIds = day[list].filter((id) => !isActivityNote(id));
  const columnSpans = activityIds.map((id) =>
    getChipColumnSpan(getTermText(id, language).label, columnWidth, textScale, language),
  );
  // With columnCount <= 2, 忌 needs a second row to show more than one term.
  const rowCount = columnCount > 2 ? collapsedRowCount : 2;
  const collapsedCount = countVisibleChips(columnSpans, columnCount, rowCount);
  const hiddenCount = activityIds.length - collapsedCount;

  function getGloss(id: ActivityTermId): string {
    if (id === 'worship' && isWorshipDay) return almanac.routineWorshipGloss;
    const hasFavourableActivity = day.favourable.some((termId) => !isActivityNote(termId));
    if (id === 'avoid-all-activities' && hasFavourableActivity) return almanac.everythingElseGloss;
    return getTermText(id, language).gloss;
  }

  function renderChip(id: ActivityTermId, chipWidth: number): ReactNode {
    const { label } = getTermText(id, language);
    const gloss = getGloss(id);
    const isNote = isActivityNote(id);
    return (
      <TermChip
        key={id}
        title={label}
        gloss={gloss}
        label={joinPhrases(isNote ? [label, gloss] : [listName, label, gloss])}
        tone={isNote ? 'ink' : tone}
        isOutlined={isNote}
        onPress={() => openTerm(id)}
        style={{ width: chipWidth }}
      />
    );
  }

  return (
    <View style={isBadgeAbove ? styles.stack : styles.row}>
      <Pressable
        label={listName}
        onPress={() => openTerm(list)}
        style={isBadgeAbove ? styles.badgeAbove : styles.badgeBeside}
      >
        <RoundBadge
          character={getTermText(list, 'zh-TW').label}
          variant={tone}
          diameter={isBadgeAbove ? 42 * Math.min(textScale, MAX_BADGE_SCALE) : 42}
        />
        {language === 'en' && (
          <Text variant="small" isBold maxFontSize={isBadgeAbove ? undefined : 14}>
            {listName}
          </Text>
        )}
      </Pressable>
      <View style={[styles.chips, { width }]}>
        {activityIds
          .slice(0, isExpanded ? undefined : collapsedCount)
          .map((id, index) =>
            renderChip(id, getChipWidth(width, columnCount, columnSpans[index] ?? 1)),
          )}
        {hiddenCount > 0 && (
          <TermChip
            title={`${isExpanded ? '−' : '+'}${hiddenCount}`}
            gloss={isExpanded ? strings.showFewer : strings.showAll}
            label={
              isExpanded ? strings.showFewer : strings.formatShowAllLabel(listName, hiddenCount)
            }
            tone="ink"
            isOutlined
            onPress={() => setIsExpanded(!isExpanded)}
            style={{ width: columnWidth }}
          />
        )}
        {day[list]
          .filter(isActivityNote)
          .map((id) => renderChip(id, getChipWidth(width, columnCount, Math.min(2, columnCount))))}
        {day[list].length === 0 && (
          <Text color="textSecondary" style={styles.emptyText}>
            {almanac.emptyList}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: CHIP_GAP },
  stack: { gap: CHIP_GAP },
  badgeBeside: { width: MIN_TARGET_SIZE, minHeight: 52, alignItems: 'center' },
  badgeAbove: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
  emptyText: { padding: 12 },
});
