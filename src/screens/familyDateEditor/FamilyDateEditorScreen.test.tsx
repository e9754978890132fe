import { screen } from '@testing-library/react-native';

import {
  createBirthdays,
  createFamilyDate,
  createFamilyRecords,
} from '../../../test/support/familyRecords';
import {
  pressControl,
  restartApp,
  tapElementRepeatedly,
  typeText,
} from '../../../test/support/renderApp';
import { openFamilyDates, renderFamilyApp } from '../../../test/support/renderFamilyApp';
import { createStoredItems, listStoredRecords } from '../../../test/support/storedRecords';
import { dateSearchStrings } from '../../i18n/strings/dateSearch';

async function fillNewForm(values = {}) {
  const services = await openFamilyDates();
  await pressControl('新增日子');
  for (const [label, text] of Object.entries({ 稱呼: '阿嬤', 月: '8', 日: '15', ...values })) {
    await typeText(label, text);
  }
  return services;
}

async function editFirstDate(familyDateFields = [{}], options = {}) {
  const services = await openFamilyDates(familyDateFields, options);
  await pressControl(/^阿嬤，/);
  return services;
}

function editDateWithRules(reminderRules) {
  const { familyDates } = createFamilyRecords([createFamilyDate()]);
  return editFirstDate([], { storedItems: createStoredItems({ familyDates, reminderRules }) });
}

describe('adding a date', () => {
  test('stores the trimmed name and the lunar year', async () => {
    const services = await fillNewForm({ 稱呼: ' 阿𠮷　', '出生年（可不填）': '４０' });

    await pressControl('儲存');

    expect(listStoredRecords(services, 'familyDates')).toEqual([
      createFamilyDate({ id: expect.any(String), name: '阿𠮷', lunarYear: 1951 }),
    ]);
  });

  test('creates one rule with the chosen timing', async () => {
    const services = await fillNewForm();
    await pressControl('晚上', 'radio');

    await pressControl('儲存');

    const [{ id: targetId }] = listStoredRecords(services, 'familyDates');
    expect(listStoredRecords(services, 'reminderRules')).toMatchObject([
      { type: 'lunarBirthday', targetId, daysAhead: 1, time: '19:00', enabled: true },
    ]);
  });

  test('a double tap on Save stores one date and one rule', async () => {
    const services = await fillNewForm();

    await tapElementRepeatedly(screen.getByRole('button', { name: '儲存' }), 2);

    expect(listStoredRecords(services, 'familyDates')).toHaveLength(1);
    expect(listStoredRecords(services, 'reminderRules')).toHaveLength(1);
    expect(screen.getByRole('heading', { name: '家人的日子' })).toBeOnTheScreen();
  });

  test('requests the notification permission', async () => {
    const { notifications } = await fillNewForm();

    await pressControl('儲存');

    expect(notifications.promptCount).toBe(1);
  });

  test('with the reminder off, the list says so', async () => {
    await fillNewForm();

    await pressControl('提醒我', 'switch');
    await pressControl('儲存');

    expect(screen.getByText('不提醒')).toBeOnTheScreen();
  });

  test('with the reminder off, no permission is requested', async () => {
    const { notifications } = await fillNewForm();

    await pressControl('提醒我', 'switch');
    await pressControl('儲存');

    expect(notifications.promptCount).toBe(0);
  });

  test('is refused from any screen when there are 200', async () => {
    await renderFamilyApp(createBirthdays(200).map((fields) => ({ ...fields, lunarYear: null })));
    await pressControl('擇日', 'tab');
    await pressControl(/^不要沖到/);

    await pressControl(dateSearchStrings['zh-TW'].animals.addFamily);

    expect(screen.getByRole('heading', { name: '已經記滿了' })).toBeOnTheScreen();
  });

  test('asks before discarding what was typed', async () => {
    const { alerts } = await fillNewForm();
    alerts.shouldConfirm = false;

    await pressControl('返回');

    expect(screen.getByLabelText('稱呼')).toHaveDisplayValue('阿嬤');
  });
});

describe('the preview', () => {
  test('shows the next date', async () => {
    await fillNewForm();

    expect(screen.getByText('2027年9月15日')).toBeOnTheScreen();
  });

  test('shows the animal of the year', async () => {
    await fillNewForm({ '出生年（可不填）': '1951' });

    expect(screen.getByText('屬兔')).toBeOnTheScreen();
  });

  test('says when day 29 replaces day 30', async () => {
    await fillNewForm({ 月: '12', 日: '30' });

    expect(screen.getByText('這個月沒有三十，改在廿九。')).toBeOnTheScreen();
  });

  test('says when the regular month replaces the leap month', async () => {
    await fillNewForm();

    await pressControl('這是閏月', 'switch');

    expect(screen.getByText('這一年沒有這個閏月，改在平常的那個月。')).toBeOnTheScreen();
  });

  test('puts an ID-card date before 春節 in the previous year', async () => {
    await fillNewForm({ 月: '2', 日: '11' });
    await pressControl('國曆', 'radio');

    await typeText('年', '45');

    expect(screen.getByText('農曆十二月三十')).toBeOnTheScreen();
    expect(screen.getByText('那天還沒過農曆年，所以算乙未羊年。')).toBeOnTheScreen();
  });

  test('a worship day takes the lunar date of a typed Gregorian date', async () => {
    await fillNewForm({ 月: '2', 日: '11' });
    await pressControl('國曆', 'radio');
    await typeText('年', '45');

    await pressControl('自家拜拜', 'radio');

    expect(screen.getByLabelText('月')).toHaveDisplayValue('12');
  });
});

describe('errors', () => {
  test('an empty field has none before the first attempt to save', async () => {
    await fillNewForm({ 稱呼: '', 月: '', 日: '' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['稱呼', '  ', '這一格還沒填。'],
    ['稱呼', '𠮷'.repeat(31), '最多 30 個字，現在有 31 個。'],
    ['月', '', '月份請填 1 到 12。'],
    ['日', '31', '日期請填 1 到 30。'],
    ['出生年（可不填）', '130', '這一天還沒到，請再確認年份。'],
  ])('%s "%s" is rejected and kept', async (label, text, expectedMessage) => {
    const services = await fillNewForm({ [label]: text });

    await pressControl('儲存');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label).props.value).toBe(text);
    expect(listStoredRecords(services, 'familyDates')).toEqual([]);
  });
});

describe('editing a date', () => {
  test('a change of kind updates the same rule', async () => {
    const services = await editFirstDate();
    await pressControl('忌日', 'radio');

    await pressControl('儲存');

    expect(listStoredRecords(services, 'reminderRules')).toMatchObject([
      { id: 'rule-阿嬤', type: 'deathAnniversary' },
    ]);
  });

  test('the list shows the change', async () => {
    await editFirstDate();
    await typeText('日', '16');

    await pressControl('儲存');

    expect(screen.getByText('9月16日 週四')).toBeOnTheScreen();
  });

  test('a change of kind does not keep the year of birth as the year of death', async () => {
    await editFirstDate([{ lunarYear: 1951 }]);

    await pressControl('忌日', 'radio');

    expect(screen.getByLabelText('過世那年（可不填）')).toHaveDisplayValue('');
  });

  test('saving creates a missing rule', async () => {
    const services = await editDateWithRules({});

    await pressControl('儲存');

    expect(listStoredRecords(services, 'reminderRules')).toMatchObject([{ targetId: '阿嬤' }]);
  });

  test('saving keeps the first of several rules, with its timing', async () => {
    const rule = { type: 'lunarBirthday', targetId: '阿嬤', time: '09:30', enabled: false };
    const services = await editDateWithRules({
      first: { ...rule, id: 'first', daysAhead: 7 },
      second: { ...rule, id: 'second', daysAhead: 2 },
    });

    await pressControl('儲存');

    expect(listStoredRecords(services, 'reminderRules')).toEqual([
      { ...rule, id: 'first', daysAhead: 7 },
    ]);
  });
});

describe('deleting a date', () => {
  test('removes it and its rule, and no other', async () => {
    const services = await editFirstDate([{}, { name: '阿公' }]);

    await pressControl('刪除這個日子');

    expect(listStoredRecords(services, 'familyDates')).toMatchObject([{ name: '阿公' }]);
    expect(listStoredRecords(services, 'reminderRules')).toMatchObject([{ targetId: '阿公' }]);
  });

  test('changes nothing when the confirmation is declined', async () => {
    const services = await editFirstDate();
    services.alerts.shouldConfirm = false;

    await pressControl('刪除這個日子');

    expect(services.alerts.confirmations).toMatchObject([{ title: '要刪除「阿嬤」嗎？' }]);
    expect(listStoredRecords(services, 'familyDates')).toHaveLength(1);
  });
});

describe('a failed write', () => {
  async function saveDateWithFailingWrites() {
    const services = await fillNewForm();
    services.storage.failsWrites = true;
    await pressControl('儲存');
    return services;
  }

  test('is reported, and the date stays in the list', async () => {
    await saveDateWithFailingWrites();

    expect(screen.getByText('剛才的變更還沒存好')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^阿嬤，/ })).toBeOnTheScreen();
  });

  test('one retry stores the date and its rule', async () => {
    const services = await saveDateWithFailingWrites();
    services.storage.failsWrites = false;

    await pressControl('再存一次');
    await restartApp(services);

    expect(listStoredRecords(services, 'familyDates')).toHaveLength(1);
    expect(listStoredRecords(services, 'reminderRules')).toHaveLength(1);
  });
});
