import { init } from '@sentry/react-native';

import { startCrashReports, withoutPersonalData } from './crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test.each([
  ['Failed to load https://files.test/o/a%2Fb?token=1', 'Failed to load [hidden]'],
  ['No file at file:///cache/Ece.m4a', 'No file at [hidden]'],
  ["Object 'uid/photo' does not exist.", 'Object [hidden] does not exist.'],
  [`Can't save "Hocam, I don't know"`, "Can't save [hidden]"],
  ['No account for ece@school.test', 'No account for [hidden]'],
  ['Missing or insufficient permissions.', 'Missing or insufficient permissions.'],
])('the error %s is reported as %s', (value, reported) => {
  const event = withoutPersonalData({ exception: { values: [{ type: 'Error', value }] } });
  expect(event.exception.values).toEqual([{ type: 'Error', value: reported }]);
});

test('a report drops the user, the breadcrumbs and attached data', () => {
  const event = withoutPersonalData({
    user: { username: 'Ece' },
    breadcrumbs: [{ message: 'Touched Ece' }],
    extra: { __serialized__: { displayName: 'Ece' } },
  });
  expect(JSON.stringify(event)).not.toContain('Ece');
});

test('Sentry starts with the filter on and breadcrumbs off', () => {
  startCrashReports('dsn');
  expect(init.mock.lastCall[0]).toMatchObject({
    beforeSend: withoutPersonalData,
    maxBreadcrumbs: 0,
  });
});
