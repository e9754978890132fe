import { createLine, MIN_LINE_HEIGHT, type LayoutContext } from './layoutParts';
import {
  fitsWidth,
  getFontSizeForHeight,
  getLineHeight,
  MIN_FONT_SIZE,
  wrapItems,
} from './textFitting';
import { widgetFaceStrings } from '../../i18n/strings/widgetFace';
import {
  createColumn,
  createRow,
  type BoxNode,
  type Dimensions,
  type TextStyle,
} from '../widgetNode';

type ListName = 'favourable' | 'unfavourable';

export const MIN_TERM_ROW_HEIGHT = MIN_LINE_HEIGHT + 2;

const BADGE_COLORS = {
  favourable: { fill: 'accent', content: 'onAccent' },
  unfavourable: { fill: 'text', content: 'background' },
} as const;

const BADGE_GAP = 6;
/** The minimum space between the last line of one row and the first line of the next. */
const ROW_GAP = 6;
/** The width of regular Latin text relative to bold. */
const REGULAR_WIDTH_RATIO = 0.92;

function createBadge(
  { language, colors }: LayoutContext,
  list: ListName,
  diameter: number,
): BoxNode {
  const { fill, content } = BADGE_COLORS[list];
  // The corners of a glyph at MIN_FONT_SIZE would leave a smaller circle.
  const isRound = diameter > MIN_TERM_ROW_HEIGHT;
  const badge = createLine(widgetFaceStrings[language].badges[list], {
    fontSize: Math.max(MIN_FONT_SIZE, Math.floor(diameter * 0.64)),
    color: colors[content],
    face: language === 'en' ? 'bold' : 'serif',
  });
  return {
    ...badge,
    width: diameter,
    height: diameter,
    isCentered: true,
    // A Chinese glyph sits below the middle of its line.
    paddingBottom: language === 'zh-TW' && isRound ? 2 : 0,
    background: colors[fill],
    cornerRadius: isRound ? Math.floor(diameter / 2) : 5,
  };
}

/** Creates the 宜 and 忌 rows, each of `rowSize`. Terms that do not fit are dropped. */
export function createTermRows(
  context: LayoutContext,
  rowSize: Dimensions,
  maxFontSize: number,
): BoxNode[] {
  const { day, language, colors } = context;
  const { termSeparator, hiddenTerms } = widgetFaceStrings[language];
  const chineseFontSize = Math.min(maxFontSize, getFontSizeForHeight(rowSize.height - 2));
  // English terms are three times as long, so they take the narrowest style.
  const style: TextStyle =
    language === 'en'
      ? { fontSize: MIN_FONT_SIZE, color: colors.text, face: 'regular' }
      : { fontSize: chineseFontSize, color: colors.text, face: 'bold' };
  const lineHeight = getLineHeight(style.fontSize);
  const diameter = Math.min(lineHeight + 2, rowSize.height - 2);
  const textWidth = rowSize.width - diameter - BADGE_GAP;
  const boldWidth = style.face === 'regular' ? textWidth / REGULAR_WIDTH_RATIO : textWidth;
  const maxLineCount = rowSize.height >= 2 * lineHeight + ROW_GAP ? 2 : 1;

  return (['favourable', 'unfavourable'] as const).map((list) => {
    const terms = day[list].filter((term) => fitsWidth(term, boldWidth, style.fontSize));
    const lines = wrapItems(terms, termSeparator, boldWidth, style.fontSize).slice(0, maxLineCount);
    const lineNodes =
      lines.length === 0
        ? [createLine(hiddenTerms, { ...style, color: colors.textSecondary, face: 'regular' })]
        : lines.map((line) => createLine(line, style));
    return createRow(rowSize, [
      createBadge(context, list, diameter),
      createColumn({ paddingLeft: BADGE_GAP }, lineNodes),
    ]);
  });
}
