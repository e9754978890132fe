import { type } from 'arktype';

import type { StorageFormat } from './persistence/storedRecords';
import { countCharacters } from '../domain/userText';

export const MAX_GUIDE_NOTE_LENGTH = 1000;

const guideNoteSchema = type('string > 0').narrow(
  (note) => countCharacters(note) <= MAX_GUIDE_NOTE_LENGTH,
);

/** The household's own note (「我們家的做法」), by guide id. */
export const GUIDE_NOTES_FORMAT: StorageFormat<Record<string, string>> = {
  storageKey: 'guideNotes',
  migrations: [],
  isValidRecord: (_guideId, note) => guideNoteSchema.allows(note),
  defaultRecords: {},
};
