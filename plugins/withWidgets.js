/** @type {import('expo/config-plugins').ConfigPlugin} */
const withWidgets = (config) => config;

module.exports = withWidgets;
