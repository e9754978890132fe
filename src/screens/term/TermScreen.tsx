import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeTermOnDate } from './describeTermOnDate';
import { PaperFigure } from './PaperFigure';
import { findRelatedTerm } from './relatedTerm';
import { TermTitle } from './TermTitle';
import { getTermText } from '../../content/terms';
import { isSearchableActivity } from '../../domain/almanac/dateSearch';
import { PAPER_IDS } from '../../domain/worship/papers';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { termSheetStrings } from '../../i18n/strings/termSheet';
import type { StackScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/useDevice';
import { useWorshipPreferences } from '../../store/useSettings';
import { Button } from '../../ui/Button';
import { Note } from '../../ui/Note';
import { Pill } from '../../ui/Pill';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function TermScreen({ navigation, route }: StackScreenProps<'Term'>): ReactNode {
  const { termId, date } = route.params;
  const language = useLanguage();
  const strings = useStrings(termSheetStrings);
  const { formatTermAction } = useStrings(dateSearchStrings);
  const today = useToday();
  const preferences = useWorshipPreferences();

  const { label, gloss, plainText, note } = getTermText(termId, language);
  const { pill, sentence } = date
    ? describeTermOnDate({ termId, date, today, preferences, language })
    : {};
  const paperId = PAPER_IDS.find((id) => id === termId);
  const relatedId = findRelatedTerm(termId);

  return (
    <Sheet title={<TermTitle termId={termId} />}>
      <View style={styles.glossRow}>
        <Text variant="rowTitle">{gloss}</Text>
        {pill && <Pill text={pill.text} tone={pill.tone} />}
      </View>
      {paperId && <PaperFigure paperId={paperId} />}
      {sentence !== undefined && <Note text={sentence} tone="accent" />}
      <Text>{plainText}</Text>
      {note !== undefined && <Note text={note} />}
      {relatedId && (
        <Button
          variant="outlined"
          label={strings.formatRelatedTerm(getTermText(relatedId, language).label)}
          onPress={() => navigation.setParams({ termId: relatedId })}
        />
      )}
      {isSearchableActivity(termId) && (
        <Button
          label={formatTermAction(label)}
          icon={CalendarSearch}
          onPress={() =>
            navigation.popTo('Tabs', {
              screen: 'DateSearch',
              params: { activityId: termId, isSubmitted: false },
              merge: true,
            })
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  glossRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
});
