import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { runNode } from './childProcess.js';

const BUILD_SCRIPT_PATH = 'node_modules/expo-widgets/scripts/build-bundle.mjs';

/** Returns the runtime that expo-widgets' own script builds for a native build. */
export function readRuntimeSource(platform) {
  // The runtime bundles other packages too, so any dependency change invalidates the cached file.
  const lockfileHash = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');
  const runtimePath = path.resolve(`test-output/widget-runtime/${platform}-${lockfileHash}.js`);
  if (!existsSync(runtimePath)) {
    // Another test worker may be building the same file.
    const temporaryPath = `${runtimePath}.${process.pid}.js`;
    runNode([BUILD_SCRIPT_PATH, process.cwd(), platform, temporaryPath], {
      env: { NODE_ENV: 'production' },
    });
    renameSync(temporaryPath, runtimePath);
  }
  return readFileSync(runtimePath, 'utf8');
}

/** Builds the widget bundle as the config plugin does, and returns it. */
export function readLayoutSource() {
  const script = `
    require('./plugins/widgets/buildLayout').buildLayout();
    import('./src/widgets/layout.generated.js').then(({ LAYOUT_SOURCE }) => console.log(LAYOUT_SOURCE));`;
  return runNode(['--eval', script]);
}

/**
 * Loads the real widget bundle into the runtime of `platform`, `ios` or `android`, as the native
 * code does. The context has no network, storage or app. Returns a function that renders a tree.
 */
export function createWidgetRenderer(platform) {
  const context = createContext({});
  runInContext(readRuntimeSource(platform), context);
  context.__expoWidgetLayout = runInContext(`(${readLayoutSource()})`, context);

  return ({ now, snapshot, size = { width: 338, height: 158 }, ...environment }) =>
    context.__expoWidgetRender(snapshot === undefined ? undefined : { snapshot }, {
      timestamp: Date.parse(now),
      colorScheme: 'light',
      widgetSize: size,
      ...(platform === 'ios' && { widgetFamily: 'systemMedium', widgetRenderingMode: 'fullColor' }),
      ...environment,
    });
}

/** Returns `node` and all its descendants, in reading order. */
export function listNodes(node) {
  return [node, ...[node.props.children ?? []].flat().flatMap(listNodes)];
}

export function listWidgetTexts(tree) {
  return listNodes(tree).flatMap((node) => node.props.text ?? []);
}

export function findModifier(node, type) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

/** Returns a snapshot without days, so that the widget computes each day. */
export function createSnapshotJson(preferences) {
  const defaultPreferences = {
    language: 'zh-TW',
    theme: 'system',
    highContrast: false,
    fontScale: 1,
    observesFirst15: true,
    observesFeastDays: true,
    remindedEventIds: [],
  };
  return JSON.stringify({ preferences: { ...defaultPreferences, ...preferences }, days: [] });
}
