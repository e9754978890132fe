import { createContext, use } from 'react';

import type { Stores } from './stores';
import type { Services } from '../services/services';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('AppContext has no provider above this component');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
