import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { Button } from '../../ui/Button';
import { TabHeader } from '../../ui/Header';
import { useStrings } from '../../ui/useLanguage';

export function ResultsHeader({ onEdit }: { onEdit: () => void }): ReactNode {
  const strings = useStrings(dateSearchStrings);
  return (
    <TabHeader title={strings.title}>
      <Button
        variant="pill"
        label={strings.results.edit}
        icon={SlidersHorizontal}
        onPress={onEdit}
      />
    </TabHeader>
  );
}
