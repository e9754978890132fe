import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { composeShareText } from './composeShareText';
import type { SearchForm } from './searchForm';
import { formatConditions, formatResultsHeading } from './searchTexts';
import type { SearchResult } from '../../domain/almanac/dateSearch';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { useServices } from '../../store/appContext';
import { useToday } from '../../store/useDevice';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface ResultsSummaryProps {
  form: SearchForm;
  results: readonly SearchResult[];
}

export function ResultsSummary({ form, results }: ResultsSummaryProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(dateSearchStrings).results;
  const { sharing } = useServices();
  const today = useToday();
  return (
    <Card tone="primary" style={styles.card}>
      <Text variant="label" color="secondary" role="heading">
        {formatResultsHeading(form.activityId, language)}
      </Text>
      <View style={styles.countRow}>
        <Text variant={language === 'en' ? 'sectionTitle' : 'screenTitle'} color="onPrimary">
          {strings.formatCount(results.length)}
        </Text>
        <Button
          variant="gold"
          label={strings.share}
          icon={Share2}
          onPress={() => sharing.shareText(composeShareText({ form, results, today, language }))}
        />
      </View>
      <Text variant="caption" color="onPrimary">
        {formatConditions(form, today, language)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
