import type { ReactNode } from 'react';

export function GuideNoteScreen(): ReactNode {
  return null;
}
