/** Defaults to an enabled rule for 初一 and 十五, one day ahead at 08:00. */
export function createRule(fields = {}) {
  const defaults = { id: 'rule', type: 'first15', targetId: null, enabled: true };
  return { ...defaults, daysAhead: 1, time: '08:00', ...fields };
}

export function createFamilyRule({ id, kind }, fields = {}) {
  return createRule({ id: `rule-${id}`, type: kind, targetId: id, ...fields });
}
