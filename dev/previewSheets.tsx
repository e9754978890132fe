import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Sheets } from '../src/services/sheets';
import { RADIUS } from '../src/theme/metrics';

function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  return (
    <View role="dialog" style={styles.backdrop}>
      <Pressable aria-hidden onPress={() => navigation.goBack()} style={StyleSheet.absoluteFill} />
      <View style={styles.sheet}>
        {children}
        <View style={styles.grabber} />
      </View>
    </View>
  );
}

/** Imitates the native form sheet, which a browser would show as a full screen. */
export const previewSheets: Sheets = {
  screenOptions: { presentation: 'transparentModal', contentStyle: null },
  Container: SheetContainer,
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000066' },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  grabber: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: '#8888',
  },
});
