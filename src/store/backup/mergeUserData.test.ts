import { mergeUserData } from './mergeUserData';
import {
  createUserData,
  FIRST_15_RULE,
  GRANDMOTHER_BIRTHDAY,
  GRANDMOTHER_RULE,
  PEANUTS,
  PEANUTS_CHECK,
} from '../../../test/fakes/sampleUserData';

const DEFAULT_SETTINGS = createUserData().settings;

function mergeStores(localStores, importedStores) {
  return mergeUserData(createUserData(localStores), createUserData(importedStores));
}

describe('family dates', () => {
  const local = {
    familyDates: { grandmother: GRANDMOTHER_BIRTHDAY },
    reminderRules: { 'grandmother-rule': GRANDMOTHER_RULE },
  };
  const sameDateUnderOtherId = {
    familyDates: { other: { ...GRANDMOTHER_BIRTHDAY, id: 'other', lunarYear: null } },
    reminderRules: { rule: { ...GRANDMOTHER_RULE, id: 'rule', targetId: 'other', daysAhead: 7 } },
  };

  test('the local record takes precedence over one with its id', () => {
    const familyDates = { grandmother: { ...GRANDMOTHER_BIRTHDAY, name: '外婆' } };

    expect(mergeStores(local, { familyDates }).familyDates).toEqual({});
  });

  test('a match by content adds neither the date nor a second rule', () => {
    const { familyDates, reminderRules } = mergeStores(local, sameDateUnderOtherId);

    expect([familyDates, reminderRules]).toEqual([{}, {}]);
  });

  test.each([
    { kind: 'deathAnniversary' },
    { name: '外婆' },
    { lunarMonth: 9 },
    { lunarDay: 16 },
    { isLeapMonth: true },
  ])('a date that differs by %j is added', (difference) => {
    const familyDates = { other: { ...GRANDMOTHER_BIRTHDAY, id: 'other', ...difference } };

    expect(mergeStores(local, { familyDates }).familyDates).toEqual(familyDates);
  });

  test('a matched date without a local rule takes the imported rule, remapped', () => {
    const changes = mergeStores({ familyDates: local.familyDates }, sameDateUnderOtherId);

    expect(changes.reminderRules).toEqual({
      rule: { ...GRANDMOTHER_RULE, id: 'rule', targetId: 'grandmother', daysAhead: 7 },
    });
  });

  test('a date without any rule gets the default rule', () => {
    expect(
      Object.values(mergeStores({}, { familyDates: local.familyDates }).reminderRules),
    ).toEqual([{ ...GRANDMOTHER_RULE, id: 'rule-grandmother', daysAhead: 1, time: '08:00' }]);
  });

  test('a rule whose date is neither local nor imported is dropped', () => {
    expect(mergeStores({}, { reminderRules: local.reminderRules }).reminderRules).toEqual({});
  });
});

describe('event rules', () => {
  const local = { reminderRules: { 'first15-rule': { ...FIRST_15_RULE, enabled: false } } };

  test('a match by content leaves the local rule switched off', () => {
    const reminderRules = { other: { ...FIRST_15_RULE, id: 'other' } };

    expect(mergeStores(local, { reminderRules }).reminderRules).toEqual({});
  });

  test.each([{ type: 'feastDay' }, { targetId: 'shiwu' }, { daysAhead: 2 }, { time: '18:00' }])(
    'a rule that differs by %j is added',
    (difference) => {
      const reminderRules = { other: { ...FIRST_15_RULE, id: 'other', ...difference } };

      expect(mergeStores(local, { reminderRules }).reminderRules).toEqual(reminderRules);
    },
  );
});

describe('offerings', () => {
  const imported = {
    customOfferings: { peanuts: PEANUTS },
    offeringChecks: { 'dijizhu/peanuts': PEANUTS_CHECK },
  };

  test('the tick of an item that matches by name moves to the local item', () => {
    const customOfferings = { local: { ...PEANUTS, id: 'local', name: '花生 糖' } };

    const changes = mergeStores({ customOfferings }, imported);

    expect(changes.customOfferings).toEqual({});
    expect(changes.offeringChecks).toEqual({
      'dijizhu/local': { ...PEANUTS_CHECK, itemId: 'local' },
    });
  });

  test('the same name in another guide is another item', () => {
    const customOfferings = { local: { ...PEANUTS, id: 'local', guideId: 'mazu' } };

    expect(mergeStores({ customOfferings }, imported).customOfferings).toEqual({
      peanuts: PEANUTS,
    });
  });

  test.each([
    ['2027-01-20T01:59:59.000Z', imported.offeringChecks],
    ['2027-01-20T09:00:00+08:00', imported.offeringChecks],
    ['2027-01-20T02:00:00.000Z', {}],
    ['2027-01-21T00:00:00.000Z', {}],
  ])('only a tick newer than the local one of %s replaces it', (updatedAt, expectedChecks) => {
    const offeringChecks = { 'dijizhu/peanuts': { ...PEANUTS_CHECK, checked: false, updatedAt } };

    expect(mergeStores({ offeringChecks }, imported).offeringChecks).toEqual(expectedChecks);
  });
});

test('an imported note never replaces a local one', () => {
  const changes = mergeStores(
    { guideNotes: { dijizhu: '在後門拜' } },
    { guideNotes: { dijizhu: '在廚房拜', mazu: '帶紅龜粿' } },
  );

  expect(changes.guideNotes).toEqual({ mazu: '帶紅龜粿' });
});

test('a setting is imported only where the local one is its default', () => {
  const changes = mergeStores(
    { settings: { ...DEFAULT_SETTINGS, textSize: 'L', theme: 'dark' } },
    { settings: { ...DEFAULT_SETTINGS, textSize: 'S', region: 'south' } },
  );

  expect(changes.settings).toEqual({ region: 'south' });
});
