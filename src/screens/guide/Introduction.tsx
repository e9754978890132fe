import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guide } from '../../content/guide';
import { guideStrings } from '../../i18n/strings/guide';
import { Card } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

/** Who is worshipped and why, and whether a specialist normally leads. */
export function Introduction({ guide }: { guide: Guide }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(guideStrings);
  const { colors } = useTheme();
  return (
    <>
      <CardText text={guide.introduction[language]} style={styles.introduction} />
      {guide.specialistNote && (
        <Card style={[styles.note, { backgroundColor: colors.surfaceWarning }]}>
          <View style={styles.noteTitle}>
            <Icon source={Info} />
            <Text isBold role="heading">
              {strings.specialistTitle}
            </Text>
          </View>
          <CardText text={guide.specialistNote[language]} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4 },
  note: { gap: 4 },
  noteTitle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
