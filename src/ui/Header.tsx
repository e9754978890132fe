import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useContentWidth } from './useContentWidth';
import { useStrings } from './useLanguage';
import { commonStrings } from '../i18n/strings/common';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { getFittingFontSize } from '../theme/typography';

interface HeaderProps extends PropsWithChildren {
  title: string;
}

const MAX_STACK_TITLE_FONT_SIZE = 30;

/** The title of a tab. `children` are its controls, which wrap below when they do not fit. */
export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <Text variant="screenTitle" role="heading" style={styles.tabTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The back button and title of a pushed screen. `children` are icon buttons. */
export function StackHeader({ title, children }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const buttonCount = children ? 2 : 1;
  const titleWidth = useContentWidth() - buttonCount * (MIN_TARGET_SIZE + 8) - 4;
  return (
    <View style={styles.row}>
      <IconButton label={strings.back} icon={ChevronLeft} onPress={() => navigation.goBack()} />
      <Text
        variant="sectionTitle"
        role="heading"
        maxFontSize={Math.min(getFittingFontSize(title, titleWidth), MAX_STACK_TITLE_FONT_SIZE)}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TARGET_SIZE },
  wrappingRow: { flexWrap: 'wrap' },
  tabTitle: { flexGrow: 1 },
  stackTitle: { flex: 1, marginLeft: 4 },
});
