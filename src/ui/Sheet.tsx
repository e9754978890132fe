import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useStrings } from './useLanguage';
import { useTheme } from './useTheme';
import { commonStrings } from '../i18n/strings/common';
import { MAX_COLUMN_WIDTH, SCREEN_MARGIN, SECTION_GAP } from '../theme/metrics';

interface SheetProps extends PropsWithChildren {
  /** Rendered beside the close button. */
  title: ReactNode;
}

const MAX_HEIGHT_RATIO = 0.85;

/** The content of a bottom-sheet screen: as tall as its content, and scrolling past 85%. */
export function Sheet({ title, children }: SheetProps): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(commonStrings);
  const { colors, tintBorderWidth } = useTheme();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <ScrollView
      nestedScrollEnabled
      style={{
        flexGrow: 0,
        maxHeight,
        backgroundColor: colors.surface,
        borderColor: colors.border,
        borderTopWidth: tintBorderWidth,
      }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
    >
      <View style={styles.titleRow}>
        <View style={styles.title}>{title}</View>
        <IconButton label={strings.close} icon={X} onPress={() => navigation.goBack()} />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SECTION_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 24,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  title: { flex: 1, alignSelf: 'center' },
});
