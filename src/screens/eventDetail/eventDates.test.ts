import { listDisplayedDates } from './eventDates';
import { getWorshipEventById } from '../../domain/worship/worshipEvents';

function listDates(eventId, today, selectedDate) {
  return listDisplayedDates(getWorshipEventById(eventId), today, selectedDate);
}

test('a yearly event has this year’s date and the next', () => {
  expect(listDates('zhongqiu', '2027-10-01')).toEqual(['2027-09-15', '2028-10-03']);
});

test('an event that falls twice in this year has both dates', () => {
  expect(listDates('laba', '2022-06-01')).toEqual(['2022-01-10', '2022-12-30', '2024-01-18']);
});

test('an event that skips this year has only the next date', () => {
  expect(listDates('laba', '2023-06-01')).toEqual(['2024-01-18']);
});

test('a monthly event has its next three dates', () => {
  expect(listDates('chuyi', '2027-01-10')).toEqual(['2027-02-06', '2027-03-08', '2027-04-07']);
});

test('the tapped date of another year is added', () => {
  expect(listDates('chunjie', '2027-01-10', '2030-02-03')).toEqual([
    '2027-02-06',
    '2028-01-26',
    '2030-02-03',
  ]);
});
