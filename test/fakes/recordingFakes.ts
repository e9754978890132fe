// Fakes of the services that only output, each recording what it receives.
import type { Accessibility } from '../../src/services/accessibility';
import type { Haptics } from '../../src/services/haptics';
import type { KeepAwake } from '../../src/services/keepAwake';
import type { Sharing } from '../../src/services/sharing';

export type FakeAccessibility = Accessibility & { announcements: string[] };
export type FakeHaptics = Haptics & { selectionCount: number };
export type FakeKeepAwake = KeepAwake & { heldTags: Set<string> };
export type FakeSharing = Sharing & { sharedTexts: string[] };

export function createFakeAccessibility(): FakeAccessibility {
  const announcements: string[] = [];
  return { announcements, announceText: (text) => void announcements.push(text) };
}

export function createFakeHaptics(): FakeHaptics {
  const haptics = { selectionCount: 0, playSelection: () => void (haptics.selectionCount += 1) };
  return haptics;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const heldTags = new Set<string>();
  return {
    heldTags,
    acquireLock(tag) {
      heldTags.add(tag);
      return () => heldTags.delete(tag);
    },
  };
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  return { sharedTexts, shareText: (text) => void sharedTexts.push(text) };
}
