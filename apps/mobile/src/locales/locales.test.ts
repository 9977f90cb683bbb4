import { resources } from '.';

function listPlaceholdersByKey(value, path = '') {
  if (typeof value === 'string') {
    // English spells out the count of a singular form where Persian may not, and the reverse.
    const placeholders = (value.match(/{{\w+}}/g) ?? []).filter(name => name !== '{{count}}');
    return { [path]: [...new Set(placeholders)].sort() };
  }
  return Object.assign(
    {},
    ...Object.entries(value).map(([key, child]) => listPlaceholdersByKey(child, `${path}/${key}`)),
  );
}

it('has every English message in Persian, with the same placeholders', () => {
  expect(listPlaceholdersByKey(resources.fa)).toEqual(listPlaceholdersByKey(resources.en));
});

it('has no middle dot in Persian, where it reads as zero', () => {
  expect(JSON.stringify(resources.fa)).not.toContain('·');
});
