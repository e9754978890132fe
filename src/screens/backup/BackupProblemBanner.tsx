import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { BackupProblem } from './useBackupFlow';
import { getGuide, GUIDE_IDS } from '../../content/guides';
import type { Language } from '../../domain/language';
import { MAX_FAMILY_DATE_COUNT } from '../../domain/reminders/familyDate';
import { backupStrings } from '../../i18n/strings/backup';
import { backupProblemStrings } from '../../i18n/strings/backupProblems';
import { MAX_CUSTOM_OFFERINGS_PER_GUIDE } from '../../store/offerings';
import { Banner } from '../../ui/Banner';
import { useLanguage } from '../../ui/useLanguage';

interface BackupProblemBannerProps {
  problem: BackupProblem;
  onExport: () => void;
  onImport: () => void;
}

function formatMessage(problem: BackupProblem, language: Language): string {
  const strings = backupProblemStrings[language];
  switch (problem.cause) {
    case 'invalid-record':
      return strings.formatInvalidRecord(backupStrings[language].storeNames[problem.storeName]);
    case 'too-many-family-dates':
      return strings.formatFamilyDateLimit(problem.mergedCount, MAX_FAMILY_DATE_COUNT);
    case 'too-many-offerings': {
      const { guideId, mergedCount } = problem;
      const title = GUIDE_IDS.includes(guideId) ? getGuide(guideId).title[language] : guideId;
      return strings.formatOfferingLimit(title, mergedCount, MAX_CUSTOM_OFFERINGS_PER_GUIDE);
    }
    default:
      return strings.messages[problem.cause];
  }
}

export function BackupProblemBanner(props: BackupProblemBannerProps): ReactNode {
  const { problem, onExport, onImport } = props;
  const language = useLanguage();
  const strings = backupProblemStrings[language];
  return (
    <Banner
      icon={TriangleAlert}
      title={strings.titles[problem.cause]}
      message={`${formatMessage(problem, language)}\n${strings.nothingChanged}`}
      action={
        problem.cause === 'export-failed'
          ? { label: strings.exportAgain, onPress: onExport }
          : { label: strings.chooseAgain, onPress: onImport }
      }
    />
  );
}
