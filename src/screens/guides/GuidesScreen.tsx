import BookA from 'lucide-react-native/icons/book-a';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { NewYearListCard, NewYearListRow } from './NewYearListLinks';
import { UpcomingGuideRow } from './UpcomingGuideRow';
import { isNewYearShoppingSeason, listUpcomingGuides } from './upcomingGuides';
import { GUIDE_OCCASIONS, type GuideOccasion } from '../../content/guide';
import { getGuide, GUIDE_IDS, searchGuideIds } from '../../content/guides';
import { normalizeSearchText } from '../../domain/textSearch';
import { guidesStrings } from '../../i18n/strings/guides';
import type { TabScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/useDevice';
import { useWorshipPreferences } from '../../store/useSettings';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GuideRow } from '../../ui/GuideRow';
import { TabHeader } from '../../ui/Header';
import { ListBody, type ListSection } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useStrings } from '../../ui/useLanguage';

function renderGuideRow(guideId: string): ReactElement {
  return <GuideRow key={guideId} guideId={guideId} />;
}

export function GuidesScreen({ navigation }: TabScreenProps<'Guides'>): ReactNode {
  const strings = useStrings(guidesStrings);
  const today = useToday();
  const preferences = useWorshipPreferences();
  const [query, setQuery] = useState('');

  const upcomingGuides = useMemo(
    () => listUpcomingGuides(today, preferences),
    [today, preferences],
  );
  const isSearching = normalizeSearchText(query) !== '';
  const hasNewYearCard = !isSearching && isNewYearShoppingSeason(today);
  const openNewYearList = (): void => navigation.navigate('Shopping', { isNewYear: true });

  function createOccasionSection(occasion: GuideOccasion): ListSection<ReactElement> {
    const items = GUIDE_IDS.filter((id) => getGuide(id).occasion === occasion).map(renderGuideRow);
    if (occasion === 'newYear' && !hasNewYearCard) {
      items.push(<NewYearListRow key="new-year-list" onPress={openNewYearList} />);
    }
    return { title: strings.occasions[occasion], items };
  }

  function createSections(): ListSection<ReactElement>[] {
    if (isSearching) {
      const guideIds = searchGuideIds(query);
      return [
        { title: strings.formatResultCount(guideIds.length), items: guideIds.map(renderGuideRow) },
      ];
    }
    const upcomingRows = upcomingGuides.map((item) => (
      <UpcomingGuideRow key={item.date} {...item} />
    ));
    return [
      { title: strings.upcomingTitle, items: upcomingRows },
      ...GUIDE_OCCASIONS.map(createOccasionSection),
    ];
  }

  return (
    <Screen
      header={
        <TabHeader title={strings.title}>
          <Button
            variant="pill"
            icon={BookA}
            label={strings.glossary}
            onPress={() => navigation.navigate('Glossary')}
          />
        </TabHeader>
      }
    >
      <ListBody
        header={
          <>
            <SearchField
              label={strings.searchLabel}
              placeholder={strings.searchPlaceholder}
              query={query}
              onChange={setQuery}
            />
            {hasNewYearCard && <NewYearListCard onPress={openNewYearList} />}
          </>
        }
        sections={createSections()}
        getItemKey={(row) => String(row.key)}
        renderItem={(row) => row}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={strings.noResultsTitle}
            message={strings.noResultsMessage}
            action={{ label: strings.clearSearch, onPress: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
}
