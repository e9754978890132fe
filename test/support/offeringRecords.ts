// Builders of stored records, for the screen tests and the layout check.
import { indexById } from '../../src/domain/arrays';

export const DIJIZHU_ITEM_IDS = [
  'chicken-bento',
  'fruit',
  'rice-wine',
  'house-spirit-paper',
  'incense',
];

function createRecords(guideId, itemIds, fields = {}) {
  return Object.fromEntries(
    itemIds.map((itemId) => [`${guideId}/${itemId}`, { guideId, itemId, ...fields }]),
  );
}

export function createTicks(guideId, itemIds, updatedAt = '2027-01-23T01:00:00.000Z') {
  return createRecords(guideId, itemIds, { checked: true, updatedAt });
}

export function createHiddenOfferings(guideId, itemIds) {
  return createRecords(guideId, itemIds);
}

/** The ids are `custom-0`, `custom-1` and so on. */
export function createCustomOfferings(guideId, names) {
  return indexById(names.map((name, index) => ({ id: `custom-${index}`, guideId, name })));
}
