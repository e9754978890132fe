import Cake from 'lucide-react-native/icons/cake';
import Flower from 'lucide-react-native/icons/flower';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useTone } from './useTone';
import {
  getBirthAnimal,
  type FamilyDate,
  type FamilyDateKind,
} from '../domain/reminders/familyDate';
import { almanacStrings } from '../i18n/strings/almanac';
import { RADIUS } from '../theme/metrics';

export const FAMILY_KIND_ICONS: Record<FamilyDateKind, IconSource> = {
  lunarBirthday: Cake,
  deathAnniversary: Flower,
  householdWorship: House,
};

const DIAMETER = 48;

/** Shows the character of the birth animal, or else an icon of the kind. Decorative. */
export function FamilyDateBadge(props: Pick<FamilyDate, 'kind' | 'lunarYear'>): ReactNode {
  const { tintStyle } = useTone('ink');
  const animal = getBirthAnimal(props);
  return (
    <View aria-hidden style={[styles.badge, tintStyle]}>
      {animal === null ? (
        <Icon source={FAMILY_KIND_ICONS[props.kind]} size={24} />
      ) : (
        <Text variant="screenTitle" maxFontSize={DIAMETER / 2}>
          {almanacStrings['zh-TW'].animals[animal]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
