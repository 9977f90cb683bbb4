import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import type { OpeningHours, Place } from '../api';

export const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Saturday to Friday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export type PlaceSchedule = Pick<Place, 'hours' | 'utcOffset' | 'reopensOn'>;

/** The next opening or closing. dayOffset is 0 for today and 1 for tomorrow. */
export interface Transition {
  weekday: number;
  time: string;
  dayOffset: number;
  remainingMinutes: number;
}

/** next is absent when the place is always open or always closed. */
export type OpenState =
  | { status: 'unknown' }
  | { status: 'temporarilyClosed'; reopensOn: string }
  | { status: 'open' | 'closed'; next?: Transition };

interface MinuteRange {
  start: number;
  end: number;
}

/** Returns the city's wall clock at now, whatever the device's time zone. */
export function getLocalTime(now: Date, utcOffset: string) {
  const shifted = new Date(now.getTime() + getTimezoneOffset(utcOffset));
  return {
    date: shifted.toISOString().slice(0, 10),
    weekday: (shifted.getUTCDay() + 1) % 7,
    minuteOfDay: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

export function getOpenState({ hours, utcOffset, reopensOn }: PlaceSchedule, now: Date): OpenState {
  const localTime = getLocalTime(now, utcOffset);
  if (reopensOn && localTime.date < reopensOn) {
    return { status: 'temporarilyClosed', reopensOn };
  }
  if (hours.length === 0) {
    return { status: 'unknown' };
  }
  const currentMinute = localTime.weekday * MINUTES_PER_DAY + localTime.minuteOfDay;
  const range = listOpenRanges(hours).find(({ end }) => end > currentMinute);
  if (!range) {
    return { status: 'closed' };
  }
  if (range.start > currentMinute) {
    return { status: 'closed', next: createTransition(range.start, currentMinute) };
  }
  if (range.end - range.start >= MINUTES_PER_WEEK) {
    return { status: 'open' };
  }
  return { status: 'open', next: createTransition(range.end, currentMinute) };
}

function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatTimeOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Lists the merged open ranges of last week, this week and next week, in minutes from this Saturday. */
function listOpenRanges(hours: OpeningHours[]): MinuteRange[] {
  const intervals = hours.filter(interval => !interval.closed);
  const ranges = [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK]
    .flatMap(weekStart => intervals.map(interval => toMinuteRange(interval, weekStart)))
    .sort((first, second) => first.start - second.start);

  const mergedRanges: MinuteRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

function toMinuteRange({ weekday, opens, closes }: OpeningHours, weekStart: number): MinuteRange {
  const dayStart = weekStart + weekday * MINUTES_PER_DAY;
  const start = dayStart + parseTimeOfDay(opens);
  const end = dayStart + parseTimeOfDay(closes);
  return { start, end: end > start ? end : end + MINUTES_PER_DAY };
}

function createTransition(minute: number, currentMinute: number): Transition {
  const dayIndex = Math.floor(minute / MINUTES_PER_DAY);
  return {
    weekday: dayIndex % 7,
    time: formatTimeOfDay(minute % MINUTES_PER_DAY),
    dayOffset: dayIndex - Math.floor(currentMinute / MINUTES_PER_DAY),
    remainingMinutes: minute - currentMinute,
  };
}
