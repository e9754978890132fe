import type { ReactNode } from 'react';

import { AddOfferingForm } from './AddOfferingForm';
import { BundledOfferingRow } from './BundledOfferingRow';
import { CustomOfferingRow } from './CustomOfferingRow';
import type { Offering } from '../../content/guide';
import { getGuide } from '../../content/guides';
import { offeringEditorStrings } from '../../i18n/strings/offeringEditor';
import { offeringStrings } from '../../i18n/strings/offerings';
import type { StackScreenProps } from '../../navigation/routes';
import { useStores } from '../../store/appContext';
import type { CustomOffering } from '../../store/offerings';
import { useRecordList } from '../../store/useRecordList';
import { StackHeader } from '../../ui/Header';
import { ListBody } from '../../ui/ListBody';
import { Screen } from '../../ui/Screen';
import { useLanguage, useStrings } from '../../ui/useLanguage';

export function OfferingEditorScreen({ route }: StackScreenProps<'OfferingEditor'>): ReactNode {
  const { guideId } = route.params;
  const guide = getGuide(guideId);
  const strings = useStrings(offeringEditorStrings);
  const { editList } = useStrings(offeringStrings);
  const language = useLanguage();
  // Newest first, so that an added item appears directly below the form.
  const customOfferings = useRecordList(useStores().persistent.customOfferings)
    .filter((offering) => offering.guideId === guideId)
    .reverse();
  return (
    <Screen header={<StackHeader title={editList} />}>
      <ListBody<CustomOffering | Offering>
        header={<AddOfferingForm guideId={guideId} />}
        sections={[
          { title: strings.customTitle, items: customOfferings },
          { title: strings.formatBundledTitle(guide.title[language]), items: guide.offerings },
        ]}
        getItemKey={(offering) => offering.id}
        renderItem={(offering) =>
          'guideId' in offering ? (
            <CustomOfferingRow {...offering} />
          ) : (
            <BundledOfferingRow guideId={guideId} offering={offering} />
          )
        }
      />
    </Screen>
  );
}
