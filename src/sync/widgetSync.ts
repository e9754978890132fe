import { resolveLanguage } from '../domain/language';
import type { Services } from '../services/services';
import type { Stores } from '../store/stores';
import { getWorshipPreferences } from '../store/worshipPreferences';
import { WIDGET_CONTENT } from '../widgets/widgetContent';
import { createSnapshot, type WidgetPreferences } from '../widgets/widgetSnapshot';

function readPreferences({ device, persistent }: Stores): WidgetPreferences {
  const { languageCode, fontScale } = device.getState();
  const settings = persistent.settings.getState().records;
  const rules = Object.values(persistent.reminderRules.getState().records);
  return {
    language: resolveLanguage(settings.language, languageCode),
    theme: settings.theme,
    highContrast: settings.highContrast,
    fontScale,
    ...getWorshipPreferences(settings, rules),
  };
}

/** Called once the stores have loaded. Returns a function that stops the synchronization. */
export function startWidgetSync(stores: Stores, services: Services): () => void {
  let writtenInputs: string | null = null;

  function writeWidgetSnapshot(): void {
    const { today, colorScheme } = stores.device.getState();
    const preferences = readPreferences(stores);
    // Android does not redraw a widget when the color scheme changes, so that is an input too.
    const inputs = JSON.stringify([today, colorScheme, preferences]);
    if (inputs === writtenInputs) return;
    try {
      const snapshot = createSnapshot(today, preferences, WIDGET_CONTENT);
      services.widgets.writeSnapshot(JSON.stringify(snapshot));
      writtenInputs = inputs;
    } catch (error) {
      services.crashReporter.captureException(error);
    }
  }

  writeWidgetSnapshot();
  const unsubscribeFunctions = [
    stores.device.subscribe(writeWidgetSnapshot),
    stores.persistent.settings.subscribe(writeWidgetSnapshot),
    stores.persistent.reminderRules.subscribe(writeWidgetSnapshot),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
