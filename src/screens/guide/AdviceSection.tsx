import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFontStyle } from '../../theme/typography';
import { ListCard } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { Icon, type IconSource } from '../../ui/Icon';
import { SectionTitle } from '../../ui/SectionTitle';
import { useTheme } from '../../ui/useTheme';

interface AdviceSectionProps {
  title: string;
  icon: IconSource;
  sentences: string[];
}

const ICON_INDENT = 36;

/** A titled list of sentences. Renders nothing when `sentences` is empty. */
export function AdviceSection({ title, icon, sentences }: AdviceSectionProps): ReactNode {
  const { lineHeight } = getFontStyle('body', useTheme().textScale);
  if (sentences.length === 0) return null;
  return (
    <>
      <SectionTitle text={title} />
      <ListCard>
        {sentences.map((sentence) => (
          <View key={sentence} style={styles.row}>
            <View style={[styles.icon, { height: lineHeight }]}>
              <Icon source={icon} color="accent" size={20} />
            </View>
            <CardText text={sentence} indent={ICON_INDENT} />
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingVertical: 12 },
  icon: { justifyContent: 'center' },
});
