import { screen } from '@testing-library/react-native';

import { openGuide } from './openGuide';
import { pressControl } from './renderApp';

/** Opens 地基主 from the library, in an app that is running in English. */
export async function openHouseSpiritGuide() {
  await pressControl('Guides', 'tab');
  await pressControl(/^House Spirit/);
}

export async function openShoppingMode(guideId) {
  await openGuide(guideId);
  await pressControl(/^採買模式/);
}

export async function toggleItem(name) {
  await pressControl(new RegExp(`^${name}([,，]|$)`), 'checkbox');
}

/** Returns the item names of the checkboxes that match `options`, in display order. */
export function listItemNames(options = {}) {
  return screen
    .queryAllByRole('checkbox', options)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(/[,，]/)[0]);
}
