import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { Button } from '../../ui/Button';
import { TabHeader } from '../../ui/Header';
import { useStrings } from '../../ui/useLanguage';
import { useTheme } from '../../ui/useTheme';

/** Omits the title with large text, where it would need a second row. */
export function ResultsHeader({ onEdit }: { onEdit: () => void }): ReactNode {
  const strings = useStrings(dateSearchStrings);
  const { isLargeText } = useTheme();
  const editButton = (
    <Button variant="pill" label={strings.results.edit} icon={SlidersHorizontal} onPress={onEdit} />
  );
  return isLargeText ? editButton : <TabHeader title={strings.title}>{editButton}</TabHeader>;
}
