import {
  createFittedLines,
  fitWorshipLines,
  MIN_LINE_HEIGHT,
  type LayoutContext,
} from './layoutParts';
import { createTermRows, MIN_TERM_ROW_HEIGHT } from './termRows';
import { selectFittingText } from './textFitting';
import { widgetFaceStrings } from '../../i18n/strings/widgetFace';
import { createColumn, type BoxNode } from '../widgetNode';

const MAX_TERM_FONT_SIZE = 20;
const PADDING_BOTTOM = 6;
const MIN_BODY_HEIGHT = MIN_LINE_HEIGHT + 2 * MIN_TERM_ROW_HEIGHT + PADDING_BOTTOM;

/** A red band with the worship, above the lunar date, 宜 and 忌. */
export function createSmallLayout(context: LayoutContext): BoxNode {
  const { day, language, colors, width, height } = context;
  const contentWidth = width - (width < 150 ? 16 : 20);
  const maxBandHeight = height - MIN_BODY_HEIGHT;
  const worshipLines = fitWorshipLines(context, { width: contentWidth, height: maxBandHeight - 4 });
  const bandHeight = Math.min(maxBandHeight, worshipLines.length * MIN_LINE_HEIGHT + 14);

  const bodyHeight = height - bandHeight - PADDING_BOTTOM;
  const rowHeight = Math.max(MIN_TERM_ROW_HEIGHT, Math.floor(bodyHeight * 0.3));
  const dateSize = { width: contentWidth, height: bodyHeight - 2 * rowHeight };
  const lunarDate = selectFittingText(
    widgetFaceStrings[language].listLunarDates(day),
    contentWidth,
  );

  return createColumn({ width: 'fill', height: 'fill', background: colors.surface }, [
    createColumn(
      { width: 'fill', height: bandHeight, isCentered: true, background: colors.primary },
      createFittedLines(
        worshipLines,
        { width: contentWidth, height: bandHeight - 8 },
        { fontSize: 22, color: colors.secondary, face: 'serif' },
      ),
    ),
    createColumn(
      { width: 'fill', height: 'fill', isCentered: true, paddingBottom: PADDING_BOTTOM },
      [
        createColumn(
          { ...dateSize, isCentered: true },
          createFittedLines([lunarDate], dateSize, {
            fontSize: 36,
            color: colors.text,
            face: 'serif',
          }),
        ),
        ...createTermRows(context, { width: contentWidth, height: rowHeight }, MAX_TERM_FONT_SIZE),
      ],
    ),
  ]);
}
