import { commonEn, commonFa, createI18n } from '../i18n';
import { countCharacters, foldDigits } from './text';
import { createFormatters } from './useFormatters';

function createTestFormatters(language) {
  const i18n = createI18n({ en: { common: commonEn }, fa: { common: commonFa } }, language);
  return createFormatters(language, i18n.t);
}

const english = createTestFormatters('en');
const persian = createTestFormatters('fa');

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) }));
afterEach(() => jest.useRealTimers());

it.each([
  [3, '10 m'],
  [184, '180 m'],
  [996, '1 km'],
  [1440, '1.4 km'],
])('formats %d meters as %s', (distanceMeters, expected) => {
  expect(english.formatDistance(distanceMeters)).toBe(expected);
});

it('formats a Persian distance with Persian digits', () => {
  expect(persian.formatDistance(1440)).toBe('۱٫۴ کیلومتر');
});

it('shows English prices in rials', () => {
  expect(english.formatPrice(3_900_000)).toEqual({ amount: '3,900,000', unit: 'rial' });
});

it('shows Persian prices in tomans', () => {
  expect(persian.formatPrice(3_900_000)).toEqual({ amount: '۳۹۰٬۰۰۰', unit: 'تومان' });
});

it.each([
  ['2027-03-20', '۲۹ اسفند'],
  ['2027-03-21', '۱ فروردین ۱۴۰۶'],
  ['2025-03-20', '۳۰ اسفند ۱۴۰۳'],
])('formats %s as the Jalali date %s', (date, expected) => {
  expect(persian.formatDate(date)).toBe(expected);
});

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thursday, 7 January'],
])('labels the day %s as %s', (date, expected) => {
  expect(english.formatDay(date)).toBe(expected);
});

it('keeps the order of a phone number in right-to-left text', () => {
  expect(persian.formatPhone('+98 21 5550 0142')).toBe('\u2066+۹۸ ۲۱ ۵۵۵۰ ۰۱۴۲\u2069');
});

it('isolates a Persian name between English details', () => {
  expect(english.joinDetails('Cafe', 'ونک', undefined, '320 m')).toBe(
    'Cafe · \u200E\u2068ونک\u2069 · 320 m',
  );
});

it.each(['۱۲۳۴۵۶', '١٢٣٤٥٦'])('reads %s as 123456', digits => {
  expect(foldDigits(digits)).toBe('123456');
});

it('counts code points after trimming', () => {
  expect(countCharacters(' a🙂 ')).toBe(2);
});
