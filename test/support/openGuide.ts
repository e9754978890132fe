import { pressControl, typeText } from './renderApp';
import { getGuide } from '../../src/content/guides';

/** Opens a guide through the library's search, in an app that is running in Chinese. */
export async function openGuide(guideId) {
  const { title, summary } = getGuide(guideId);
  await pressControl('拜拜', 'tab');
  await typeText('搜尋拜拜指南', title['zh-TW']);
  await pressControl(`${title['zh-TW']}，${summary['zh-TW']}`);
}
