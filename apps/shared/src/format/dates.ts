import { format as formatJalali } from 'date-fns-jalali/format';
import { getMonth as getJalaliMonth } from 'date-fns-jalali/getMonth';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format as formatGregorian } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { faIR } from 'date-fns/locale/fa-IR';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Calendar, Language } from '../api';
import { localizeDigits } from './text';

const MAX_RELATIVE_DAYS = 30;

/** Each formatter takes an ISO 8601 date or date-time. Persian uses the Jalali calendar. */
export function createDateFormatters(language: Language, t: TFunction) {
  function applyPattern(date: Date, pattern: string) {
    return localizeDigits(
      (language === 'fa' ? formatJalali : formatGregorian)(date, pattern),
      language,
    );
  }

  /** "7 January", with the year when it is not the current one. */
  function formatDate(isoDate: string) {
    const date = parseISO(isoDate);
    const isCurrentYear = applyPattern(date, 'yyyy') === applyPattern(new Date(), 'yyyy');
    return applyPattern(date, isCurrentYear ? 'd MMMM' : 'd MMMM yyyy');
  }

  /** "Today", "Yesterday" or "Thursday, 7 January". */
  function formatDay(isoDate: string) {
    const date = parseISO(isoDate);
    const dayCount = differenceInCalendarDays(new Date(), date);
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'dates.today' : 'dates.yesterday');
    }
    return applyPattern(date, 'EEEE') + t('listSeparator') + formatDate(isoDate);
  }

  /** The name of the month in calendar, whichever calendar the language uses. */
  function formatMonthName(isoDate: string, calendar: Calendar) {
    const date = parseISO(isoDate);
    const monthIndex = calendar === 'persian' ? getJalaliMonth(date) : date.getMonth();
    // The library locales misspell several months, such as Dey as "Day".
    return t(`monthNames.${calendar}`, { returnObjects: true })[monthIndex];
  }

  function formatTime(isoDateTime: string) {
    return applyPattern(parseISO(isoDateTime), 'HH:mm');
  }

  /** "just now", "2 hours ago", or the date after MAX_RELATIVE_DAYS. */
  function formatRelativeTime(isoDateTime: string) {
    const date = parseISO(isoDateTime);
    const now = new Date();
    if (differenceInMinutes(now, date) < 1) {
      return t('dates.justNow');
    }
    if (differenceInCalendarDays(now, date) > MAX_RELATIVE_DAYS) {
      return formatDate(isoDateTime);
    }
    const locale = language === 'fa' ? faIR : enUS;
    return localizeDigits(
      formatDistanceStrict(date, now, { addSuffix: true, roundingMethod: 'floor', locale }),
      language,
    );
  }

  return { formatDate, formatDay, formatMonthName, formatTime, formatRelativeTime };
}
