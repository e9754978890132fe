import { type } from 'arktype';

import type { StorageFormat } from './persistence/storedRecords';
import { isValidName } from '../domain/userText';

export const MAX_CUSTOM_OFFERINGS_PER_GUIDE = 100;

const offeringReferenceSchema = type({ guideId: 'string > 0', itemId: 'string > 0' });
const offeringCheckSchema = offeringReferenceSchema.and({
  checked: 'boolean',
  updatedAt: 'string.date.iso',
});
const customOfferingSchema = type({
  id: 'string > 0',
  guideId: 'string > 0',
  name: type('string').narrow(isValidName),
});

/** `itemId` is the id of a bundled offering or of a CustomOffering. */
export type OfferingReference = typeof offeringReferenceSchema.infer;
export type OfferingCheck = typeof offeringCheckSchema.infer;
export type CustomOffering = typeof customOfferingSchema.infer;

/** Returns the record id of an offering in the stores of checks and hidden offerings. */
export function getOfferingKey({ guideId, itemId }: OfferingReference): string {
  return `${guideId}/${itemId}`;
}

export const OFFERING_CHECKS_FORMAT: StorageFormat<Record<string, OfferingCheck>> = {
  storageKey: 'offeringChecks',
  migrations: [],
  isValidRecord: (key, record) =>
    offeringCheckSchema.allows(record) && getOfferingKey(record) === key,
  defaultRecords: {},
};

export const HIDDEN_OFFERINGS_FORMAT: StorageFormat<Record<string, OfferingReference>> = {
  storageKey: 'hiddenOfferings',
  migrations: [],
  isValidRecord: (key, record) =>
    offeringReferenceSchema.allows(record) && getOfferingKey(record) === key,
  defaultRecords: {},
};

export const CUSTOM_OFFERINGS_FORMAT: StorageFormat<Record<string, CustomOffering>> = {
  storageKey: 'customOfferings',
  migrations: [],
  isValidRecord: (id, record) => customOfferingSchema.allows(record) && record.id === id,
  defaultRecords: {},
};
