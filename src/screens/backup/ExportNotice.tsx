import type { ReactNode } from 'react';

import { backupStrings } from '../../i18n/strings/backup';
import { Note } from '../../ui/Note';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useStrings } from '../../ui/useLanguage';

/** Asks the user to check, because the share sheet does not report whether the file was sent. */
export function ExportNotice({ fileName }: { fileName: string }): ReactNode {
  const text = useStrings(backupStrings).formatExportNotice(fileName);
  useAnnouncement(text);
  return <Note text={text} />;
}
