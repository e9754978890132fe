import type { UserData, UserDataChanges } from './userData';
import { indexById } from '../../domain/arrays';
import type { FamilyDate } from '../../domain/reminders/familyDate';
import {
  getDefaultTiming,
  isEventRule,
  type ReminderRule,
} from '../../domain/reminders/reminderRule';
import { normalizeSearchText } from '../../domain/textSearch';
import { getOfferingKey, type CustomOffering } from '../offerings';
import { SETTINGS_FORMAT, type Settings } from '../settings';

interface Matches<Item> {
  /** The imported records that match no local record. */
  additions: Item[];
  /** The local id of each imported record that matches only by content, by its imported id. */
  localIds: Map<string, string>;
}

function getFamilyDateContent(familyDate: FamilyDate): string {
  const { kind, name, lunarMonth, lunarDay, isLeapMonth } = familyDate;
  return JSON.stringify([kind, normalizeSearchText(name), lunarMonth, lunarDay, isLeapMonth]);
}

function getRuleContent({ type, targetId, daysAhead, time }: ReminderRule): string {
  return JSON.stringify([type, targetId, daysAhead, time]);
}

function getOfferingContent({ guideId, name }: CustomOffering): string {
  return JSON.stringify([guideId, normalizeSearchText(name)]);
}

function omitExisting<Item>(local: object, imported: Record<string, Item>): Record<string, Item> {
  return Object.fromEntries(Object.entries(imported).filter(([id]) => !Object.hasOwn(local, id)));
}

/** Matches each imported record to a local one by id, and then by content. */
function matchRecords<Item extends { id: string }>(
  local: Record<string, Item>,
  imported: Record<string, Item>,
  getContent: (item: Item) => string,
): Matches<Item> {
  const idsByContent = new Map(Object.values(local).map((item) => [getContent(item), item.id]));
  const matches: Matches<Item> = { additions: [], localIds: new Map() };
  for (const item of Object.values(omitExisting(local, imported))) {
    const localId = idsByContent.get(getContent(item));
    if (localId === undefined) matches.additions.push(item);
    else matches.localIds.set(item.id, localId);
  }
  return matches;
}

function createDefaultRule({ id, kind }: FamilyDate): ReminderRule {
  return { id: `rule-${id}`, type: kind, targetId: id, ...getDefaultTiming(kind), enabled: true };
}

/**
 * Returns the new event rules, and one rule for each family date that has no local rule: the first
 * imported one, or else a default.
 */
function selectRules(
  local: UserData,
  imported: UserData,
  familyDates: Matches<FamilyDate>,
): ReminderRule[] {
  const localTargetIds = new Set(Object.values(local.reminderRules).map((rule) => rule.targetId));
  const datesWithoutRule = new Map(
    [...Object.values(local.familyDates), ...familyDates.additions]
      .filter(({ id }) => !localTargetIds.has(id))
      .map((familyDate) => [familyDate.id, familyDate]),
  );

  const rules: ReminderRule[] = [];
  const { additions } = matchRecords(local.reminderRules, imported.reminderRules, getRuleContent);
  for (const rule of additions) {
    if (isEventRule(rule)) {
      rules.push(rule);
    } else if (rule.targetId !== null) {
      const targetId = familyDates.localIds.get(rule.targetId) ?? rule.targetId;
      const familyDate = datesWithoutRule.get(targetId);
      if (familyDate) rules.push({ ...rule, type: familyDate.kind, targetId });
      datesWithoutRule.delete(targetId);
    }
  }
  return [...rules, ...[...datesWithoutRule.values()].map(createDefaultRule)];
}

function selectNewerChecks(
  local: UserData['offeringChecks'],
  imported: UserData['offeringChecks'],
  localIds: Map<string, string>,
): UserData['offeringChecks'] {
  const newerChecks: UserData['offeringChecks'] = {};
  for (const importedCheck of Object.values(imported)) {
    const itemId = localIds.get(importedCheck.itemId) ?? importedCheck.itemId;
    const check = { ...importedCheck, itemId };
    const key = getOfferingKey(check);
    const currentCheck = newerChecks[key] ?? local[key];
    if (!currentCheck || Date.parse(check.updatedAt) > Date.parse(currentCheck.updatedAt)) {
      newerChecks[key] = check;
    }
  }
  return newerChecks;
}

/** Returns the imported settings that differ where the local setting is still its default. */
function selectSettings(local: Settings, imported: Settings): Partial<Settings> {
  const names = (Object.keys(local) as (keyof Settings)[]).filter(
    (name) =>
      local[name] === SETTINGS_FORMAT.defaultRecords[name] && imported[name] !== local[name],
  );
  return Object.fromEntries(names.map((name) => [name, imported[name]]));
}

/**
 * Returns the changes that merge `imported` into `local`. They delete nothing, and replace only an
 * older tick or a default setting. docs/storage.md states the rules.
 */
export function mergeUserData(local: UserData, imported: UserData): UserDataChanges {
  const familyDates = matchRecords(local.familyDates, imported.familyDates, getFamilyDateContent);
  const offerings = matchRecords(
    local.customOfferings,
    imported.customOfferings,
    getOfferingContent,
  );
  return {
    settings: selectSettings(local.settings, imported.settings),
    familyDates: indexById(familyDates.additions),
    reminderRules: indexById(selectRules(local, imported, familyDates)),
    customOfferings: indexById(offerings.additions),
    // Only bundled offerings are hidden, and their ids are the same on every phone.
    hiddenOfferings: omitExisting(local.hiddenOfferings, imported.hiddenOfferings),
    offeringChecks: selectNewerChecks(
      local.offeringChecks,
      imported.offeringChecks,
      offerings.localIds,
    ),
    guideNotes: omitExisting(local.guideNotes, imported.guideNotes),
  };
}
