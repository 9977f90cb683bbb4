import { z } from 'zod/v3';
import { inputLimits, type OpeningHours } from '../api';
import { foldDigits } from '../format';
import { formatTimeOfDay, MINUTES_PER_DAY, WEEKDAYS } from './openState';

export const MAX_INTERVALS_PER_DAY = inputLimits.BusinessInput.hours.maxItems / WEEKDAYS.length;
export const DAY_MODES = ['intervals', 'allDay', 'closed'] as const;
const MIDNIGHT = '00:00';

/** The times as typed. */
export interface IntervalDraft {
  opens: string;
  closes: string;
}

/** One weekday in the editor. intervals is kept in every mode, so changing the mode loses nothing. */
export interface DayDraft {
  mode: (typeof DAY_MODES)[number];
  intervals: IntervalDraft[];
}

export type DayError = 'unset' | 'invalidTime' | 'overlap';

export const blankInterval: IntervalDraft = { opens: '', closes: '' };

/** Reads "9", "930", "9:30" or "24" in any digit set as HH:mm. Returns undefined for other text. */
export function parseTimeInput(text: string): string | undefined {
  const match = /^(\d{1,2})(?:[:.٫]?([0-5]\d))?$/.exec(foldDigits(text).trim());
  if (!match) {
    return undefined;
  }
  const minuteOfDay = Number(match[1]) * 60 + Number(match[2] ?? 0);
  return minuteOfDay <= MINUTES_PER_DAY
    ? formatTimeOfDay(minuteOfDay % MINUTES_PER_DAY)
    : undefined;
}

/** Returns one draft per weekday. Unknown hours give seven unset days. */
export function createHoursDraft(hours: OpeningHours[]): DayDraft[] {
  return WEEKDAYS.map(weekday => {
    const intervals = hours
      .filter(interval => interval.weekday === weekday && !interval.closed)
      .map(({ opens, closes }) => ({ opens, closes }));
    if (intervals.some(({ opens, closes }) => opens === MIDNIGHT && closes === MIDNIGHT)) {
      return { mode: 'allDay', intervals: [blankInterval] };
    }
    if (intervals.length === 0) {
      return { mode: hours.length > 0 ? 'closed' : 'intervals', intervals: [blankInterval] };
    }
    return { mode: 'intervals', intervals };
  });
}

/** Converts a day to the API's rows, leaving out intervals that lack a valid time. */
export function toOpeningHours({ mode, intervals }: DayDraft, weekday: number): OpeningHours[] {
  return mode === 'intervals'
    ? parseIntervals(intervals).map(interval => ({ weekday, ...interval, closed: false }))
    : [{ weekday, opens: MIDNIGHT, closes: MIDNIGHT, closed: mode === 'closed' }];
}

export function endsNextDay(interval: IntervalDraft): boolean {
  return parseIntervals([interval]).some(({ opens, closes }) => closes <= opens);
}

export function findDayError({ mode, intervals }: DayDraft): DayError | undefined {
  if (mode !== 'intervals') {
    return undefined;
  }
  const filledIntervals = intervals.filter(({ opens, closes }) => opens.trim() || closes.trim());
  if (filledIntervals.length === 0) {
    return 'unset';
  }
  const parsedIntervals = parseIntervals(filledIntervals);
  if (parsedIntervals.length < filledIntervals.length) {
    return 'invalidTime';
  }
  const hasOverlap = parsedIntervals.some((interval, index) => {
    const next = parsedIntervals[index + 1];
    return next && (endsNextDay(interval) || interval.closes > next.opens);
  });
  return hasOverlap ? 'overlap' : undefined;
}

export function isWeekUnset(days: DayDraft[]): boolean {
  return days.every(day => findDayError(day) === 'unset');
}

/** Accepts a complete week or an unset one. A partial week would publish its unset days as closed. */
export function createHoursSchema(incompleteMessage: string) {
  return z
    .custom<DayDraft[]>()
    .refine(days => isWeekUnset(days) || !days.some(findDayError), incompleteMessage)
    .transform(days => days.flatMap(toOpeningHours));
}

/** Returns the valid intervals as HH:mm, sorted by opening time. */
function parseIntervals(intervals: IntervalDraft[]) {
  return intervals
    .flatMap(interval => {
      const opens = parseTimeInput(interval.opens);
      const closes = parseTimeInput(interval.closes);
      return opens && closes ? [{ opens, closes }] : [];
    })
    .sort((first, second) => first.opens.localeCompare(second.opens));
}
