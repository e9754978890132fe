import { getEventText } from '../../../src/content/events';
import { calendarStrings } from '../../../src/i18n/strings/calendar';
import { dateInputStrings } from '../../../src/i18n/strings/dateInput';
import { test } from '../layoutTest';

test('the month view', async ({ app }) => {
  await app.launchPreview({ now: '2027-02-08T10:00' });
  await app.openTab('Calendar');
  await app.checkScreen('calendar-month');
});

test('another month, with a leap month', async ({ app }) => {
  await app.launchPreview({ now: '2033-11-08T10:00' });
  await app.openTab('Calendar');
  await app.pressControl(calendarStrings[app.language].nextMonth);
  await app.checkScreen('calendar-leap-month');
});

test('the year list and its search', async ({ app }) => {
  const strings = calendarStrings[app.language];
  await app.launchPreview({ now: '2027-02-08T10:00' });
  await app.openTab('Calendar');
  await app.pressControl(strings.views.year, 'radio');
  await app.checkScreen('calendar-year');
  await app.fillField(strings.searchLabel, '菩薩');
  await app.checkScreen('calendar-search');
  await app.fillField(strings.searchLabel, 'zzz');
  await app.checkScreen('calendar-no-results');
});

test('a yearly event with variant dates', async ({ app }) => {
  await app.launchPreview({ now: '2027-03-08T10:00' });
  await app.openTab('Calendar');
  await app.pressControl(
    new RegExp(`${getEventText('tudigong-birthday', app.language).name}[,，] ?(2nd|二月)`),
  );
  await app.checkScreen('event-yearly');
});

test('a monthly event', async ({ app }) => {
  await app.launchPreview({ now: '2027-01-02T10:00' });
  await app.pressControl(getEventText('chuyi', app.language).shortName);
  await app.checkScreen('event-monthly');
});

test('going to a date', async ({ app }) => {
  const strings = dateInputStrings[app.language];
  await app.launchPreview({ now: '2034-01-19T10:00' });
  await app.openTab('Calendar');
  await app.pressControl(calendarStrings[app.language].goToDate);
  await app.checkScreen('go-to-date');
  await app.pressControl(strings.calendarSystems.lunar, 'radio');
  await app.checkScreen('go-to-date-lunar');
  await app.fillField(strings.day, '31');
  await app.checkScreen('go-to-date-error');
});
