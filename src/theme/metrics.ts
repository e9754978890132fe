export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 16;
export const SECTION_GAP = 12;
export const MAX_COLUMN_WIDTH = 600;
export const MIN_TARGET_SIZE = 48;

export const RADIUS = { card: 20, button: 14, chip: 12, round: 999 };
