import { timeZoneChoices } from './timeZoneChoices';

const CITIES = { 'Europe/London': 'Londra' };

test('another zone is offered under the name of its city', () => {
  expect(timeZoneChoices(CITIES, ['America/Argentina/Buenos_Aires'])).toContainEqual({
    value: 'America/Argentina/Buenos_Aires',
    label: 'Buenos Aires',
  });
});

test.each(['Europe/London', 'GMT+03:00', 'Etc/Unknown', null])('%s adds no choice', (zone) => {
  expect(timeZoneChoices(CITIES, [zone])).toEqual([{ value: 'Europe/London', label: 'Londra' }]);
});
