import { render } from '@testing-library/react-native';

import { App } from './App';
import { createFakeServices } from '../test/fakes/fakeServices';
import { launchApp } from '../test/support/renderApp';

function createServices() {
  return createFakeServices({ now: '2027-01-23T10:00+08:00' });
}

test('the splash screen stays while the stored data loads', async () => {
  const services = createServices();
  services.storage.getItem = () => new Promise(() => undefined);

  await render(<App services={services} />);

  expect(services.display.isSplashScreenVisible).toBe(true);
});

test('the splash screen hides once the stored data has loaded', async () => {
  const { display } = await launchApp(createServices());

  expect(display.isSplashScreenVisible).toBe(false);
});

test('the splash screen hides when the stored data cannot be read', async () => {
  const services = createServices();
  services.storage.failsReads = true;

  await launchApp(services);

  expect(services.display.isSplashScreenVisible).toBe(false);
});
