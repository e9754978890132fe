import { planNotifications } from './notificationPlan';
import { createFamilyDate } from '../../../test/support/familyRecords';
import { createFamilyRule, createRule } from '../../../test/support/reminderRecords';
import { indexById } from '../arrays';
import { createLocalInstant } from '../calendar/localTime';

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** `now` is on the device's clock. Each family date gets its default rule. */
function createPlan(rules, { now = '2027-01-10T10:00', familyDates = [] } = {}) {
  return planNotifications(
    {
      rules: [...rules, ...familyDates.map((familyDate) => createFamilyRule(familyDate))],
      familyDatesById: indexById(familyDates),
    },
    { now: new Date(now), createLocalInstant },
  );
}

function listSubjectIds({ reminders }) {
  return reminders.map(({ subjectId }) => subjectId);
}

function createEventRule(type, targetId, fields = {}) {
  return createRule({ id: `${type}-${targetId}`, type, targetId, ...fields });
}

/** Returns 初一十五 rules at different times, which give two notifications a month each. */
function createHourlyRules(ruleCount) {
  return Array.from({ length: ruleCount }, (_, hour) =>
    createRule({ id: `rule-${hour}`, time: `${String(hour).padStart(2, '0')}:00` }),
  );
}

describe('timing', () => {
  test('fires at the rule’s time on the device’s clock, daysAhead before the event', () => {
    const [notification] = createPlan([createRule({ daysAhead: 3, time: '19:30' })]).notifications;

    expect(notification.fireAt).toEqual(new Date('2027-01-19T19:30'));
    expect(notification.reminders[0].date).toBe('2027-01-22');
  });

  test('keeps a reminder that is one minute away', () => {
    const plan = createPlan([createRule({ daysAhead: 0, time: '23:59' })], {
      now: '2027-01-22T23:58',
    });

    expect(plan.notifications[0].fireAt).toEqual(new Date('2027-01-22T23:59'));
  });

  test('skips a reminder whose fire time equals now', () => {
    const plan = createPlan([createRule()], { now: '2027-01-21T08:00' });

    expect(plan.notifications[0].fireAt).toEqual(new Date('2027-02-05T08:00'));
  });

  test('reminds of 天公生 a day ahead when the rule says the same day', () => {
    const rule = createEventRule('deityBirthday', 'major', { daysAhead: 0 });

    const [notification] = createPlan([rule]).notifications;

    expect(notification.reminders[0]).toMatchObject({ date: '2027-02-14', fireDate: '2027-02-13' });
  });

  test('keeps the clock time after daylight saving starts', () => {
    const plan = createPlan([createRule()], { now: '2027-03-08T10:00' });

    expect(plan.notifications[1].fireAt.toISOString()).toBe(
      {
        'America/Los_Angeles': '2027-04-06T15:00:00.000Z',
        'Europe/London': '2027-04-06T07:00:00.000Z',
      }[TIME_ZONE] ?? new Date('2027-04-06T08:00').toISOString(),
    );
  });

  test('moves a time that daylight saving skips forward by an hour', () => {
    const birthday = createFamilyDate({ lunarMonth: 2, lunarDay: 7 });
    const { notifications } = planNotifications(
      {
        rules: [createFamilyRule(birthday, { daysAhead: 0, time: '02:30' })],
        familyDatesById: indexById([birthday]),
      },
      { now: new Date('2027-03-01T10:00'), createLocalInstant },
    );

    const expectedTime = TIME_ZONE === 'America/Los_Angeles' ? '03:30' : '02:30';
    expect(notifications[0].fireAt).toEqual(new Date(`2027-03-14T${expectedTime}`));
  });

  test('fires once, the first time, at a time that daylight saving repeats', () => {
    const rule = createRule({ daysAhead: 5, time: '01:30' });

    const { notifications } = createPlan([rule], { now: '2027-11-01T10:00' });

    const offset = TIME_ZONE === 'America/Los_Angeles' ? '-07:00' : '';
    expect(notifications.slice(0, 2).map(({ fireAt }) => fireAt)).toEqual([
      new Date(`2027-11-07T01:30${offset}`),
      new Date('2027-11-23T01:30'),
    ]);
  });

  test.each(['1890-01-01T10:00', '2101-01-01T10:00'])('plans nothing on %s', (now) => {
    expect(createPlan([createRule()], { now, familyDates: [createFamilyDate()] })).toEqual({
      notifications: [],
      lastScheduledThrough: null,
    });
  });
});

describe('coverage', () => {
  test.each([
    ['one deity', 'deityBirthday', 'mazu-birthday', 'mazu-birthday'],
    ['the major deities', 'deityBirthday', 'major', 'tiangong-birthday'],
    ['all deities', 'deityBirthday', null, 'mile-birthday'],
    ['the major festivals', 'festival', 'major', 'songshen'],
    ['all festivals', 'festival', null, 'laba'],
    ['the feast of the 16th', 'feastDay', 'zuoya-16', 'weiya'],
  ])('a rule for %s starts with the expected event', (_name, type, targetId, expectedId) => {
    const [notification] = createPlan([createEventRule(type, targetId)]).notifications;

    expect(listSubjectIds(notification)[0]).toBe(expectedId);
  });

  test.each([
    ['a disabled rule', createRule({ enabled: false })],
    ['a rule for an unknown event', createEventRule('festival', 'removed')],
    ['a rule for a deleted family date', createEventRule('lunarBirthday', 'deleted')],
    ['a rule whose target is an Object property', createEventRule('lunarBirthday', 'toString')],
  ])('ignores %s', (_name, rule) => {
    expect(createPlan([rule]).notifications).toEqual([]);
  });
});

describe('merging', () => {
  test('lists an event once when two rules cover it at the same instant', () => {
    const rules = [createRule(), createEventRule('first15', 'shiwu')];

    expect(listSubjectIds(createPlan(rules).notifications[0])).toEqual(['shiwu']);
  });

  test('lists the earliest event first', () => {
    const familyDates = [createFamilyDate({ lunarMonth: 12, lunarDay: 15 })];
    const rule = createEventRule('feastDay', null, { daysAhead: 2 });

    const [notification] = createPlan([rule], { familyDates }).notifications;

    expect(listSubjectIds(notification)).toEqual(['阿嬤', 'weiya']);
  });

  test('never merges a death anniversary', () => {
    const familyDates = ['first', 'second'].map((id) =>
      createFamilyDate({ id, kind: 'deathAnniversary', lunarMonth: 12, lunarDay: 15 }),
    );

    const { notifications } = createPlan([createRule()], { familyDates });

    expect(notifications.slice(0, 3).map(listSubjectIds)).toEqual([
      ['shiwu'],
      ['first'],
      ['second'],
    ]);
  });
});

describe('the limit of 64', () => {
  test('one 初一十五 rule is scheduled for over two years', () => {
    const { notifications, lastScheduledThrough } = createPlan([createRule()]);

    expect(notifications).toHaveLength(64);
    expect(lastScheduledThrough).toBe('2029-08-08');
  });

  test('keeps the nearest 64 when more are due within 60 days', () => {
    const plan = createPlan(createHourlyRules(20), { familyDates: [createFamilyDate()] });

    expect(plan.notifications).toHaveLength(64);
    expect(plan.notifications.at(-1).fireAt).toEqual(new Date('2027-03-07T03:00'));
  });

  test('a distant family date takes precedence over events after 60 days', () => {
    const familyDates = [createFamilyDate({ lunarMonth: 11, lunarDay: 20 })];

    const { notifications } = createPlan(createHourlyRules(6), { familyDates });

    expect(notifications.at(-1).reminders[0].date).toBe('2027-12-17');
  });

  test('only the first notification over the limit asks to open the app', () => {
    const familyDates = [createFamilyDate({ lunarMonth: 11, lunarDay: 20 })];

    const { notifications } = createPlan(createHourlyRules(6), { familyDates });

    expect(notifications.filter(({ asksToOpenApp }) => asksToOpenApp)).toEqual([notifications[62]]);
  });

  test('the last notification asks to open the app when all fit', () => {
    const { notifications } = createPlan([], { familyDates: [createFamilyDate()] });

    expect(notifications.map(({ asksToOpenApp }) => asksToOpenApp)).toEqual([false, false, true]);
  });
});
