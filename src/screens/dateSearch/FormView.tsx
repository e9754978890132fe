import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityCard } from './ActivityCard';
import { PickerRow } from './PickerRow';
import type { SearchViewProps } from './searchForm';
import { formatRange, getFlagText } from './searchTexts';
import { useAppendFamilyNames } from './useFamilyMembers';
import { listApplicableFlags } from '../../domain/almanac/searchFlags';
import { findRangeError } from '../../domain/almanac/searchRange';
import { almanacStrings } from '../../i18n/strings/almanac';
import { commonStrings } from '../../i18n/strings/common';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { useToday } from '../../store/useDevice';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SwitchRow } from '../../ui/SwitchRow';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function FormView({ form, formAddress, onChange }: SearchViewProps): ReactNode {
  const { activityId, range, excludedAnimals } = form;
  const navigation = useNavigation();
  const language = useLanguage();
  const strings = useStrings(dateSearchStrings);
  const { animals } = useStrings(almanacStrings);
  const { joinItems } = useStrings(commonStrings);
  const appendFamilyNames = useAppendFamilyNames();
  const today = useToday();

  const rangeError = findRangeError(range);
  const animalNames = excludedAnimals.map((animal) => appendFamilyNames(animals[animal], animal));
  const flagNames = listApplicableFlags(activityId).map((id) => getFlagText(id, language).label);
  const hasAnimals = excludedAnimals.length > 0;

  return (
    <Screen
      header={<TabHeader title={strings.title} />}
      footer={
        <Button
          label={strings.search}
          icon={Search}
          onPress={() => onChange({ isSubmitted: true })}
        />
      }
    >
      <ScrollBody>
        <ActivityCard
          activityId={activityId}
          onChange={(id) => onChange({ activityId: id })}
          onShowAll={() => navigation.navigate('SearchActivity', { formAddress })}
        />
        <ListCard>
          <View style={rangeError && { paddingBottom: 12 }}>
            <PickerRow
              name={strings.range.title}
              value={formatRange(range, today, language)}
              onPress={() => navigation.navigate('SearchRange', { formAddress, range })}
            />
            {rangeError && <FieldError message={strings.range.errors[rangeError].title} />}
          </View>
          <PickerRow
            name={strings.animals.title}
            value={hasAnimals ? joinItems(animalNames) : strings.animals.none}
            hint={activityId === 'wedding' && !hasAnimals ? strings.animals.weddingHint : undefined}
            onPress={() =>
              navigation.navigate('SearchAnimals', { formAddress, activityId, excludedAnimals })
            }
          />
          <SwitchRow
            title={strings.filters.weekendOnly}
            value={form.isWeekendOnly}
            onChange={(isWeekendOnly) => onChange({ isWeekendOnly })}
          />
          <SwitchRow
            title={strings.filters.unflaggedOnly}
            hint={joinItems(flagNames)}
            value={form.isUnflaggedOnly}
            onChange={(isUnflaggedOnly) => onChange({ isUnflaggedOnly })}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
