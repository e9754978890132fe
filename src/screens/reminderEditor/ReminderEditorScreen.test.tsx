import { screen } from '@testing-library/react-native';

import { createRule } from '../../../test/support/reminderRecords';
import {
  openReminders,
  pressControlAndSync,
  readStoredRules,
} from '../../../test/support/reminders';
import { pressControl, typeText } from '../../../test/support/renderApp';

async function openNewRule(options) {
  const services = await openReminders(options);
  await pressControl('新增提醒');
  return services;
}

async function openStoredRule(rule) {
  const services = await openReminders({ rules: [rule] });
  await pressControl(/^修改，/);
  return services;
}

async function chooseDeity(name) {
  await pressControl('神明', 'radio');
  await pressControl(/選神明/);
  await typeText('搜尋神明或節日', name);
  await pressControl(new RegExp(`^${name}，`));
}

test('previews the next notification', async () => {
  await openNewRule();

  await pressControl('多提前一天');
  await pressControl('晚上', 'radio');

  expect(screen.getByText('1月20日 週三・晚上7:00')).toBeOnTheScreen();
  expect(screen.getByText('後天十五，記得買水果')).toBeOnTheScreen();
});

test('saves the chosen deity, day and time', async () => {
  const services = await openNewRule();

  await chooseDeity('媽祖生');
  await pressControl('少提前一天');
  await pressControl('早一小時');
  await pressControl('晚五分鐘');
  await pressControlAndSync('儲存');

  expect(readStoredRules(services)).toMatchObject([
    {
      type: 'deityBirthday',
      targetId: 'mazu-birthday',
      daysAhead: 0,
      time: '07:05',
      enabled: true,
    },
  ]);
});

test('a festival starts at 3 days ahead', async () => {
  await openNewRule();

  await pressControl('節日', 'radio');

  expect(screen.getByText('前 3 天')).toBeOnTheScreen();
});

test('changing the type keeps the days ahead that the user chose', async () => {
  await openNewRule();
  await pressControl('多提前一天');

  await pressControl('節日', 'radio');

  expect(screen.getByText('前 2 天')).toBeOnTheScreen();
});

test('the days ahead stop at 7', async () => {
  await openStoredRule(createRule({ daysAhead: 7 }));

  expect(screen.getByRole('button', { name: '多提前一天' })).toBeDisabled();
});

test('choosing 天公生 moves a same-day rule to 1 day ahead, its minimum', async () => {
  await openNewRule();
  await pressControl('少提前一天');

  await chooseDeity('天公生');

  expect(screen.getByText('前 1 天')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '少提前一天' })).toBeDisabled();
});

test('a search without a match offers the whole list', async () => {
  await openNewRule();
  await pressControl('節日', 'radio');
  await pressControl(/選節日/);
  await typeText('搜尋神明或節日', 'zzz');

  await pressControl('看全部');

  expect(screen.getByRole('button', { name: '臘八，農曆十二月初八・1月15日' })).toBeOnTheScreen();
});

test('saving a disabled rule enables it', async () => {
  const services = await openStoredRule(createRule({ enabled: false }));

  await pressControlAndSync('儲存並打開提醒');

  expect(readStoredRules(services)).toEqual([createRule()]);
});

test('saving a copy of a rule leaves one rule', async () => {
  const services = await openNewRule({ rules: [createRule()] });

  await pressControlAndSync('儲存');

  expect(readStoredRules(services)).toHaveLength(1);
});

test('deletes a rule after confirmation', async () => {
  const services = await openStoredRule(createRule());

  await pressControlAndSync('刪除這個提醒');

  expect(readStoredRules(services)).toEqual([]);
});

test('keeps a rule when its deletion is cancelled', async () => {
  const services = await openStoredRule(createRule());
  services.alerts.shouldConfirm = false;

  await pressControlAndSync('刪除這個提醒');

  expect(readStoredRules(services)).toEqual([createRule()]);
});

test('asks before discarding a change', async () => {
  const { alerts } = await openNewRule();
  await pressControl('晚一小時');

  await pressControlAndSync('返回');

  expect(alerts.confirmations.map(({ title }) => title)).toEqual(['還沒儲存']);
});

test('going back from the list of deities returns to the unchanged form', async () => {
  const { alerts } = await openNewRule();
  await pressControl('神明', 'radio');
  await pressControl(/選神明/);

  await pressControlAndSync('返回');

  expect(screen.getByRole('radio', { name: '神明' })).toBeChecked();
  expect(alerts.confirmations).toEqual([]);
});

test('still asks before discarding after a deity was chosen', async () => {
  const { alerts } = await openNewRule();
  await chooseDeity('媽祖生');

  await pressControlAndSync('返回');

  expect(alerts.confirmations).toHaveLength(1);
});
