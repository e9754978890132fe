import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { Button } from '../../ui/Button';
import { TabHeader } from '../../ui/Header';
import { useIsRowStacked } from '../../ui/useIsRowStacked';
import { useStrings } from '../../ui/useLanguage';

/** Omits the title where it would need a second row. */
export function ResultsHeader({ onEdit }: { onEdit: () => void }): ReactNode {
  const strings = useStrings(dateSearchStrings);
  const isStacked = useIsRowStacked();
  const editButton = (
    <Button variant="pill" label={strings.results.edit} icon={SlidersHorizontal} onPress={onEdit} />
  );
  return isStacked ? editButton : <TabHeader title={strings.title}>{editButton}</TabHeader>;
}
