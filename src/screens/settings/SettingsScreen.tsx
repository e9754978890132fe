import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderSettings } from './ReminderSettings';
import { SampleCard } from './SampleCard';
import { commonStrings } from '../../i18n/strings/common';
import { settingsStrings } from '../../i18n/strings/settings';
import type { TabScreenProps } from '../../navigation/routes';
import type { Settings } from '../../store/settings';
import { useSetting, useUpdateSettings } from '../../store/useSettings';
import { ListCard } from '../../ui/Card';
import { TabHeader } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

interface ChoiceSettingProps<Name extends keyof Settings> {
  name: Name;
  title: string;
  options: Record<Settings[Name] & string, string>;
}

function ChoiceSetting<Name extends 'textSize' | 'theme' | 'language' | 'region'>(
  props: ChoiceSettingProps<Name>,
): ReactNode {
  const { name, title, options } = props;
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.choice}>
      <Text isBold>{title}</Text>
      <SegmentedControl
        label={title}
        options={options}
        value={useSetting(name)}
        onChange={(value) => updateSettings({ [name]: value })}
      />
    </View>
  );
}

interface SwitchSettingProps {
  name: 'highContrast' | 'observesFirst15' | 'observesFeastDays';
  title: string;
  hint: string;
}

function SwitchSetting({ name, title, hint }: SwitchSettingProps): ReactNode {
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      title={title}
      hint={hint}
      value={useSetting(name)}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const strings = useStrings(settingsStrings);
  const { regions } = useStrings(commonStrings);
  return (
    <Screen header={<TabHeader title={strings.title} />}>
      <ScrollBody>
        <SampleCard />
        <ListCard>
          <ChoiceSetting name="textSize" title={strings.textSize} options={strings.textSizes} />
          <SwitchSetting
            name="highContrast"
            title={strings.highContrast}
            hint={strings.highContrastHint}
          />
          <ChoiceSetting name="theme" title={strings.theme} options={strings.themes} />
          <ChoiceSetting name="language" title={strings.language} options={strings.languages} />
        </ListCard>
        <SectionTitle text={strings.householdTitle} />
        <Text variant="caption" color="textSecondary">
          {strings.householdHint}
        </Text>
        <ListCard>
          <SwitchSetting
            name="observesFirst15"
            title={strings.first15}
            hint={strings.first15Hint}
          />
          <SwitchSetting
            name="observesFeastDays"
            title={strings.feastDays}
            hint={strings.feastDaysHint}
          />
          <ChoiceSetting name="region" title={strings.region} options={regions} />
        </ListCard>
        <ReminderSettings />
        <SectionTitle text={strings.moreTitle} />
        <ListCard>
          <ListRow title={strings.widgets} onPress={() => navigation.navigate('Widgets')} />
          <ListRow title={strings.backup} onPress={() => navigation.navigate('Backup')} />
          <ListRow title={strings.about} onPress={() => navigation.navigate('About')} />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 8, paddingVertical: 12 },
});
