import * as fc from 'fast-check';

import { mergeUserData } from './mergeUserData';
import { STORE_FORMATS, STORE_NAMES } from './userData';
import { createUserData, GRANDMOTHER_BIRTHDAY } from '../../../test/fakes/sampleUserData';
import { PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { getOfferingKey } from '../offerings';

// The value pools are small, so that records often match by id or by content.
const dateIdArbitrary = fc.constantFrom('date-1', 'date-2', 'date-3', 'constructor');
const itemIdArbitrary = fc.constantFrom('item-1', 'item-2', 'item-3');
const guideIdArbitrary = fc.constantFrom('dijizhu', 'mazu');
const nameArbitrary = fc.constantFrom('甲', '乙');
const kindArbitrary = fc.constantFrom('lunarBirthday', 'deathAnniversary');

function createStoreArbitrary(recordArbitrary, getId = (record) => record.id) {
  return fc
    .array(recordArbitrary, { maxLength: 5 })
    .map((records) => Object.fromEntries(records.map((record) => [getId(record), record])));
}

function createRuleArbitrary(type, targetId) {
  return fc.record({
    id: fc.constantFrom('rule-1', 'rule-2', 'rule-3', 'rule-4'),
    type,
    targetId,
    daysAhead: fc.constantFrom(0, 1),
    time: fc.constant('08:00'),
    enabled: fc.boolean(),
  });
}

const userDataArbitrary = fc.record({
  familyDates: createStoreArbitrary(
    fc
      .record({ id: dateIdArbitrary, kind: kindArbitrary, name: nameArbitrary })
      .map((fields) => ({ ...GRANDMOTHER_BIRTHDAY, ...fields })),
  ),
  reminderRules: createStoreArbitrary(
    fc.oneof(
      createRuleArbitrary(kindArbitrary, dateIdArbitrary),
      createRuleArbitrary(fc.constantFrom('first15', 'feastDay'), fc.constant(null)),
    ),
  ),
  customOfferings: createStoreArbitrary(
    fc.record({ id: itemIdArbitrary, guideId: guideIdArbitrary, name: nameArbitrary }),
  ),
  hiddenOfferings: createStoreArbitrary(
    fc.record({ guideId: guideIdArbitrary, itemId: fc.constant('fruit') }),
    getOfferingKey,
  ),
  offeringChecks: createStoreArbitrary(
    fc.record({
      guideId: guideIdArbitrary,
      itemId: itemIdArbitrary,
      checked: fc.boolean(),
      updatedAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'),
    }),
    getOfferingKey,
  ),
  guideNotes: fc.dictionary(guideIdArbitrary, nameArbitrary),
  settings: fc
    .record({ textSize: fc.constantFrom('S', 'M', 'L'), highContrast: fc.boolean() })
    .map((fields) => ({ ...createUserData().settings, ...fields })),
});

function importUserData(local, imported) {
  const changes = mergeUserData(local, imported);
  return Object.fromEntries(
    STORE_NAMES.map((name) => [name, { ...local[name], ...changes[name] }]),
  );
}

function countRules({ reminderRules }, familyDateId) {
  return Object.values(reminderRules).filter(({ targetId }) => targetId === familyDateId).length;
}

function assertProperty(assertResult) {
  fc.assert(
    fc.property(userDataArbitrary, userDataArbitrary, (local, imported) =>
      assertResult({ local, imported, merged: importUserData(local, imported) }),
    ),
    PROPERTY_OPTIONS,
  );
}

test('importing twice equals importing once', () => {
  assertProperty(({ imported, merged }) => {
    expect(importUserData(merged, imported)).toEqual(merged);
  });
});

test('every local record except ticks and settings is unchanged', () => {
  assertProperty(({ local: { offeringChecks, settings, ...localStores }, merged }) => {
    expect(merged).toMatchObject(localStores);
  });
});

test('a family date with at most one local rule ends with exactly one', () => {
  assertProperty(({ local, merged }) => {
    const ids = Object.keys(merged.familyDates).filter((id) => countRules(local, id) <= 1);

    expect(ids.filter((id) => countRules(merged, id) !== 1)).toEqual([]);
  });
});

test('every merged record is valid for its store', () => {
  assertProperty(({ merged }) => {
    const invalidEntries = STORE_NAMES.flatMap((name) =>
      Object.entries(merged[name]).filter(
        ([id, record]) => !STORE_FORMATS[name].isValidRecord(id, record),
      ),
    );

    expect(invalidEntries).toEqual([]);
  });
});
