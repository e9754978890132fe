import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimelineEntry } from '../../content/guide';
import { getGuide } from '../../content/guides';
import { guideStrings } from '../../i18n/strings/guide';
import { RADIUS } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { SectionTitle } from '../../ui/SectionTitle';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';
import { useTone } from '../../ui/useTone';

interface TimelineSectionProps {
  entries: TimelineEntry[];
  onOpenGuide: (guideId: string) => void;
}

const DOT_SIZE = 14;
const RAIL_GAP = 12;
const TEXT_INDENT = DOT_SIZE + RAIL_GAP;
/** Adds the link's padding and chevron. */
const LINK_INDENT = TEXT_INDENT + 52;

export function TimelineSection({ entries, onOpenGuide }: TimelineSectionProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(guideStrings);
  const { colors, textScale } = useTheme();
  const { tintStyle } = useTone('accent');
  const dotOffset = 12 * textScale - DOT_SIZE / 2;

  function renderLink(guideId: string): ReactNode {
    const label = strings.formatGuideLink(getGuide(guideId).title[language]);
    return (
      <Pressable
        label={label}
        onPress={() => onOpenGuide(guideId)}
        style={[styles.link, tintStyle]}
      >
        <CardText text={label} indent={LINK_INDENT} variant="label" color="accent" />
        <Icon source={ChevronRight} color="accent" size={18} />
      </Pressable>
    );
  }

  function renderEntry({ time, title, detail, guideId }: TimelineEntry, index: number): ReactNode {
    const isLast = index === entries.length - 1;
    return (
      <View key={index} style={styles.entry}>
        <View style={[styles.rail, { top: dotOffset }]}>
          <View style={[styles.dot, { backgroundColor: colors.accent }]} />
          {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
        </View>
        <View style={[styles.texts, !isLast && styles.spacedTexts]}>
          <View accessible>
            <CardText text={time[language]} indent={TEXT_INDENT} variant="label" color="accent" />
            <CardText text={title[language]} indent={TEXT_INDENT} variant="rowTitle" />
            <CardText text={detail[language]} indent={TEXT_INDENT} color="textSecondary" />
          </View>
          {guideId !== undefined && renderLink(guideId)}
        </View>
      </View>
    );
  }

  return (
    <>
      <SectionTitle text={strings.timelineTitle} />
      <Card>{entries.map(renderEntry)}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: RAIL_GAP },
  rail: { alignItems: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round },
  line: { flex: 1, width: 2 },
  texts: { flex: 1, gap: 8 },
  spacedTexts: { paddingBottom: 20 },
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
  },
});
