import { AccessibilityInfo } from 'react-native';

export interface Accessibility {
  /** Has a running screen reader say `text`. iOS has no live regions, so changes need this. */
  announceText(text: string): void;
}

export const nativeAccessibility: Accessibility = {
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};
