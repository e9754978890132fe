import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaperSetCard } from './PaperSetCard';
import type { Guide } from '../../content/guide';
import { commonStrings } from '../../i18n/strings/common';
import { guideStrings } from '../../i18n/strings/guide';
import { useSetting, useUpdateSettings } from '../../store/useSettings';
import { Card } from '../../ui/Card';
import { CardText } from '../../ui/CardText';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTone } from '../../ui/useTone';

export function PapersSection({ guide }: { guide: Guide }): ReactNode {
  const { paperSets, paperNote } = guide;
  const language = useLanguage();
  const strings = useStrings(guideStrings);
  const { regions } = useStrings(commonStrings);
  const region = useSetting('region');
  const updateSettings = useUpdateSettings();
  const { tintStyle } = useTone('ink');
  return (
    <>
      <View style={styles.titleRow}>
        <SectionTitle text={strings.papersTitle} />
        {paperSets.length > 0 && (
          <SegmentedControl
            label={strings.regionLabel}
            options={regions}
            value={region}
            onChange={(newRegion) => updateSettings({ region: newRegion })}
            style={styles.regions}
          />
        )}
      </View>
      {paperSets.map((paperSet) => (
        <PaperSetCard
          key={paperSet.id}
          recipient={paperSet.recipient[language]}
          paperIds={paperSet[region]}
        />
      ))}
      {paperNote && (
        <Card style={tintStyle}>
          <CardText text={paperNote[language]} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32, rowGap: 12, marginTop: 8 },
  regions: { flexGrow: 1 },
});
