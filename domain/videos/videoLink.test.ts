import { videoLinkSchema } from './videoLink';

test('a link is taken as a keyboard types it', () => {
  expect(videoLinkSchema.parse(' Https://school.test/Unit 1.mp4\n')).toBe(
    'https://school.test/Unit%201.mp4',
  );
});

test.each([
  ['http://school.test/unit.mp4', 'notHttps'],
  ['school.test/unit.mp4', 'notHttps'],
  ['https://www.youtube.com/watch?v=abc', 'webPage'],
  ['https://drive.google.com/file/d/abc/view', 'webPage'],
])('%s is refused as %s', (link, problem) => {
  expect(videoLinkSchema.safeParse(link).error.issues).toMatchObject([{ params: { problem } }]);
});
