// prettier-ignore
export const FUNERAL_ACTIVITY_IDS = [
  'burial', 'dig-grave', 'encoffin', 'move-coffin', 'funeral-rites', 'start-mourning',
  'end-mourning', 'exhume', 'repair-grave', 'erect-gravestone', 'prepare-grave', 'prepare-coffin',
] as const;

/** In display order: common household activities first, farm and funeral activities last. */
// prettier-ignore
export const ACTIVITY_IDS = [
  // Most often looked up
  'wedding', 'move-in', 'relocate', 'open-business', 'worship', 'pray-for-blessing', 'travel',
  'place-bed', 'break-ground', 'renovate', 'engagement', 'betrothal-gifts', 'install-altar',
  'consecrate-statue', 'sign-contract', 'trade', 'build-stove',
  // Family and daily life
  'receive-money', 'buy-property', 'pray-for-children', 'meet-friends', 'move-altar', 'haircut',
  'clean-house', 'cleanse', 'see-doctor', 'treat-illness', 'visit-patient', 'acupuncture',
  'start-job', 'start-school', 'learn-craft', 'thank-deities', 'taoist-rite', 'feed-spirits',
  'ritual-bath', 'exchange-birth-details', 'take-in-son-in-law', 'visit-brides-family',
  'tailor-clothes', 'make-bed-curtains', 'coming-of-age', 'adopt', 'divide-household',
  'trim-nails', 'travel-by-boat', 'lawsuit',
  // Business
  'hang-signboard', 'install-machinery', 'build-vehicle', 'hire', 'open-storehouse', 'ship-goods',
  'make-deity-image', 'carve',
  // Building
  'dismantle', 'install-door', 'repair-door', 'decorate-walls', 'build-house', 'lay-foundation',
  'raise-beam', 'raise-pillar', 'thank-earth-god', 'demolish-house', 'demolish-wall', 'repair-wall',
  'block-holes', 'remove-ants', 'build-toilet', 'repair-road', 'set-pillar-base', 'make-beam',
  'erect-scaffold', 'cut-mortise', 'close-roof-ridge', 'build-storehouse', 'build-temple',
  'build-bridge', 'build-boat', 'build-dike',
  // Farming
  'plant', 'dig-well', 'dig-pond', 'dig-channel', 'release-water', 'fell-trees',
  'acquire-livestock', 'herd-livestock', 'build-pen', 'train-animals', 'catch-pests', 'hunt',
  'fish', 'make-nets', 'harvest-honey', 'set-up-loom', 'install-mill', 'gui-xiu',
  ...FUNERAL_ACTIVITY_IDS,
] as const;

/** 餘事勿取 and 諸事不宜: entries of the 宜 and 忌 lists that are not activities. */
export const ACTIVITY_NOTE_IDS = ['avoid-other-activities', 'avoid-all-activities'] as const;

export type ActivityId = (typeof ACTIVITY_IDS)[number];
export type ActivityNoteId = (typeof ACTIVITY_NOTE_IDS)[number];
export type ActivityTermId = ActivityId | ActivityNoteId;

export function isActivityNote(id: ActivityTermId): id is ActivityNoteId {
  return ACTIVITY_NOTE_IDS.some((noteId) => noteId === id);
}
