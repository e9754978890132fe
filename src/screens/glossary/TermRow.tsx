import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { getTermText } from '../../content/terms';
import type { TermId } from '../../domain/almanac/termIds';
import { PAPER_IDS } from '../../domain/worship/papers';
import { commonStrings } from '../../i18n/strings/common';
import { ListRow } from '../../ui/ListRow';
import { PaperDrawing } from '../../ui/PaperDrawing';
import { useLanguage, useStrings } from '../../ui/useLanguage';
import { useOpenTerm } from '../../ui/useOpenTerm';

/** In English the row adds the Chinese name, which is what almanacs and shops print. */
export const TermRow = memo(function TermRow({ termId }: { termId: TermId }): ReactNode {
  const language = useLanguage();
  const { joinFacts } = useStrings(commonStrings);
  const openTerm = useOpenTerm();
  const { label, gloss } = getTermText(termId, language);
  const paperId = PAPER_IDS.find((id) => id === termId);
  return (
    <ListRow
      title={label}
      leading={paperId && <PaperDrawing paperId={paperId} width={52} />}
      subtitle={language === 'en' ? joinFacts([getTermText(termId, 'zh-TW').label, gloss]) : gloss}
      onPress={() => {
        // The search field's keyboard would cover the sheet.
        Keyboard.dismiss();
        openTerm(termId);
      }}
    />
  );
});
