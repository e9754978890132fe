// Prints the widget bundle's size, and its median CPU times in each of expo-widgets' runtimes.
import { createContext, runInContext } from 'node:vm';

import { readLayoutSource, readRuntimeSource } from '../test/support/widgetRuntime.js';

const RUN_COUNT = 21;
const LARGE_WIDGET = {
  timestamp: Date.parse('2027-02-11'),
  widgetSize: { width: 338, height: 354 },
};
const ENVIRONMENTS = {
  ios: { ...LARGE_WIDGET, widgetFamily: 'systemLarge' },
  android: LARGE_WIDGET,
};

function measureMilliseconds(action) {
  const startUsage = process.threadCpuUsage();
  action();
  const { user, system } = process.threadCpuUsage(startUsage);
  return (user + system) / 1000;
}

function formatMedian(milliseconds) {
  const sortedValues = milliseconds.toSorted((first, second) => first - second);
  return `${sortedValues[Math.floor(sortedValues.length / 2)].toFixed(0)} ms`;
}

const layoutSource = readLayoutSource();
console.log(`Size: ${Math.round(layoutSource.length / 1000)} KB`);

for (const [platform, environment] of Object.entries(ENVIRONMENTS)) {
  const runtimeSource = readRuntimeSource(platform);
  const evaluationTimes = [];
  const renderTimes = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    const context = createContext({});
    runInContext(runtimeSource, context);
    // The comment makes each script distinct, so that V8 does not reuse its compilation.
    const script = `__expoWidgetLayout = (${layoutSource}) // ${platform} ${runIndex}`;
    evaluationTimes.push(measureMilliseconds(() => runInContext(script, context)));
    renderTimes.push(measureMilliseconds(() => context.__expoWidgetRender(undefined, environment)));
  }
  console.log(
    `${platform}: evaluation ${formatMedian(evaluationTimes)}, first render ${formatMedian(renderTimes)}`,
  );
}
