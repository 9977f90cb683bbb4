import type { Language } from '@dorobar/shared/api';
import { localizeDigits } from '@dorobar/shared/format';
import { WEEKDAYS } from '@dorobar/shared/hours';
import { addMonths as addJalaliMonths } from 'date-fns-jalali/addMonths';
import { format as formatJalali } from 'date-fns-jalali/format';
import { startOfMonth as startOfJalaliMonth } from 'date-fns-jalali/startOfMonth';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

const calendars = {
  en: { addMonths, format, startOfMonth },
  fa: { addMonths: addJalaliMonths, format: formatJalali, startOfMonth: startOfJalaliMonth },
};

/** Every date is a Gregorian yyyy-MM-dd, as in the API. */
interface CalendarMonth {
  title: string;
  dates: string[];
  /** The weekday of the first date: 0 for Saturday to 6 for Friday. */
  firstWeekday: number;
  /** The last date of the previous month. */
  previousDate: string;
  /** The first date of the next month. */
  nextDate: string;
}

/** Returns the month that contains isoDate: a Jalali month in Persian. */
export function getCalendarMonth(isoDate: string, language: Language): CalendarMonth {
  const calendar = calendars[language];
  const start = calendar.startOfMonth(parseISO(isoDate));
  const nextStart = calendar.addMonths(start, 1);
  return {
    title: localizeDigits(calendar.format(start, 'MMMM yyyy'), language),
    dates: eachDayOfInterval({ start, end: addDays(nextStart, -1) }).map(toIsoDate),
    firstWeekday: (start.getDay() + 1) % WEEKDAYS.length,
    previousDate: toIsoDate(addDays(start, -1)),
    nextDate: toIsoDate(nextStart),
  };
}

/** The reopening dates that the server accepts, and the quick choices among them. */
export function getReopeningOptions(today: string, language: Language) {
  const date = parseISO(today);
  const minDate = toIsoDate(addDays(date, 1));
  const presets = [
    { key: 'tomorrow', date: minDate },
    { key: 'threeDays', date: toIsoDate(addDays(date, 3)) },
    { key: 'oneWeek', date: toIsoDate(addDays(date, 7)) },
    { key: 'twoWeeks', date: toIsoDate(addDays(date, 14)) },
    { key: 'oneMonth', date: toIsoDate(calendars[language].addMonths(date, 1)) },
  ] as const;
  return { minDate, maxDate: toIsoDate(addYears(date, 1)), presets };
}

function toIsoDate(date: Date) {
  return format(date, 'yyyy-MM-dd');
}
