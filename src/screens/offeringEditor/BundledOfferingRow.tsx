import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Offering } from '../../content/guide';
import { offeringEditorStrings } from '../../i18n/strings/offeringEditor';
import { useStores } from '../../store/appContext';
import { getOfferingKey } from '../../store/offerings';
import { SwitchRow } from '../../ui/SwitchRow';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface BundledOfferingRowProps {
  guideId: string;
  offering: Offering;
}

/** A switch that is on while the offering is on the list. */
export function BundledOfferingRow({ guideId, offering }: BundledOfferingRowProps): ReactNode {
  const strings = useStrings(offeringEditorStrings);
  const language = useLanguage();
  const store = useStores().persistent.hiddenOfferings;
  const reference = { guideId, itemId: offering.id };
  const key = getOfferingKey(reference);
  const isHidden = useStore(store, (state) => key in state.records);
  return (
    <SwitchRow
      title={offering.name[language]}
      hint={isHidden ? strings.hidden : offering.quantity[language]}
      value={!isHidden}
      onChange={(isShown) =>
        store.getState().updateRecords({ [key]: isShown ? undefined : reference })
      }
    />
  );
}
