import type { ReactNode } from 'react';

export function WelcomeCard(): ReactNode {
  return null;
}
