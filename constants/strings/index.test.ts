import { STRINGS } from '.';

function placeholders(strings) {
  if (typeof strings === 'string')
    return [...new Set(strings.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [key, placeholders(value)]),
  );
}

test('each Turkish string takes the same values as its English one', () => {
  expect(placeholders(STRINGS.tr)).toEqual(placeholders(STRINGS.en));
});
