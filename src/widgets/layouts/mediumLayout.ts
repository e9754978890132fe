import {
  createFittedLines,
  createLine,
  fitWorshipLines,
  MIN_LINE_HEIGHT,
  type LayoutContext,
} from './layoutParts';
import { createTermRows, MIN_TERM_ROW_HEIGHT } from './termRows';
import { MIN_FONT_SIZE, selectFittingText } from './textFitting';
import { widgetFaceStrings } from '../../i18n/strings/widgetFace';
import { createColumn, createRow, type BoxNode, type TextStyle } from '../widgetNode';

function createDatePanel({ day, language, colors, height }: LayoutContext, width: number): BoxNode {
  const strings = widgetFaceStrings[language];
  const textWidth = width - 12;
  const captionStyle: TextStyle = {
    fontSize: MIN_FONT_SIZE,
    color: colors.onPrimary,
    face: 'regular',
  };

  return createColumn({ width, height: 'fill', isCentered: true, background: colors.primary }, [
    createLine(selectFittingText(strings.listLunarCaptions(day), textWidth), captionStyle),
    ...createFittedLines(
      [strings.formatLunarDay(day)],
      { width: textWidth - 8, height: height - 2 * MIN_LINE_HEIGHT - 12 },
      { fontSize: 54, color: colors.secondary, face: 'serif' },
    ),
    createLine(selectFittingText(strings.listGregorianDates(day.date), textWidth), captionStyle),
  ]);
}

/** A red panel with the dates, beside the worship, 宜 and 忌. */
export function createMediumLayout(context: LayoutContext): BoxNode {
  const { colors, width, height } = context;
  const panelWidth = Math.min(132, Math.floor(width * 0.35));
  const paddingLeft = width < 300 ? 10 : 14;
  const contentWidth = width - panelWidth - paddingLeft - 8;
  const contentHeight = height - (height < 140 ? 8 : 20);

  const maxWorshipHeight = contentHeight - 2 * MIN_TERM_ROW_HEIGHT;
  const worshipLines = fitWorshipLines(context, { width: contentWidth, height: maxWorshipHeight });
  const worshipSize = {
    width: contentWidth,
    height: Math.min(maxWorshipHeight, worshipLines.length * MIN_LINE_HEIGHT + 16),
  };
  const rowHeight = Math.floor((contentHeight - worshipSize.height) / 2);
  const termFontSize = contentWidth >= 190 ? 22 : 20;

  return createRow({ width: 'fill', height: 'fill', background: colors.surface }, [
    createDatePanel(context, panelWidth),
    createColumn({ width: 'fill', height: 'fill', paddingLeft }, [
      createColumn(
        worshipSize,
        createFittedLines(
          worshipLines,
          { ...worshipSize, height: worshipSize.height - 6 },
          {
            fontSize: 26,
            color: colors.accent,
            face: 'serif',
          },
        ),
      ),
      ...createTermRows(context, { width: contentWidth, height: rowHeight }, termFontSize),
    ]),
  ]);
}
