import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormatters, type Formatters } from '../format';
import { MINUTES_PER_DAY, type OpenState } from '../hours';
import type { ColorName, TextVariant } from '../theme';
import { Text } from './Text';

const CLOSES_SOON_MINUTES = 60;

interface OpenStateTextProps {
  state: OpenState;
  variant?: TextVariant;
}

interface Description {
  label: string;
  color: ColorName;
  detail?: string;
}

/** "Open · until 23:30", "Closed · opens 16:00" or "Hours not listed". */
export function OpenStateText({ state, variant = 'secondary' }: OpenStateTextProps) {
  const { t } = useTranslation();
  const { label, color, detail } = describeState(state, t, useFormatters());
  return (
    <Text variant={variant} color="textMuted">
      <Text
        variant={variant}
        color={color}
        weight={state.status === 'unknown' ? 'regular' : 'semibold'}
      >
        {label}
      </Text>
      {detail && t('separator') + detail}
    </Text>
  );
}

function describeState(state: OpenState, t: TFunction, formatters: Formatters): Description {
  if (state.status === 'unknown') {
    return { label: t('hours.unknown'), color: 'textMuted' };
  }
  if (state.status === 'temporarilyClosed') {
    const detail = t('hours.reopens', { date: formatters.formatDate(state.reopensOn) });
    return { label: t('hours.temporarilyClosed'), color: 'danger', detail };
  }
  const { next } = state;
  if (!next) {
    return state.status === 'open'
      ? { label: t('hours.allDay'), color: 'success' }
      : { label: t('hours.closed'), color: 'danger' };
  }
  const values = {
    time: formatters.formatDigits(next.time),
    weekday: formatters.formatWeekday(next.weekday),
  };
  if (state.status === 'closed') {
    const detailKey =
      (['hours.opensToday', 'hours.opensTomorrow'] as const)[next.dayOffset] ?? 'hours.opensOnDay';
    return { label: t('hours.closed'), color: 'danger', detail: t(detailKey, values) };
  }
  if (next.remainingMinutes <= CLOSES_SOON_MINUTES) {
    return { label: t('hours.closesSoon'), color: 'warning', detail: values.time };
  }
  const detailKey = next.remainingMinutes < MINUTES_PER_DAY ? 'hours.until' : 'hours.untilDay';
  return { label: t('hours.open'), color: 'success', detail: t(detailKey, values) };
}
