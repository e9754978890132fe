/** Returns the raw storage items for `recordsByKey`, in version 1 of each format. */
export function createStoredItems(recordsByKey) {
  return Object.fromEntries(
    Object.entries(recordsByKey).map(([key, records]) => [
      key,
      JSON.stringify({ version: 1, records }),
    ]),
  );
}

/** Returns the records that the fake storage holds under `storageKey`, by id. */
export function readStoredRecords({ storage }, storageKey) {
  return JSON.parse(storage.items[storageKey]).records;
}

export function listStoredRecords(services, storageKey) {
  return Object.values(readStoredRecords(services, storageKey));
}
