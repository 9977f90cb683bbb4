import { getCalendarMonth, getReopeningOptions } from './calendarMonth';

it('returns the Gregorian month in English', () => {
  expect(getCalendarMonth('2027-01-08', 'en')).toMatchObject({
    title: 'January 2027',
    firstWeekday: 6,
    previousDate: '2026-12-31',
    nextDate: '2027-02-01',
  });
});

it('starts a new Jalali year at Nowruz in Persian', () => {
  const { title, nextDate } = getCalendarMonth('2027-03-20', 'fa');

  expect([title, nextDate]).toEqual(['اسفند ۱۴۰۵', '2027-03-21']);
  expect(getCalendarMonth(nextDate, 'fa').title).toBe('فروردین ۱۴۰۶');
});

it('gives Esfand 30 days only in a leap year', () => {
  expect(getCalendarMonth('2025-03-01', 'fa').dates).toHaveLength(30);
  expect(getCalendarMonth('2027-03-01', 'fa').dates).toHaveLength(29);
});

it('allows reopening from tomorrow to one year ahead', () => {
  expect(getReopeningOptions('2027-12-31', 'en')).toMatchObject({
    minDate: '2028-01-01',
    maxDate: '2028-12-31',
  });
});
