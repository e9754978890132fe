import {
  createFittedLines,
  createLine,
  listEventTitles,
  MIN_LINE_HEIGHT,
  type LayoutContext,
} from './layoutParts';
import { createTermRows } from './termRows';
import { fitsWidth, MIN_FONT_SIZE, selectFittingText } from './textFitting';
import { getDateParts, getWeekday } from '../../domain/calendar/isoDate';
import { dateFormats } from '../../i18n/dates/dateFormats';
import { commonStrings } from '../../i18n/strings/common';
import { widgetFaceStrings } from '../../i18n/strings/widgetFace';
import { worshipStrings } from '../../i18n/strings/worship';
import { getWeekdayColorName } from '../../theme/colors';
import { createColumn, createRow, type BoxNode, type Dimensions } from '../widgetNode';

const PADDING_BOTTOM = 8;
const DIVIDER_GAP = 12;
/** Further event names and the censer are dropped before the title gets smaller than this. */
const PREFERRED_TITLE_SIZE = 22;

function listHeadings({ day, language }: LayoutContext): string[] {
  const { joinFacts, tabs } = commonStrings[language];
  const strings = widgetFaceStrings[language];
  if (day.eventNames.length === 0) return [tabs.Today];
  if (day.daysUntilWorship === 0) return strings.todayHeadings;
  const countdown = strings.formatCountdown(day.daysUntilWorship);
  return [joinFacts([worshipStrings[language].next, countdown]), countdown];
}

function createWorshipBand(context: LayoutContext, { width, height }: Dimensions): BoxNode {
  const { day, language, colors } = context;
  const censerSize = height - 16;
  const title =
    day.eventNames.length === 0
      ? commonStrings[language].appName
      : selectFittingText(listEventTitles(context), width, PREFERRED_TITLE_SIZE);
  const hasCenser = fitsWidth(title, width - censerSize, PREFERRED_TITLE_SIZE);
  const textWidth = hasCenser ? width - censerSize : width;

  return createRow({ width: 'fill', height, isCentered: true, background: colors.primary }, [
    createColumn({ width: textWidth }, [
      createLine(selectFittingText(listHeadings(context), textWidth), {
        fontSize: MIN_FONT_SIZE,
        color: colors.secondary,
        face: 'bold',
      }),
      ...createFittedLines(
        [title],
        { width: textWidth, height: height - MIN_LINE_HEIGHT - 12 },
        { fontSize: 38, color: colors.onPrimary, face: 'serif' },
      ),
    ]),
    ...(hasCenser ? [{ type: 'censer', size: censerSize } as const] : []),
  ]);
}

function createDateBlock({ day, language, colors }: LayoutContext, size: Dimensions): BoxNode {
  const strings = widgetFaceStrings[language];
  const format = dateFormats[language];
  const weekday = getWeekday(day.date);
  const weekdayColor = colors[getWeekdayColorName(weekday)];
  const gregorianWidth = Math.min(108, Math.floor(size.width * 0.35));
  const lunarWidth = size.width - gregorianWidth - 1 - DIVIDER_GAP;
  const weekdayNames = [format.formatWeekday(weekday), format.formatShortWeekday(weekday)];
  const clashTexts = [
    commonStrings[language].joinFacts([day.clash, day.clashDirection]),
    day.clash,
  ];

  return createRow(size, [
    createColumn({ width: gregorianWidth, isCentered: true, paddingBottom: 10 }, [
      ...createFittedLines(
        [String(getDateParts(day.date).day)],
        { width: gregorianWidth - 12, height: size.height - MIN_LINE_HEIGHT - 10 },
        { fontSize: 76, color: weekdayColor, face: 'serif' },
      ),
      createLine(selectFittingText(weekdayNames, gregorianWidth - 8), {
        fontSize: MIN_FONT_SIZE,
        color: weekdayColor,
        face: 'bold',
      }),
    ]),
    { type: 'divider', width: 1, height: size.height - 24, color: colors.border },
    createColumn({ paddingLeft: DIVIDER_GAP }, [
      createLine(selectFittingText(strings.listYearCaptions(day.yearName), lunarWidth), {
        fontSize: MIN_FONT_SIZE,
        color: colors.textSecondary,
        face: 'regular',
      }),
      ...createFittedLines(
        [selectFittingText(strings.listLunarDates(day), lunarWidth)],
        { width: lunarWidth, height: size.height - 2 * MIN_LINE_HEIGHT - 12 },
        { fontSize: 36, color: colors.text, face: 'serif' },
      ),
      createLine(selectFittingText(clashTexts, lunarWidth), {
        fontSize: MIN_FONT_SIZE,
        color: colors.text,
        face: 'bold',
      }),
    ]),
  ]);
}

/** The worship, both dates with the clash, then 宜 and 忌. */
export function createLargeLayout(context: LayoutContext): BoxNode {
  const { colors, height } = context;
  const width = context.width - (context.width < 300 ? 24 : 32);
  const bandHeight = Math.min(112, Math.floor(height * 0.28));
  const dateHeight = Math.min(144, Math.floor(height * 0.36));
  const rowHeight = Math.floor((height - bandHeight - dateHeight - 1 - PADDING_BOTTOM) / 2);

  return createColumn({ width: 'fill', height: 'fill', background: colors.surface }, [
    createWorshipBand(context, { width, height: bandHeight }),
    createColumn(
      { width: 'fill', height: 'fill', isCentered: true, paddingBottom: PADDING_BOTTOM },
      [
        createDateBlock(context, { width, height: dateHeight }),
        { type: 'divider', width, height: 1, color: colors.border },
        ...createTermRows(context, { width, height: rowHeight }, 24),
      ],
    ),
  ]);
}
