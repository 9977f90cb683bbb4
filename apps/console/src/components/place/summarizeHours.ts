import type { OpeningHours } from '@dorobar/shared/api';
import type { Formatters } from '@dorobar/shared/format';
import { WEEKDAYS } from '@dorobar/shared/hours';

/** Returns one line per run of weekdays with equal hours, such as "Saturday – Thursday: 08:00 – 22:00". */
export function summarizeHours(hours: OpeningHours[], formatters: Formatters): string[] {
  const { formatWeekday, formatDayHours, joinList } = formatters;
  const runs: { firstDay: string; lastDay?: string; text: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const text = joinList(...formatDayHours(hours, weekday));
    const previous = runs.at(-1);
    if (previous?.text === text) {
      previous.lastDay = formatWeekday(weekday);
    } else {
      runs.push({ firstDay: formatWeekday(weekday), text });
    }
  }
  return runs.map(({ firstDay, lastDay, text }) =>
    lastDay ? `${firstDay} – ${lastDay}: ${text}` : `${firstDay}: ${text}`,
  );
}
