import type { ReactNode } from 'react';

import { version as appVersion } from '../../../package.json';
import { contentVersion } from '../../content/version.json';
import { aboutStrings } from '../../i18n/strings/about';
import { commonStrings } from '../../i18n/strings/common';
import type { StackScreenProps } from '../../navigation/routes';
import { Card, ListCard } from '../../ui/Card';
import { StackHeader } from '../../ui/Header';
import { Headline } from '../../ui/Headline';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { useStrings } from '../../ui/useLanguage';
import { ValueRow } from '../../ui/ValueRow';

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const strings = useStrings(aboutStrings);
  const { appName, disclaimer } = useStrings(commonStrings);
  return (
    <Screen header={<StackHeader title={strings.title} />}>
      <ScrollBody>
        <Card tone="primary">
          <Headline heading={strings.audience} title={appName} subtitle={strings.tagline} />
        </Card>
        <SectionTitle text={strings.disclaimerTitle} />
        <Card style={{ gap: 12 }}>
          <Text isBold>{disclaimer}</Text>
          <Text>{strings.authorship}</Text>
          <Text>{strings.sources}</Text>
        </Card>
        <SectionTitle text={strings.privacyTitle} />
        <Card style={{ gap: 12 }}>
          <Text isBold>{strings.localData}</Text>
          <Text>{strings.crashReports}</Text>
        </Card>
        <ListCard>
          <ValueRow name={strings.appVersion} value={appVersion} />
          <ValueRow name={strings.contentVersion} value={contentVersion} />
          <ListRow title={strings.licenses} onPress={() => navigation.navigate('Licenses')} />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
