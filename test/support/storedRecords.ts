/** Returns the records that the fake storage holds under `storageKey`, by id. */
export function readStoredRecords({ storage }, storageKey) {
  return JSON.parse(storage.items[storageKey]).records;
}

export function listStoredRecords(services, storageKey) {
  return Object.values(readStoredRecords(services, storageKey));
}
