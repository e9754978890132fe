import { type } from 'arktype';

import type { StorageFormat } from './persistence/storedRecords';

const settingsSchema = type({
  '+': 'reject',
  textSize: "'S' | 'M' | 'L'",
  highContrast: 'boolean',
  theme: "'system' | 'light' | 'dark'",
  language: "'system' | 'zh-TW' | 'en'",
  observesFirst15: 'boolean',
  observesFeastDays: 'boolean',
  region: "'north' | 'central' | 'south'",
  isWelcomeDismissed: 'boolean',
});

export type Settings = typeof settingsSchema.infer;

const DEFAULT_SETTINGS: Settings = {
  textSize: 'M',
  highContrast: false,
  theme: 'system',
  language: 'system',
  observesFirst15: true,
  observesFeastDays: true,
  region: 'north',
  isWelcomeDismissed: false,
};

/** Each setting is one record, so an invalid value resets only that setting. */
export const SETTINGS_FORMAT: StorageFormat<Settings> = {
  storageKey: 'settings',
  migrations: [],
  isValidRecord: (name, value) => settingsSchema.allows({ ...DEFAULT_SETTINGS, [name]: value }),
  defaultRecords: DEFAULT_SETTINGS,
};
