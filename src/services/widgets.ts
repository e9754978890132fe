import { createWidget } from 'expo-widgets';
import { Linking, Platform } from 'react-native';

import widgetDefinitions from './widgetDefinitions.json';

export interface Widgets {
  /** Stores `snapshot`, a JSON text, for the widgets and redraws them. */
  writeSnapshot(snapshot: string): void;
  /**
   * Reports taps while the app is running; a tap that launches it needs no handling. Returns a
   * function that removes the listener.
   */
  addTapListener(listener: () => void): () => void;
}

interface NativeWidgetOptions {
  /** The source of the layout function. When empty, widgets use the one in the native build. */
  layoutSource: string;
  /** The URL that the layout opens on a tap. */
  tapUrl: string;
}

type WidgetLayout = Parameters<typeof createWidget>[1];

export function createNativeWidgets({ layoutSource, tapUrl }: NativeWidgetOptions): Widgets {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const definitions = widgetDefinitions.filter((definition) => definition[platform] !== null);
  // createWidget is typed for a function, which Babel normally replaces with its source.
  const layout = layoutSource as unknown as WidgetLayout;
  return {
    writeSnapshot(snapshot) {
      // The initial props are the only ones that MidnightTimeline.swift can read by a public API.
      for (const { name } of definitions) createWidget(name, layout, { snapshot }).reload();
    },
    addTapListener(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (url === tapUrl) listener();
      });
      return () => subscription.remove();
    },
  };
}
