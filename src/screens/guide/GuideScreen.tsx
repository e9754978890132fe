import Building from 'lucide-react-native/icons/building';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AdviceSection } from './AdviceSection';
import { composeGuideText } from './composeGuideText';
import { FactsCard } from './FactsCard';
import { HouseholdNote, HouseholdNoteInvitation } from './HouseholdNote';
import { Introduction } from './Introduction';
import { OpeningDaysSection } from './OpeningDaysSection';
import { PapersSection } from './PapersSection';
import { PrayersSection } from './PrayersSection';
import { StepsSection } from './StepsSection';
import { TableDiagram } from './TableDiagram';
import { TimelineSection } from './TimelineSection';
import type { LocalizedText } from '../../content/guide';
import { getGuide } from '../../content/guides';
import { commonStrings } from '../../i18n/strings/common';
import { guideStrings } from '../../i18n/strings/guide';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices, useStores } from '../../store/appContext';
import { useToday } from '../../store/useDevice';
import { BelowFold } from '../../ui/BelowFold';
import { Button } from '../../ui/Button';
import { StackHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { OfferingChecklist } from '../../ui/OfferingChecklist';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { ShoppingButton } from '../../ui/ShoppingButton';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function GuideScreen({ navigation, route }: StackScreenProps<'Guide'>): ReactNode {
  const { guideId } = route.params;
  const language = useLanguage();
  const strings = useStrings(guideStrings);
  const { disclaimer } = useStrings(commonStrings);
  const { sharing } = useServices();
  const today = useToday();
  const note = useStore(useStores().persistent.guideNotes, (state) => state.records[guideId]);

  const guide = getGuide(guideId);
  const date = route.params.date ?? today;
  const editNote = (): void => navigation.navigate('GuideNote', { guideId });
  const localizeTexts = (texts: LocalizedText[]): string[] => texts.map((text) => text[language]);

  return (
    <Screen
      header={
        <StackHeader title={guide.title[language]}>
          <IconButton
            label={strings.share}
            icon={Share2}
            onPress={() => sharing.shareText(composeGuideText(guide, language))}
          />
        </StackHeader>
      }
      footer={<ShoppingButton guideId={guideId} />}
    >
      {/* Saving the note scrolls to the top, where it is shown. */}
      <ScrollBody scrollResetKey={note}>
        <FactsCard guide={guide} />
        {note !== undefined && <HouseholdNote note={note} onEdit={editNote} />}
        <Introduction guide={guide} />
        <Button
          variant="outlined"
          icon={Play}
          label={strings.startSteps}
          onPress={() => navigation.navigate('GuideSteps', { guideId, date })}
        />
        {guideId === 'kaigong' && (
          <OpeningDaysSection
            fromDate={date}
            onOpenDay={(day) =>
              navigation.popTo('Tabs', { screen: 'Today', params: { date: day } })
            }
          />
        )}
        {guide.timeline && (
          <TimelineSection
            entries={guide.timeline}
            onOpenGuide={(linkedId) => navigation.push('Guide', { guideId: linkedId, date })}
          />
        )}
        <SectionTitle text={strings.tableTitle} />
        {guide.tables.map((table, index) => (
          <TableDiagram key={index} table={table} />
        ))}
        <BelowFold>
          <StepsSection steps={guide.steps} />
          <PapersSection guide={guide} />
          <PrayersSection prayers={guide.prayers} date={date} />
          <AdviceSection
            title={strings.taboosTitle}
            icon={CircleAlert}
            sentences={localizeTexts(guide.taboos)}
          />
          <OfferingChecklist guideId={guideId} />
          <AdviceSection
            title={strings.variationsTitle}
            icon={Signpost}
            sentences={localizeTexts(guide.variations)}
          />
          <AdviceSection
            title={strings.flatAdviceTitle}
            icon={Building}
            sentences={localizeTexts(guide.flatAdvice)}
          />
          {guide.paperSets.length > 0 && (
            <AdviceSection
              title={strings.fireSafetyTitle}
              icon={FireExtinguisher}
              sentences={strings.fireSafetyAdvice}
            />
          )}
          {note === undefined && <HouseholdNoteInvitation onEdit={editNote} />}
          <Text variant="caption" color="textSecondary" isCentered>
            {disclaimer}
          </Text>
        </BelowFold>
      </ScrollBody>
    </Screen>
  );
}
