import { createFormatters, RIALS_PER_UNIT } from '@dorobar/shared/format';
import { parsePrice } from './menuSchema';

it.each([
  '123456',
  '۱۲۳۴۵۶',
  '١٢٣٤٥٦',
  '123,456',
  '۱۲۳٬۴۵۶',
  '123.456',
  '۱۲۳/۴۵۶',
  ' 123 456 ',
  '1,234,56',
])('reads %p as 123456 rials', text => {
  expect(parsePrice(text, RIALS_PER_UNIT.en)).toBe(123_456);
});

it('converts tomans to rials', () => {
  expect(parsePrice('۴۵٬۰۰۰', RIALS_PER_UNIT.fa)).toBe(450_000);
});

it.each(['', ',', '-5', '12k', '1e3', '12.5', '12.50', '1000000000000001'])(
  'rejects %p as a price in rials',
  text => {
    expect(parsePrice(text, RIALS_PER_UNIT.en)).toBeUndefined();
  },
);

describe.each(['en', 'fa'])('in the %s interface', language => {
  it.each([0, 5, 12_345, 3_900_000, 999_999_999_999_999, 1e15])(
    'preserves %d rials in a round trip',
    priceRials => {
      const { amount } = createFormatters(language, key => key).formatPrice(priceRials);

      expect(parsePrice(amount, RIALS_PER_UNIT[language])).toBe(priceRials);
    },
  );
});
