import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { recoveryStrings } from '../../i18n/strings/recovery';
import { EmptyState } from '../../ui/EmptyState';
import { StackHeader, TabHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useStrings } from '../../ui/useLanguage';

/** `root` has no way back, so it also renders outside a navigator. */
export type RecoveryPresentation = 'root' | 'pushed' | 'sheet';

interface RecoveryScreenProps {
  presentation: RecoveryPresentation;
  onRetry: () => void;
}

/** Replaces a screen that threw an error. */
export function RecoveryScreen({ presentation, onRetry }: RecoveryScreenProps): ReactNode {
  const strings = useStrings(recoveryStrings);
  useAnnouncement(strings.title);

  const content = (
    <>
      <EmptyState
        icon={RotateCw}
        title={strings.title}
        message={strings.message}
        action={{ label: strings.retry, onPress: onRetry }}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {strings.hint}
      </Text>
    </>
  );

  if (presentation === 'sheet') {
    return <Sheet title={<TabHeader title={strings.header} />}>{content}</Sheet>;
  }
  const Header = presentation === 'pushed' ? StackHeader : TabHeader;
  return (
    <Screen header={<Header title={strings.header} />}>
      <ScrollBody>{content}</ScrollBody>
    </Screen>
  );
}
