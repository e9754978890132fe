import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { useStrings } from './useLanguage';
import { familyDateStrings } from '../i18n/strings/familyDates';

export function FamilyDatesEmptyState(): ReactNode {
  const navigation = useNavigation();
  const strings = useStrings(familyDateStrings);
  return (
    <EmptyState
      icon={Users}
      title={strings.emptyTitle}
      message={strings.emptyMessage}
      action={{ label: strings.add, onPress: () => navigation.navigate('FamilyDateEditor', {}) }}
    />
  );
}
