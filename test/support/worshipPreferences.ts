/** The worship preferences of a fresh install. */
export const DEFAULT_PREFERENCES = {
  observesFirst15: true,
  observesFeastDays: true,
  remindedEventIds: [],
};
