import {
  fitFontSize,
  fitsWidth,
  getFontSizeForHeight,
  getLineHeight,
  MIN_FONT_SIZE,
  wrapItems,
} from './textFitting';
import type { Language } from '../../domain/language';
import { commonStrings } from '../../i18n/strings/common';
import { widgetFaceStrings } from '../../i18n/strings/widgetFace';
import type { Colors } from '../../theme/colors';
import type { WidgetDay } from '../widgetDay';
import { createRow, type BoxNode, type Dimensions, type TextStyle } from '../widgetNode';

export interface LayoutContext extends Dimensions {
  day: WidgetDay;
  language: Language;
  colors: Colors;
}

export const MIN_LINE_HEIGHT = getLineHeight(MIN_FONT_SIZE);

/** Fixes the line's height, which otherwise depends on the platform and its fallback font. */
export function createLine(text: string, style: TextStyle): BoxNode {
  // The serif face's Latin letters are too wide for a widget.
  const face = style.face === 'serif' && /[a-z]/i.test(text) ? 'bold' : style.face;
  return createRow({ height: getLineHeight(style.fontSize) }, [
    { type: 'text', text, ...style, face },
  ]);
}

/** Creates `lines` at the largest font size, up to `style.fontSize`, that fits `bounds`. */
export function createFittedLines(
  lines: string[],
  bounds: Dimensions,
  style: TextStyle,
): BoxNode[] {
  const maxFontSize = getFontSizeForHeight(Math.floor(bounds.height / lines.length));
  const fontSize = fitFontSize(lines, bounds.width, Math.min(style.fontSize, maxFontSize));
  return lines.map((line) => createLine(line, { ...style, fontSize }));
}

/** Returns the event names joined: all of them first, then one fewer each time. */
export function listEventTitles({ day, language }: LayoutContext): string[] {
  const { joinItems } = commonStrings[language];
  return day.eventNames.map((_, index) => joinItems(day.eventNames.slice(0, index + 1))).reverse();
}

/** Returns the countdown and the events in the most detailed form that fits `bounds`. */
export function fitWorshipLines(context: LayoutContext, bounds: Dimensions): string[] {
  const { day, language } = context;
  const { formatCountdown, formatWorshipLine, genericEventName } = widgetFaceStrings[language];
  const [leadName] = day.eventNames;
  if (leadName === undefined) return [commonStrings[language].tabs.Today];

  const countdown = formatCountdown(day.daysUntilWorship);
  // On a worship day, the name can stand without its countdown.
  const isToday = day.daysUntilWorship === 0;
  const wrapWords = (text: string): string[] => wrapItems(text.split(' '), ' ', bounds.width);
  const wrappedForms = [
    [countdown, ...wrapWords(leadName)],
    wrapWords(formatWorshipLine(countdown, leadName)),
    ...(isToday ? [wrapWords(leadName)] : []),
  ].sort((first, second) => first.length - second.length);
  const alternatives = [
    ...listEventTitles(context).flatMap((title) => [
      [formatWorshipLine(countdown, title)],
      [countdown, title],
    ]),
    ...wrappedForms,
    [formatWorshipLine(countdown, genericEventName)],
    [countdown, genericEventName],
    ...(isToday ? [[genericEventName]] : []),
  ];
  const fittingLines = alternatives.find(
    (lines) =>
      lines.length * MIN_LINE_HEIGHT <= bounds.height &&
      lines.every((line) => fitsWidth(line, bounds.width)),
  );
  return fittingLines ?? [commonStrings[language].tabs.Today];
}
