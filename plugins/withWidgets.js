const { withPlugins } = require('expo/config-plugins');

const { buildLayout, writeInitialLayout } = require('./widgets/buildLayout');
const { withAndroidRefresh } = require('./widgets/withAndroidRefresh');
const { withIosRefresh } = require('./widgets/withIosRefresh');
const { withIosResources } = require('./widgets/withIosResources');
const widgetDefinitions = require('../src/services/widgetDefinitions.json');

function listWidgetNames(platform) {
  return widgetDefinitions.filter((widget) => widget[platform] !== null).map(({ name }) => name);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withWidgets(config) {
  const iosNames = listWidgetNames('ios');
  const androidNames = listWidgetNames('android');

  // Every Expo command evaluates the config first, including those that Xcode and Gradle run.
  buildLayout();
  const iosLayoutPath = writeInitialLayout('ios', iosNames);
  const androidLayoutPath = writeInitialLayout('android', androidNames);

  const { bundleIdentifier } = config.ios;
  const expoWidgetsOptions = {
    bundleIdentifier: `${bundleIdentifier}.widgets`,
    groupIdentifier: `group.${bundleIdentifier}`,
    enableAndroid: true,
    widgets: widgetDefinitions.map(({ ios, android, ...widget }) => ({
      ...widget,
      ios: ios && { ...ios, initialLayout: iosLayoutPath },
      android: android && { ...android, initialLayout: androidLayoutPath },
    })),
  };

  // Mods run in reverse order, so the first three edit what expo-widgets has generated.
  return withPlugins(config, [
    [withAndroidRefresh, androidNames],
    [withIosRefresh, iosNames],
    withIosResources,
    ['expo-widgets', expoWidgetsOptions],
  ]);
}

module.exports = withWidgets;
