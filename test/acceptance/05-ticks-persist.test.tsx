import { listItemNames, openHouseSpiritGuide, toggleItem } from '../support/offerings';
import { pressControl, renderApp, restartApp } from '../support/renderApp';

async function reopenGuide(services) {
  await restartApp(services);
  await openHouseSpiritGuide();
}

async function tickTwoItemsAndRestart() {
  const services = await renderApp({ languageCode: 'en' });
  await openHouseSpiritGuide();
  await toggleItem('Fruit');
  await toggleItem('Rice wine');
  await reopenGuide(services);
  return services;
}

test('ticks survive a force-quit', async () => {
  await tickTwoItemsAndRestart();

  expect(listItemNames({ checked: true })).toEqual(['Fruit', 'Rice wine']);
});

test('Reset unticks every item', async () => {
  await tickTwoItemsAndRestart();
  await pressControl(/^Shopping mode/);

  await pressControl('Reset ticks');

  expect(listItemNames({ checked: false })).toHaveLength(5);
});

test('a reset survives a force-quit', async () => {
  const services = await tickTwoItemsAndRestart();
  await pressControl('Reset ticks');

  await reopenGuide(services);

  expect(listItemNames({ checked: false })).toHaveLength(5);
});
