import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { guideNoteStrings } from '../../i18n/strings/guideNote';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

export function HouseholdNote({ note, onEdit }: { note: string; onEdit: () => void }): ReactNode {
  const strings = useStrings(guideNoteStrings);
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.surfaceAccent }]}>
      <View style={styles.titleRow}>
        <CardText text={strings.title} variant="sectionTitle" role="heading" />
        <Button variant="pill" icon={Pencil} label={strings.edit} onPress={onEdit} />
      </View>
      <Text>{note}</Text>
    </Card>
  );
}

/** Shown instead of HouseholdNote while the guide has no note. */
export function HouseholdNoteInvitation({ onEdit }: { onEdit: () => void }): ReactNode {
  const strings = useStrings(guideNoteStrings);
  return (
    <>
      <SectionTitle text={strings.title} />
      <Card style={styles.card}>
        <CardText text={strings.invitation} color="textSecondary" />
        <Button variant="outlined" icon={NotebookPen} label={strings.add} onPress={onEdit} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
