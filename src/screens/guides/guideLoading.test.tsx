// A file of its own, because any other test would leave guides in the module cache.
import { pressControl, renderApp } from '../../../test/support/renderApp';

function countLoadedGuides() {
  return Object.keys(require.cache).filter((path) => /content.guides.[^.]+\.json$/.test(path))
    .length;
}

test('the guides load when the library opens, not at launch', async () => {
  await renderApp();
  const launchCount = countLoadedGuides();

  await pressControl('拜拜', 'tab');

  expect([launchCount, countLoadedGuides()]).toEqual([0, 30]);
});
