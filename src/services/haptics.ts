import { selectionAsync } from 'expo-haptics';

export interface Haptics {
  playSelection(): void;
}

export const nativeHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
};
