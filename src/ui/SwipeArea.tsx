import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

interface SwipeAreaProps extends PropsWithChildren {
  /** Receives 1 for a swipe to the left (forward) and -1 for a swipe to the right. */
  onSwipe: (step: 1 | -1) => void;
  testID: string;
  style?: StyleProp<ViewStyle>;
}

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 60;

/** Reports horizontal swipes, and leaves vertical ones to the enclosing scroll view. */
export function SwipeArea({ onSwipe, testID, style, children }: SwipeAreaProps): ReactNode {
  const gesture = usePanGesture({
    testID,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      onSwipe(translationX < 0 ? 1 : -1);
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={style}>{children}</View>
    </GestureDetector>
  );
}
