import cases from '../../../../server/internal/hours/testdata/open-state-cases.json';
import { getLocalTime, getOpenState } from './openState';

it.each(cases)('$name', ({ hours, reopensOn, now, expected }) => {
  const { status, next } = getOpenState({ hours, reopensOn, utcOffset: '+03:30' }, new Date(now));

  expect({ status, next: next && { weekday: next.weekday, time: next.time } }).toEqual(expected);
});

it('uses the weekday of the city while it is still Friday in Los Angeles', () => {
  expect(getLocalTime(new Date('2027-01-08T22:00:00-08:00'), '+03:30').weekday).toBe(0);
});
