import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import licenses from '../../content/licenses.generated.json';
import { aboutStrings } from '../../i18n/strings/about';
import { ListCard } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';

export function LicensesScreen(): ReactNode {
  const strings = useStrings(aboutStrings);
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen header={<StackHeader title={strings.licenses} />}>
      <ScrollBody>
        <ListCard>
          {licenses.map(({ name, licenseId, text }) => {
            const isExpanded = name === expandedName;
            return (
              <View key={name}>
                <ListRow
                  title={name}
                  subtitle={licenseId}
                  isSecondary
                  trailingIcon={isExpanded ? ChevronUp : ChevronDown}
                  onPress={() => setExpandedName(isExpanded ? null : name)}
                />
                {isExpanded && (
                  <Text
                    variant="caption"
                    color="textSecondary"
                    maxFontSize={22}
                    style={{ paddingBottom: 12 }}
                  >
                    {text}
                  </Text>
                )}
              </View>
            );
          })}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
