import type { KeyValueStorage } from '../../services/storage';

/** Stores `text` under the first free `<storageKey>.unreadable.<n>`, unless a copy has it. */
export async function saveUnreadableCopy(
  storage: KeyValueStorage,
  storageKey: string,
  text: string,
): Promise<void> {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const copyKey = `${storageKey}.unreadable.${copyNumber}`;
    const existingText = await storage.getItem(copyKey);
    if (existingText === text) return;
    if (existingText === null) return storage.setItem(copyKey, text);
  }
}
