import type { ReactNode } from 'react';

import { COMMON_ACTIVITY_IDS, getActivityNames } from './activityChoices';
import { ChoiceGrid, type Choice } from './ChoiceGrid';
import type { ActivityId } from '../../domain/almanac/activityIds';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useCardContentWidth } from '../../ui/useContentWidth';
import { useLanguage, useStrings } from '../../ui/useLanguage';

interface ActivityCardProps {
  activityId: ActivityId;
  onChange: (activityId: ActivityId) => void;
  onShowAll: () => void;
}

/** The common activities. Any other chosen one follows the button that lists them all. */
export function ActivityCard({ activityId, onChange, onShowAll }: ActivityCardProps): ReactNode {
  const language = useLanguage();
  const strings = useStrings(dateSearchStrings).activity;
  const cardWidth = useCardContentWidth();

  function createChoice(id: ActivityId): Choice {
    const { name, term } = getActivityNames(id, language);
    const isChecked = id === activityId;
    return { title: name, detail: term, role: 'radio', isChecked, onPress: () => onChange(id) };
  }

  return (
    <Card style={{ gap: 8, paddingTop: 12 }}>
      <Text role="heading" isBold>
        {strings.title}
      </Text>
      <ChoiceGrid
        width={cardWidth}
        choices={[
          ...COMMON_ACTIVITY_IDS.map(createChoice),
          { title: strings.more, detail: strings.moreDetail, role: 'button', onPress: onShowAll },
        ]}
      />
      {!COMMON_ACTIVITY_IDS.includes(activityId) && (
        <ChoiceGrid width={cardWidth} choices={[createChoice(activityId)]} />
      )}
    </Card>
  );
}
