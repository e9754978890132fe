import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WidgetNodeView } from './WidgetNodeView';
import { isSupportedDate } from '../../domain/calendar/supportedRange';
import { commonStrings } from '../../i18n/strings/common';
import { widgetsStrings } from '../../i18n/strings/widgets';
import { useToday } from '../../store/useDevice';
import { useWorshipPreferences } from '../../store/useSettings';
import { RADIUS } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { useContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';
import { useTone } from '../../ui/useTone';
import { WIDGET_CONTENT } from '../../widgets/widgetContent';
import { getWidgetDay } from '../../widgets/widgetDay';
import { listTexts } from '../../widgets/widgetNode';
import { createWidgetTree } from '../../widgets/widgetTree';

/** The sizes on a phone that is 390 wide. */
const PREVIEW_SIZES = [
  { name: 'small', maxWidth: 158, height: 158 },
  { name: 'medium', maxWidth: 338, height: 158 },
  { name: 'large', maxWidth: 338, height: 354 },
] as const;

const PANEL_PADDING = 10;

/** Today's widget in each size, drawn from the layouts that the home screen uses. */
export function WidgetPreviews(): ReactNode {
  const language = useLanguage();
  const strings = useStrings(widgetsStrings);
  const { joinPhrases } = useStrings(commonStrings);
  const { colors, borderWidth, tintBorderWidth } = useTheme();
  const { tintStyle } = useTone('ink');
  const availableWidth = useContentWidth() - 2 * (PANEL_PADDING + tintBorderWidth + borderWidth);
  const today = useToday();
  const preferences = { ...useWorshipPreferences(), language };
  const day = isSupportedDate(today) ? getWidgetDay(today, preferences, WIDGET_CONTENT) : null;

  return (
    <View style={[styles.panel, tintStyle]}>
      {PREVIEW_SIZES.map(({ name, maxWidth, height }) => {
        const size = { width: Math.min(maxWidth, Math.floor(availableWidth)), height };
        const tree = createWidgetTree({ day, language, colors, ...size });
        const label = strings.formatPreviewLabel(strings.sizes[name], joinPhrases(listTexts(tree)));
        return (
          <View key={name} accessible role="img" aria-label={label} style={styles.preview}>
            <View style={[styles.widget, { borderWidth, borderColor: colors.border }]}>
              <View style={size}>
                <WidgetNodeView node={tree} />
              </View>
            </View>
            <Text color="textSecondary" isBold>
              {strings.sizes[name]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 20, paddingBottom: 12, gap: 12, borderRadius: RADIUS.card },
  preview: { alignItems: 'center', gap: 4 },
  widget: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
