/** Query options for text that holds the invisible joiners of `preventLineBreak`. */
export const IGNORE_WORD_JOINERS = { normalizer: (text) => text.replaceAll('\u2060', '') };
