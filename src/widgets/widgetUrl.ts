/** The URL that a tap on a widget opens. Its scheme is `scheme` in app.config.ts. */
export const WIDGET_URL = 'baibai-almanac://today';
