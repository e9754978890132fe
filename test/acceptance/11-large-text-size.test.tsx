import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { commonStrings } from '../../src/i18n/strings/common';
import { settingsStrings } from '../../src/i18n/strings/settings';
import { pressControl, renderApp } from '../support/renderApp';

const TAB_NAMES = ['Today', 'Calendar', 'Guides', 'DateSearch', 'Settings'];

function hasFixedHeight(element) {
  const { height, maxHeight } = StyleSheet.flatten(element.props.style) ?? {};
  return typeof height === 'number' || typeof maxHeight === 'number';
}

/** Returns true when `element` or an ancestor has a fixed height. */
function isHeightLimited(element) {
  return element !== null && (hasFixedHeight(element) || isHeightLimited(element.parent));
}

function isTruncated({ props }) {
  return props.numberOfLines > 0 || props.adjustsFontSizeToFit === true;
}

function listTexts(predicate) {
  return screen
    .getAllByText(/./)
    .filter(predicate)
    .map((element) => element.props.children);
}

describe.each([
  ['zh-TW', 'zh'],
  ['en', 'en'],
])('at size L in %s', (language, languageCode) => {
  const { tabs } = commonStrings[language];

  test.each(TAB_NAMES)('no text of the %s tab can be clipped', async (tabName) => {
    const { crashReporter } = await renderApp({ languageCode });
    await pressControl(tabs.Settings, 'tab');
    await pressControl(settingsStrings[language].textSizes.L, 'radio');

    await pressControl(tabs[tabName], 'tab');

    expect(screen.getByRole('tab', { name: tabs[tabName] })).toBeSelected();
    expect(crashReporter.reports).toEqual([]);
    expect(listTexts(isTruncated)).toEqual([]);
    expect(listTexts(isHeightLimited)).toEqual([]);
  });
});
