import { type } from 'arktype';

import eventRows from './events.json';

const lunarMonth = '1 <= number.integer <= 12';
const lunarDay = '1 <= number.integer <= 29';
const dateRuleSchema = type.or(
  { type: "'monthly'", lunarDay },
  { type: "'lunarDate'", lunarMonth, lunarDay },
  { type: "'lunarMonthEnd'", lunarMonth },
  { type: "'solarTerm'", solarTerm: "'qingming' | 'dongzhi'" },
);
const eventSchema = type({
  '+': 'reject',
  id: /^[a-z0-9-]+$/,
  kind: "'first15' | 'feastDay' | 'deityBirthday' | 'festival'",
  tier: "'major' | 'monthly' | 'minor'",
  dateRule: dateRuleSchema,
  guideIds: 'string[]',
  'variantDateRules?': dateRuleSchema.array(),
  'replacedEventId?': "'zuoya-2' | 'zuoya-16'",
  'startsPreviousNight?': 'true',
});

test('every row matches the WorshipEvent schema', () => {
  expect(eventRows.filter((row) => !eventSchema.allows(row))).toEqual([]);
});

test('has 106 yearly and 4 monthly events', () => {
  const isMonthly = (row) => row.dateRule.type === 'monthly';

  expect(eventRows.filter((row) => !isMonthly(row))).toHaveLength(106);
  expect(eventRows.filter(isMonthly)).toHaveLength(4);
});

test('the 110 events have distinct ids', () => {
  expect(new Set(eventRows.map((row) => row.id)).size).toBe(110);
});
