import type { TFunction } from 'i18next';
import type { Language, OpeningHours } from '../api';
import { isolateLeftToRight, localizeDigits } from './text';

const WEEKDAY_KEYS = [
  'saturday',
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
] as const;

export function createHoursFormatters(language: Language, t: TFunction) {
  /** weekday is 0 for Saturday to 6 for Friday. */
  function formatWeekday(weekday: number): string {
    return t(`weekdays.${WEEKDAY_KEYS[weekday] ?? 'saturday'}`);
  }

  /** Returns one text per interval of the weekday, or the single text "Closed". */
  function formatDayHours(hours: OpeningHours[], weekday: number): string[] {
    const intervals = hours
      .filter(interval => interval.weekday === weekday && !interval.closed)
      .sort((first, second) => first.opens.localeCompare(second.opens));
    if (intervals.length === 0) {
      return [t('hours.closed')];
    }
    return intervals.map(({ opens, closes }) =>
      opens === '00:00' && closes === '00:00'
        ? t('hours.allDay')
        : isolateLeftToRight(localizeDigits(`${opens} – ${closes}`, language), language),
    );
  }

  return { formatWeekday, formatDayHours };
}
