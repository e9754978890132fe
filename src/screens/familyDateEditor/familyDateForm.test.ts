import { changeFormKind, createForm, findNameError, parseSchedule } from './familyDateForm';
import { createFamilyDate } from '../../../test/support/familyRecords';

function parseInput(input, kind = 'lunarBirthday') {
  const form = createForm(createFamilyDate({ kind }));
  return parseSchedule({ ...form, dateInput: { ...form.dateInput, ...input } }, '2027-02-08');
}

describe('a lunar date', () => {
  test.each([
    ['', null],
    ['　', null],
    ['40', 1951],
    ['民國 ４０ 年', 1951],
    ['1951', 1951],
  ])('reads the year "%s" as %s', (year, expectedYear) => {
    expect(parseInput({ year }).schedule.lunarYear).toBe(expectedYear);
  });

  test('accepts leap day 30 without a year', () => {
    expect(parseInput({ month: '1', day: '30', isLeapMonth: true }).error).toBeNull();
  });

  test('ignores the year of a worship day', () => {
    expect(parseInput({ year: 'abc' }, 'householdWorship').schedule.lunarYear).toBeNull();
  });

  test('accepts a birth on the current day', () => {
    expect(parseInput({ year: '2027', month: '1', day: '3' }).error).toBeNull();
  });

  test.each([
    [{ month: '' }, { field: 'month' }],
    [{ month: '13' }, { field: 'month' }],
    [{ day: '0' }, { field: 'day', reason: 'lunarDay' }],
    [{ day: '31' }, { field: 'day', reason: 'lunarDay' }],
    [{ day: '1.5' }, { field: 'day', reason: 'lunarDay' }],
    [{ year: 'abc' }, { field: 'year' }],
    [{ year: '0' }, { field: 'year' }],
    [{ year: '1898' }, { field: 'year' }],
    [
      { year: '2025', isLeapMonth: true },
      { field: 'year', reason: 'leapMonth' },
    ],
    [
      { year: '2025', month: '5', day: '30' },
      { field: 'year', reason: 'shortMonth' },
    ],
    [
      { year: '2027', month: '1', day: '4' },
      { field: 'year', reason: 'future' },
    ],
  ])('rejects %j', (input, expectedError) => {
    expect(parseInput(input).error).toEqual(expectedError);
  });
});

describe('a Gregorian date', () => {
  test.each([
    ['45', '2', '11', { lunarYear: 1955, lunarMonth: 12, lunarDay: 30, isLeapMonth: false }],
    ['45', '2', '12', { lunarYear: 1956, lunarMonth: 1, lunarDay: 1, isLeapMonth: false }],
    ['2023', '3', '22', { lunarYear: 2023, lunarMonth: 2, lunarDay: 1, isLeapMonth: true }],
  ])('converts %s-%s-%s', (year, month, day, expected) => {
    const { schedule } = parseInput({ calendarSystem: 'gregorian', year, month, day });

    expect(schedule).toEqual({ kind: 'lunarBirthday', ...expected });
  });

  test('needs a year', () => {
    expect(parseInput({ calendarSystem: 'gregorian' }).error).toEqual({ field: 'year' });
  });
});

describe('a name', () => {
  test.each([
    ['', 'empty'],
    ['𠮷'.repeat(30), null],
    ['𠮷'.repeat(31), 'tooLong'],
  ])('"%s" has the error %s', (name, expectedError) => {
    expect(findNameError(name, null, [])).toBe(expectedError);
  });

  test.each([
    [{}, 'duplicate'],
    [{ lunarDay: 16 }, null],
    [{ kind: 'deathAnniversary' }, null],
  ])('that exists with the changes %j has the error %s', (changes, expectedError) => {
    expect(findNameError('阿嬤', createFamilyDate(), [createFamilyDate(changes)])).toBe(
      expectedError,
    );
  });
});

describe('a change of kind', () => {
  const initialForm = createForm(createFamilyDate({ lunarYear: 1951 }));

  test('and back restores the stored year', () => {
    const deathForm = changeFormKind(initialForm, 'deathAnniversary', initialForm);

    expect(changeFormKind(deathForm, 'lunarBirthday', initialForm).dateInput.year).toBe('1951');
  });

  test('keeps a typed year', () => {
    const form = { ...initialForm, dateInput: { ...initialForm.dateInput, year: '115' } };

    expect(changeFormKind(form, 'deathAnniversary', initialForm).dateInput.year).toBe('115');
  });
});
