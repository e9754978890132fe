import type { ReactNode } from 'react';

export function FamilyDateEditorScreen(): ReactNode {
  return null;
}
