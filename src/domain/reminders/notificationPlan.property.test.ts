import * as fc from 'fast-check';

import { listFamilyDateOccurrences } from './anniversary';
import { planNotifications } from './notificationPlan';
import { PROPERTY_OPTIONS, supportedDateArbitrary } from '../../../test/support/arbitraries';
import { createFamilyRule } from '../../../test/support/reminderRecords';
import { indexById } from '../arrays';
import { addDays } from '../calendar/isoDate';
import { createLocalInstant } from '../calendar/localTime';
import { listEventOccurrences, WORSHIP_EVENTS } from '../worship/worshipEvents';

const timeArbitrary = fc.constantFrom('00:00', '01:30', '02:30', '08:00', '19:05', '23:59');
const ruleFields = {
  daysAhead: fc.integer({ min: 0, max: 7 }),
  time: timeArbitrary,
  enabled: fc.constantFrom(true, true, true, false),
};
const eventRuleArbitrary = fc.constantFrom(...WORSHIP_EVENTS).chain(({ id, kind }) =>
  fc.record({
    ...ruleFields,
    id: fc.uuid(),
    type: fc.oneof(fc.constant(kind), fc.constantFrom('first15', 'feastDay')),
    targetId: fc.constantFrom(null, 'major', id),
  }),
);
const familyDateArbitrary = fc.record({
  id: fc.uuid(),
  name: fc.constant('阿嬤'),
  kind: fc.constantFrom('lunarBirthday', 'deathAnniversary', 'householdWorship'),
  lunarMonth: fc.integer({ min: 1, max: 12 }),
  lunarDay: fc.integer({ min: 1, max: 30 }),
  isLeapMonth: fc.boolean(),
  lunarYear: fc.constant(null),
});
const caseArbitrary = fc.record({
  eventRules: fc.array(eventRuleArbitrary, { maxLength: 8 }),
  family: fc.uniqueArray(fc.tuple(familyDateArbitrary, fc.record(ruleFields)), {
    maxLength: 90,
    size: 'max',
    selector: ([{ id }]) => id,
  }),
  today: supportedDateArbitrary,
  time: timeArbitrary,
});

function createCase({ eventRules, family, today, time }) {
  const now = new Date(`${today}T${time}`);
  const sources = {
    rules: [...eventRules, ...family.map(([date, fields]) => createFamilyRule(date, fields))],
    familyDatesById: indexById(family.map(([familyDate]) => familyDate)),
  };
  return { ...sources, now, today, plan: planNotifications(sources, { now, createLocalInstant }) };
}

let cases;

beforeAll(async () => {
  const samples = await fc.sample(caseArbitrary, { ...PROPERTY_OPTIONS, numRuns: 80 });
  cases = samples.map(createCase);
});

function listPlannedKeys({ notifications }) {
  return notifications.flatMap(({ fireAt, reminders }) =>
    reminders.map(({ subjectId }) => `${fireAt.getTime()} ${subjectId}`),
  );
}

/** Lists the reminders up to `lastScheduledThrough`, rule by rule and without the planner. */
function listDueKeys({ rules, familyDatesById, now, today, plan }) {
  const lastFireDate = plan.lastScheduledThrough ?? addDays(today, 400);
  const endDate = addDays(lastFireDate, 7);
  const eventOccurrences = listEventOccurrences(today, endDate);

  function listOccurrences({ type, targetId }) {
    if (targetId in familyDatesById) {
      const occurrences = listFamilyDateOccurrences(familyDatesById[targetId], today, endDate);
      return occurrences.map(({ date }) => [date, targetId]);
    }
    return eventOccurrences
      .filter(({ event }) => event.kind === type)
      .filter(({ event }) => [null, event.id, event.tier].includes(targetId))
      .map(({ date, event }) => [date, event.id]);
  }

  return rules
    .filter(({ enabled }) => enabled)
    .flatMap((rule) =>
      listOccurrences(rule).flatMap(([date, id]) => {
        const daysAhead = id === 'tiangong-birthday' ? rule.daysAhead || 1 : rule.daysAhead;
        const fireDate = addDays(date, -daysAhead);
        const fireAt = new Date(`${fireDate}T${rule.time}`);
        return fireAt > now && fireDate <= lastFireDate ? [`${fireAt.getTime()} ${id}`] : [];
      }),
    );
}

test('plans at most 64 notifications', () => {
  expect(Math.max(...cases.map(({ plan }) => plan.notifications.length))).toBe(64);
});

test('plans none in the past', () => {
  for (const { plan, now } of cases) {
    expect(plan.notifications.filter(({ fireAt }) => fireAt <= now)).toEqual([]);
  }
});

test('plans no reminder twice', () => {
  for (const { plan } of cases) {
    const keys = listPlannedKeys(plan);
    expect(new Set(keys).size).toBe(keys.length);
  }
});

test('gives each notification its own id', () => {
  for (const { plan } of cases) {
    expect(new Set(plan.notifications.map(({ id }) => id)).size).toBe(plan.notifications.length);
  }
});

test('misses no reminder up to lastScheduledThrough', () => {
  for (const testCase of cases) {
    const plannedKeys = new Set(listPlannedKeys(testCase.plan));
    expect(listDueKeys(testCase).filter((key) => !plannedKeys.has(key))).toEqual([]);
  }
});
