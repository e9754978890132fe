import { createFamilyDate, createFamilyRecords } from './familyRecords';
import { pressControl, renderApp } from './renderApp';
import { createStoredItems } from './storedRecords';

/** Launches the app on lunar 1/3 of 2027 with a family date for each of `familyDateFields`. */
export function renderFamilyApp(familyDateFields, options = {}) {
  const records = createFamilyRecords(familyDateFields.map(createFamilyDate));
  return renderApp({
    now: '2027-02-08T10:00+08:00',
    storedItems: createStoredItems(records),
    ...options,
  });
}

export async function openFamilyDates(familyDateFields = [], options = {}) {
  const services = await renderFamilyApp(familyDateFields, options);
  await pressControl(/^家人的日子/);
  return services;
}
