import { openReminders, pressControlAndSync } from '../support/reminders';
import { pressControl } from '../support/renderApp';

async function addFirst15Reminder() {
  const services = await openReminders({ now: '2027-01-10T10:00+08:00' });
  await pressControl('新增提醒');
  await pressControlAndSync('儲存');
  return services;
}

test('a 初一十五 reminder fires at 08:00 on the day before the 15th', async () => {
  const { clock, notifications } = await addFirst15Reminder();

  clock.setTime('2027-01-21T08:00+08:00');

  expect(notifications.listDelivered().map(({ title }) => title)).toEqual(['明天十五，記得買水果']);
});

test('nothing fires before then', async () => {
  const { clock, notifications } = await addFirst15Reminder();

  clock.setTime('2027-01-21T07:59+08:00');

  expect(notifications.listDelivered()).toEqual([]);
});
