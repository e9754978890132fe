import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { useStrings } from './useLanguage';
import { storageStrings } from '../i18n/strings/storage';
import { useStores } from '../store/appContext';
import { synchronizeStores } from '../store/stores';
import { usePersistentStores } from '../store/usePersistentStores';

/** Reports the first persistent store that has a problem, and renders nothing otherwise. */
export function StorageBanner(): ReactNode {
  const strings = useStrings(storageStrings);
  const stores = useStores();
  const status = usePersistentStores((statuses) => statuses.find(({ problem }) => problem));
  if (!status?.problem) return null;

  const { title, message, action } = strings[status.problem];
  const onPress =
    status.problem === 'damaged' ? status.acknowledgeDamage : () => synchronizeStores(stores);
  return (
    <Banner
      icon={TriangleAlert}
      title={title}
      message={message}
      action={action === null ? undefined : { label: action, onPress }}
    />
  );
}
