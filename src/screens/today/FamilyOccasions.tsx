import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import type { FamilyDateOccurrence } from '../../domain/reminders/anniversary';
import { getZodiacProfile } from '../../domain/reminders/familyDate';
import { listSubstitutionNotes, listZodiacFacts } from '../../i18n/describeFamilyDate';
import { familyDateStrings } from '../../i18n/strings/familyDates';
import { useToday } from '../../store/useDevice';
import { ListCard } from '../../ui/Card';
import { FamilyRow } from '../../ui/FamilyRow';
import { ListRow } from '../../ui/ListRow';
import { useLanguage, useStrings } from '../../ui/useLanguage';

/** More rows would push the almanac far down the screen. */
const COLLAPSED_ROW_COUNT = 3;

interface OccasionsProps {
  occurrences: FamilyDateOccurrence[];
}

/** One day's family dates, with the death anniversaries in a card of their own. */
export function FamilyOccasions({ occurrences }: OccasionsProps): ReactNode {
  return (
    <>
      <OccasionCard
        occurrences={occurrences.filter(({ familyDate }) => familyDate.kind !== 'deathAnniversary')}
      />
      <OccasionCard
        occurrences={occurrences.filter(({ familyDate }) => familyDate.kind === 'deathAnniversary')}
      />
    </>
  );
}

function OccasionCard({ occurrences }: OccasionsProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(familyDateStrings);
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  if (occurrences.length === 0) return null;

  function formatPillText(occurrence: FamilyDateOccurrence): string {
    const occasion = strings.formatOccasion(occurrence);
    return occurrence.date === today ? strings.formatOccasionToday(occasion) : occasion;
  }

  const visibleOccurrences = isExpanded ? occurrences : occurrences.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = occurrences.length - visibleOccurrences.length;
  return (
    <ListCard>
      {visibleOccurrences.map((occurrence) => (
        <FamilyRow
          key={occurrence.familyDate.id}
          familyDate={occurrence.familyDate}
          pill={{ text: formatPillText(occurrence), tone: 'accent' }}
          factLines={[
            listZodiacFacts(getZodiacProfile(occurrence.familyDate, occurrence.date), language),
            listSubstitutionNotes(occurrence, language),
          ]}
        />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={strings.formatShowMore(hiddenCount)}
          isSecondary
          trailingIcon={ChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
