import {
  createHoursDraft,
  createHoursSchema,
  endsNextDay,
  findDayError,
  parseTimeInput,
} from './hoursDraft';

const hoursSchema = createHoursSchema('incomplete');

function buildDay(...ranges) {
  return { mode: 'intervals', intervals: ranges.map(([opens, closes]) => ({ opens, closes })) };
}

it.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['130', '01:30'],
  ['2145', '21:45'],
  [' 9:05 ', '09:05'],
  ['۲۱:۳۰', '21:30'],
  ['٠٨١٥', '08:15'],
  ['24', '00:00'],
])('reads the time %p as %s', (text, expected) => {
  expect(parseTimeInput(text)).toBe(expected);
});

it.each(['', '25', '24:01', '9:60', '9:3', '9pm', '-1'])('rejects the time %p', text => {
  expect(parseTimeInput(text)).toBeUndefined();
});

it('keeps unknown hours unknown', () => {
  expect(hoursSchema.parse(createHoursDraft([]))).toEqual([]);
});

it('rejects a week in which only some days are set', () => {
  const days = [buildDay(['9', '17']), ...createHoursDraft([]).slice(1)];

  expect(hoursSchema.safeParse(days).error.issues).toMatchObject([{ message: 'incomplete' }]);
});

it('preserves split shifts, overnight hours, 24 hours and closed days in a round trip', () => {
  const hours = [
    { weekday: 0, opens: '09:00', closes: '13:00', closed: false },
    { weekday: 0, opens: '18:00', closes: '02:00', closed: false },
    { weekday: 1, opens: '00:00', closes: '00:00', closed: false },
    { weekday: 2, opens: '08:00', closes: '08:00', closed: false },
    ...[3, 4, 5, 6].map(weekday => ({ weekday, opens: '00:00', closes: '00:00', closed: true })),
  ];

  expect(hoursSchema.parse(createHoursDraft(hours))).toEqual(hours);
});

it.each([
  ['a missing closing time', buildDay(['9', '']), 'invalidTime'],
  ['overlapping shifts', buildDay(['12', '18'], ['9', '13']), 'overlap'],
  ['a shift inside an overnight one', buildDay(['18', '2'], ['20', '22']), 'overlap'],
  ['adjacent shifts', buildDay(['9', '13'], ['13', '18']), undefined],
  ['a blank second shift', buildDay(['9', '13'], ['', '']), undefined],
])('validates a day with %s', (_description, day, expected) => {
  expect(findDayError(day)).toBe(expected);
});

it.each([
  ['18', '2', true],
  ['9', '17', false],
  ['9', '', false],
])('detects whether %p to %p ends on the next day', (opens, closes, expected) => {
  expect(endsNextDay({ opens, closes })).toBe(expected);
});
