// The entry point of the widget bundle; see plugins/widgets/buildLayout.js.
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { createGlanceWidget } from './platforms/glance';
import { createSwiftUiWidget } from './platforms/swiftUi';
import type { WidgetContent } from './widgetContent';
import { getWidgetDay, type WidgetDay } from './widgetDay';
import type { Dimensions } from './widgetNode';
import { parseSnapshot, type WidgetPreferences, type WidgetSnapshot } from './widgetSnapshot';
import { createWidgetTree } from './widgetTree';
import { isSupportedDate } from '../domain/calendar/supportedRange';
import { getTaiwanDate } from '../domain/calendar/taiwanTime';
import { resolveLanguage } from '../domain/language';
import { getColors } from '../theme/colors';

/** On iOS, MidnightTimeline.swift adds `widgetSize` and `languageCode`. */
interface Environment extends WidgetEnvironment {
  languageCode?: string;
}

/** The minimum size, for an Android launcher that reports none. */
const FALLBACK_SIZE: Dimensions = { width: 130, height: 110 };

function createDefaultSnapshot(languageCode: string | null): WidgetSnapshot {
  const preferences: WidgetPreferences = {
    language: resolveLanguage('system', languageCode),
    theme: 'system',
    highContrast: false,
    fontScale: 1,
    observesFirst15: true,
    observesFeastDays: true,
    remindedEventIds: [],
  };
  return { preferences, days: [] };
}

/** Returns null when `instant` is outside the supported range. */
function findDay(
  instant: Date,
  snapshot: WidgetSnapshot,
  content: WidgetContent,
): WidgetDay | null {
  const today = getTaiwanDate(instant);
  if (!isSupportedDate(today)) return null;
  const storedDay = snapshot.days.find(({ date }) => date === today);
  return storedDay ?? getWidgetDay(today, snapshot.preferences, content);
}

/** `props` is undefined until the app has been launched. */
export function renderWidget(
  props: { snapshot?: string } | undefined,
  environment: Environment,
  content: WidgetContent,
): ReactElement {
  const {
    // The runtime omits `date` only when the timestamp is 0.
    date = new Date(0),
    colorScheme = 'light',
    languageCode = null,
    widgetSize = FALLBACK_SIZE,
    widgetRenderingMode = 'fullColor',
  } = environment;
  const snapshot = parseSnapshot(props?.snapshot) ?? createDefaultSnapshot(languageCode);
  const { language, theme, highContrast, fontScale } = snapshot.preferences;
  const tree = createWidgetTree({
    day: findDay(date, snapshot, content),
    language,
    colors: getColors(theme === 'system' ? colorScheme : theme, highContrast),
    width: Math.floor(widgetSize.width),
    height: Math.floor(widgetSize.height),
  });

  const isIos = environment.widgetFamily !== undefined;
  return isIos
    ? createSwiftUiWidget(tree, widgetRenderingMode !== 'fullColor')
    : createGlanceWidget(tree, fontScale);
}
