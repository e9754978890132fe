import CircleCheck from 'lucide-react-native/icons/circle-check';
import SaveOff from 'lucide-react-native/icons/save-off';
import type { ReactNode } from 'react';

import type { RecordCounts } from './backupSummary';
import { RecordCountList } from './RecordCountList';
import { backupStrings } from '../../i18n/strings/backup';
import { useStores } from '../../store/appContext';
import { synchronizeStores } from '../../store/stores';
import { usePersistentStores } from '../../store/usePersistentStores';
import { EmptyState } from '../../ui/EmptyState';
import { NotificationPermissionBanner } from '../../ui/NotificationPermissionBanner';
import { SectionTitle } from '../../ui/SectionTitle';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useStrings } from '../../ui/useLanguage';

interface ImportResultProps {
  changeCounts: RecordCounts;
  onDone: () => void;
}

export function ImportResult({ changeCounts, onDone }: ImportResultProps): ReactNode {
  const strings = useStrings(backupStrings);
  const stores = useStores();
  const hasUnsavedStore = usePersistentStores((statuses) =>
    statuses.some(({ problem }) => problem === 'save-failed'),
  );
  useAnnouncement(hasUnsavedStore ? strings.unsavedTitle : strings.importedTitle);

  if (hasUnsavedStore) {
    return (
      <EmptyState
        icon={SaveOff}
        title={strings.unsavedTitle}
        message={strings.unsavedMessage}
        action={{ label: strings.saveAll, onPress: () => synchronizeStores(stores) }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        title={strings.importedTitle}
        message={strings.importedMessage}
        action={{ label: strings.done, onPress: onDone }}
      />
      <NotificationPermissionBanner />
      <SectionTitle text={strings.importedDataTitle} />
      <RecordCountList recordCounts={changeCounts} />
    </>
  );
}
