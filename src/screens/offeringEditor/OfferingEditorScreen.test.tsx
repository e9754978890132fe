import { fireEvent, screen } from '@testing-library/react-native';

import {
  createCustomOfferings,
  createHiddenOfferings,
  createTicks,
} from '../../../test/support/offeringRecords';
import { listItemNames } from '../../../test/support/offerings';
import { openGuide } from '../../../test/support/openGuide';
import { pressControl, renderApp, restartApp, typeText } from '../../../test/support/renderApp';
import {
  createStoredItems,
  listStoredRecords,
  readStoredRecords,
} from '../../../test/support/storedRecords';

const NAME_LABEL = '還要買什麼？';

async function openEditor(records = {}) {
  const services = await renderApp({ storedItems: createStoredItems(records) });
  await openGuide('dijizhu');
  await pressControl('增減項目');
  return services;
}

async function addItem(text) {
  await typeText(NAME_LABEL, text);
  await pressControl('加進清單');
}

function listStoredNames(services) {
  return listStoredRecords(services, 'customOfferings').map(({ name }) => name);
}

function createNames(nameCount) {
  return Array.from({ length: nameCount }, (_, index) => `供品 ${index}`);
}

describe('a bundled item', () => {
  test('switching it off removes it from the checklist', async () => {
    await openEditor();

    await pressControl('米酒', 'switch');
    await pressControl('返回');

    expect(listItemNames()).toEqual(['雞腿便當', '水果', '地基主金', '線香']);
  });

  test('switching it on restores it with its tick', async () => {
    await openEditor({
      hiddenOfferings: createHiddenOfferings('dijizhu', ['rice-wine']),
      offeringChecks: createTicks('dijizhu', ['rice-wine']),
    });

    await pressControl('米酒', 'switch');
    await pressControl('返回');

    expect(listItemNames({ checked: true })).toEqual(['米酒']);
  });
});

describe('adding an item', () => {
  test('appends it to the checklist, also after a restart', async () => {
    const services = await openEditor();

    await addItem('打火機');
    await restartApp(services);
    await openGuide('dijizhu');

    expect(listItemNames().at(-1)).toBe('打火機');
  });

  test('clears the field', async () => {
    await openEditor();

    await addItem('打火機');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('');
  });

  test('works from the keyboard', async () => {
    const services = await openEditor();
    await typeText(NAME_LABEL, '打火機');

    await fireEvent(screen.getByLabelText(NAME_LABEL), 'submitEditing');

    expect(listStoredNames(services)).toEqual(['打火機']);
  });

  test.each([
    ['one character', '米', '米'],
    ['30 characters and spaces', `　${'𠮷'.repeat(30)} `, '𠮷'.repeat(30)],
    ['a pasted line break', '紅龜粿\n6 個', '紅龜粿 6 個'],
    ['markup', '<b>{糖}</b>', '<b>{糖}</b>'],
  ])('accepts %s', async (_description, text, expectedName) => {
    const services = await openEditor();

    await addItem(text);

    expect(listStoredNames(services)).toEqual([expectedName]);
  });

  test.each([
    ['only spaces', ' 　', '請先填要買的東西。'],
    ['31 characters', '糖'.repeat(31), '最多 30 個字，請寫短一點。'],
    ['a bundled name', '水果', '清單上已經有這一樣了。'],
    ['a custom name in another case and width', 'ｙａｋｕｌｔ', '清單上已經有這一樣了。'],
    ['a hidden name', '米酒', '這個項目已經隱藏，請到下面打開。'],
  ])('rejects %s and keeps the text', async (_description, text, expectedMessage) => {
    const services = await openEditor({
      customOfferings: createCustomOfferings('dijizhu', ['Yakult']),
      hiddenOfferings: createHiddenOfferings('dijizhu', ['rice-wine']),
    });

    await addItem(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue(text);
    expect(listStoredNames(services)).toEqual(['Yakult']);
  });

  test('editing the text removes the message', async () => {
    await openEditor();
    await addItem('水果');

    await typeText(NAME_LABEL, '水果刀');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('accepts the 100th item', async () => {
    const services = await openEditor({
      customOfferings: createCustomOfferings('dijizhu', createNames(99)),
    });

    await addItem('打火機');

    expect(listStoredNames(services)).toHaveLength(100);
  });

  test('rejects the 101st item and keeps the text', async () => {
    await openEditor({ customOfferings: createCustomOfferings('dijizhu', createNames(100)) });

    await addItem('打火機');

    expect(screen.getByRole('alert')).toHaveTextContent('最多自己加 100 樣，請先刪掉用不到的。');
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('打火機');
  });

  test("ignores another guide's names and count", async () => {
    const services = await openEditor({
      customOfferings: createCustomOfferings('chuxi', createNames(100)),
    });

    await addItem('供品 0');

    expect(listStoredNames(services)).toHaveLength(101);
  });

  test('leaving with typed text asks first', async () => {
    const { alerts } = await openEditor();
    alerts.shouldConfirm = false;
    await typeText(NAME_LABEL, '打火機');

    await pressControl('返回');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('打火機');
  });
});

describe('removing a custom item', () => {
  const RECORDS = {
    customOfferings: createCustomOfferings('dijizhu', ['打火機', '衛生紙']),
    offeringChecks: createTicks('dijizhu', ['custom-0', 'fruit']),
  };

  test('removes only that item', async () => {
    const services = await openEditor(RECORDS);

    await pressControl('刪除「打火機」');

    expect(listStoredNames(services)).toEqual(['衛生紙']);
  });

  test('removes its tick', async () => {
    const services = await openEditor(RECORDS);

    await pressControl('刪除「打火機」');

    expect(Object.keys(readStoredRecords(services, 'offeringChecks'))).toEqual(['dijizhu/fruit']);
  });

  test('keeps it when the confirmation is declined', async () => {
    const services = await openEditor(RECORDS);
    services.alerts.shouldConfirm = false;

    await pressControl('刪除「打火機」');

    expect(listStoredNames(services)).toEqual(['打火機', '衛生紙']);
  });
});
