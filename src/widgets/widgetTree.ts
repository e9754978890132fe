import { createLargeLayout } from './layouts/largeLayout';
import { createFittedLines } from './layouts/layoutParts';
import { createMediumLayout } from './layouts/mediumLayout';
import { createSmallLayout } from './layouts/smallLayout';
import type { WidgetDay } from './widgetDay';
import { createColumn, type BoxNode, type Dimensions } from './widgetNode';
import type { Language } from '../domain/language';
import { widgetFaceStrings } from '../i18n/strings/widgetFace';
import type { Colors } from '../theme/colors';

interface WidgetTreeOptions extends Dimensions {
  /** Null when the clock is outside the supported range. */
  day: WidgetDay | null;
  language: Language;
  colors: Colors;
}

const MIN_MEDIUM_WIDTH = 250;
const MIN_LARGE_HEIGHT = 280;

function createClockErrorLayout({ language, colors, width, height }: WidgetTreeOptions): BoxNode {
  return createColumn(
    { width: 'fill', height: 'fill', isCentered: true, background: colors.primary },
    createFittedLines(
      widgetFaceStrings[language].clockErrorLines,
      { width: width - 24, height: height - 24 },
      { fontSize: 28, color: colors.onPrimary, face: 'serif' },
    ),
  );
}

/** Chooses the layout from the dimensions, because an Android widget can be resized freely. */
export function createWidgetTree(options: WidgetTreeOptions): BoxNode {
  const { day, width, height } = options;
  if (day === null) return createClockErrorLayout(options);
  const context = { ...options, day };
  if (width < MIN_MEDIUM_WIDTH) return createSmallLayout(context);
  return height < MIN_LARGE_HEIGHT ? createMediumLayout(context) : createLargeLayout(context);
}
