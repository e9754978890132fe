import { Share } from 'react-native';

export interface Sharing {
  /** Opens the system share sheet with plain text. */
  shareText(text: string): void;
}

export const nativeSharing: Sharing = {
  shareText: (text) => void Share.share({ message: text }),
};
