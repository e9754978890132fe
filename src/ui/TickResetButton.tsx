import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from './Button';
import { useStrings } from './useLanguage';
import type { TickReset } from './useTickReset';
import { offeringStrings } from '../i18n/strings/offerings';
import { listTicks, useOfferingChecks } from '../store/offeringChecks';

interface TickResetButtonProps {
  guideIds: readonly string[];
  tickReset: TickReset;
  /** Uses the short label, without an icon. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Resets the ticks of `guideIds`, then offers to undo that until the next tick. */
export function TickResetButton(props: TickResetButtonProps): ReactNode {
  const { guideIds, tickReset, isCompact = false, style } = props;
  const strings = useStrings(offeringStrings);
  const canUndo = useOfferingChecks(tickReset.canUndoReset);
  const hasTicks = useOfferingChecks((checks) => listTicks(checks, guideIds).length > 0);
  const { label, shortLabel } = canUndo ? strings.undoReset : strings.reset;
  const icon = canUndo ? Undo2 : RotateCcw;
  return (
    <Button
      variant={canUndo ? 'ink' : 'outlined'}
      label={isCompact ? shortLabel : label}
      icon={isCompact ? undefined : icon}
      disabled={!canUndo && !hasTicks}
      onPress={canUndo ? tickReset.undoReset : () => tickReset.resetTicks(guideIds)}
      style={style}
    />
  );
}
