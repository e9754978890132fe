import { screen } from '@testing-library/react-native';

import { openGuide } from './openGuide';
import { press } from './renderApp';

/** Opens 地基主 from the library, in an app that is running in English. */
export async function openHouseSpiritGuide() {
  await press('Guides', 'tab');
  await press(/^House Spirit/);
}

export async function openShoppingMode(guideId) {
  await openGuide(guideId);
  await press(/^採買模式/);
}

export async function toggleItem(name) {
  await press(new RegExp(`^${name}([,，]|$)`), 'checkbox');
}

/** Returns the item names of the checkboxes that match `options`, in display order. */
export function listItemNames(options = {}) {
  return screen
    .queryAllByRole('checkbox', options)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(/[,，]/)[0]);
}
