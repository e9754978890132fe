import type { ReactNode } from 'react';

import { listNonEmptyStores, type RecordCounts } from './backupSummary';
import { backupStrings } from '../../i18n/strings/backup';
import { ListCard } from '../../ui/Card';
import { useStrings } from '../../ui/useLanguage';
import { ValueRow } from '../../ui/ValueRow';

export function RecordCountList({ recordCounts }: { recordCounts: RecordCounts }): ReactNode {
  const strings = useStrings(backupStrings);
  return (
    <ListCard>
      {listNonEmptyStores(recordCounts).map((storeName) => (
        <ValueRow
          key={storeName}
          name={strings.storeNames[storeName]}
          value={strings.formatCount(recordCounts[storeName])}
        />
      ))}
    </ListCard>
  );
}
