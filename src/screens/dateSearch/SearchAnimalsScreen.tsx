import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceGrid } from './ChoiceGrid';
import { useFormUpdate } from './searchForm';
import { useFamilyMembers, type FamilyMember } from './useFamilyMembers';
import { ANIMALS, type Animal } from '../../domain/calendar/ganzhi';
import { almanacStrings } from '../../i18n/strings/almanac';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import type { StackScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { ListBody } from '../../ui/ListBody';
import { ListRow } from '../../ui/ListRow';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useStrings } from '../../ui/useLanguage';

/** The list item that follows the family members. */
const ADD_MEMBER_ITEM = 'add-member';

type ListItem = FamilyMember | typeof ADD_MEMBER_ITEM;

/** Picking a family member excludes that member's animal. */
export function SearchAnimalsScreen(props: StackScreenProps<'SearchAnimals'>): ReactNode {
  const { navigation, route } = props;
  const { animals: strings, done } = useStrings(dateSearchStrings);
  const { animals: animalNames } = useStrings(almanacStrings);
  const { formatAnimal } = useStrings(familyDateStrings);
  const members = useFamilyMembers();
  const updateForm = useFormUpdate(route.params.formAddress);
  const [excludedAnimals, setExcludedAnimals] = useState(route.params.excludedAnimals);
  const cardWidth = useCardContentWidth();
  const items: ListItem[] = members.length > 0 ? [...members, ADD_MEMBER_ITEM] : [];

  function toggleAnimal(toggledAnimal: Animal): void {
    const newAnimals = ANIMALS.filter((animal) =>
      animal === toggledAnimal
        ? !excludedAnimals.includes(animal)
        : excludedAnimals.includes(animal),
    );
    setExcludedAnimals(newAnimals);
    updateForm({ excludedAnimals: newAnimals });
  }

  function openFamilyDateEditor(): void {
    navigation.navigate('FamilyDateEditor', {});
  }

  function renderItem(item: ListItem): ReactNode {
    if (item === ADD_MEMBER_ITEM) {
      return (
        <ListRow
          title={strings.addAnotherMember}
          isSecondary
          trailingIcon={Plus}
          onPress={openFamilyDateEditor}
        />
      );
    }
    return (
      <SwitchRow
        title={item.name}
        hint={formatAnimal(animalNames[item.animal])}
        value={excludedAnimals.includes(item.animal)}
        onChange={() => toggleAnimal(item.animal)}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={strings.title} />}
      footer={<Button label={done} onPress={() => navigation.goBack()} />}
    >
      <ListBody
        header={
          <>
            {route.params.activityId === 'wedding' && <Note text={strings.weddingHint} />}
            <Card style={styles.card}>
              <Text isBold>{strings.prompt}</Text>
              <ChoiceGrid
                width={cardWidth}
                chineseVariant="screenTitle"
                choices={ANIMALS.map((animal) => ({
                  title: animalNames[animal],
                  role: 'checkbox',
                  isChecked: excludedAnimals.includes(animal),
                  onPress: () => toggleAnimal(animal),
                }))}
              />
            </Card>
          </>
        }
        sections={[{ title: strings.familySection, items }]}
        getItemKey={(item) => (item === ADD_MEMBER_ITEM ? item : item.id)}
        renderItem={renderItem}
        emptyState={
          <Card style={styles.card}>
            <Text color="textSecondary">{strings.noFamilyMessage}</Text>
            <Button
              variant="outlined"
              label={strings.addFamily}
              icon={UserPlus}
              onPress={openFamilyDateEditor}
            />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
