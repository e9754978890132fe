import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { composeShareText } from './composeShareText';
import type { SearchForm } from './searchForm';
import { formatConditions, formatResultsHeading, listConditions } from './searchTexts';
import type { SearchResult } from '../../domain/almanac/dateSearch';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { useServices } from '../../store/appContext';
import { useToday } from '../../store/useDevice';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useIsRowStacked } from '../../ui/useIsRowStacked';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface ResultsSummaryProps {
  form: SearchForm;
  results: readonly SearchResult[];
}

/** These limits leave room for the first result on a small phone. */
const MAX_COUNT_FONT_SIZE = 32;
const MAX_DETAIL_FONT_SIZE = 22;

export function ResultsSummary({ form, results }: ResultsSummaryProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(dateSearchStrings).results;
  const { sharing } = useServices();
  const today = useToday();
  const isStacked = useIsRowStacked();

  function shareResults(): void {
    sharing.shareText(composeShareText({ form, results, today, language }));
  }

  return (
    <Card tone="primary" style={styles.card}>
      <Text variant="label" color="secondary" role="heading" maxFontSize={MAX_DETAIL_FONT_SIZE}>
        {formatResultsHeading(form.activityId, language)}
      </Text>
      <View style={styles.countRow}>
        <Text variant="screenTitle" color="onPrimary" maxFontSize={MAX_COUNT_FONT_SIZE}>
          {strings.formatCount(results.length)}
        </Text>
        {isStacked ? (
          <IconButton label={strings.share} icon={Share2} onPress={shareResults} />
        ) : (
          <Button variant="gold" label={strings.share} icon={Share2} onPress={shareResults} />
        )}
      </View>
      <Text variant="caption" color="onPrimary" maxFontSize={MAX_DETAIL_FONT_SIZE}>
        {isStacked
          ? listConditions(form, today, language).join('\n')
          : formatConditions(form, today, language)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
