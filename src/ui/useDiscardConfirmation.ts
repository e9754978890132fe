import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useStrings } from './useLanguage';
import { commonStrings } from '../i18n/strings/common';
import { useServices } from '../store/appContext';

/**
 * Asks before the user leaves a form while `hasUnsavedChanges` is true. Returns a function that
 * leaves without asking, for use after a save or a delete.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { alerts } = useServices();
  const { discardConfirmation } = useStrings(commonStrings);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (
      isLeavingAllowedRef.current ||
      (await alerts.confirmDestructiveAction(discardConfirmation))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowedRef.current = true;
    navigation.goBack();
  };
}
