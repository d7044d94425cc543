import { bookmark, watch } from '@/tests/fixtures/actions';
import { learner, lessonWith } from '@/tests/fixtures/documents';

import {
  lessonPercent,
  progressAfterBookmark,
  progressAfterWatch,
  secondsStillNeeded,
} from './progress';

const lesson = lessonWith({ durationSec: 100 });
const replaced = { ...lesson, videoUrl: 'teacher/new-video' };

function after(...watches) {
  return watches.reduce((kept, next) => progressAfterWatch(kept, next, { learner, lesson }), null);
}

test('89 of 100 seconds is unwatched', () => {
  expect(after(watch(lesson, 0, 89))).toMatchObject({ watched: false, watchedSec: 89 });
});

test('90 of 100 seconds is watched, as of that moment', () => {
  expect(after(watch(lesson, 0, 90, 7000))).toMatchObject({ watched: true, completedAt: 7000 });
});

test('a lesson just short of watched does not show 90%', () => {
  expect(lessonPercent(after(watch(lesson, 0, 89.9)), lesson)).toBe(89);
});

test('the seconds still needed are rounded up', () => {
  expect(secondsStillNeeded([{ from: 0, to: 60.2 }], 100)).toBe(30);
});

test('a part played twice counts once', () => {
  expect(lessonPercent(after(watch(lesson, 0, 50), watch(lesson, 0, 50)), lesson)).toBe(50);
});

test('parts from two phones add up in either order', () => {
  const [first, second] = [watch(lesson, 0, 60), watch(lesson, 50, 90)];

  expect([after(first, second).watched, after(second, first).watched]).toEqual([true, true]);
});

test('two phones complete a lesson when the later part was played, whichever arrives last', () => {
  const progress = after(watch(lesson, 50, 90, 2000), watch(lesson, 0, 60, 1000));

  expect(progress.completedAt).toBe(2000);
});

test.each([
  ['part of it', 30],
  ['all of it', 100],
])(
  'a viewing reported late dates the completion, though another phone has played %s since',
  (_, to) => {
    const [monday, friday] = [Date.parse('2027-01-04'), Date.parse('2027-01-08')];

    const progress = after(watch(lesson, 0, to, friday), watch(lesson, 0, 95, monday));

    expect(progress.completedAt).toBe(monday);
  },
);

test('watching again does not move the moment of completion', () => {
  const progress = after(watch(lesson, 0, 90, 1000), watch(lesson, 0, 10, 2000));

  expect(progress).toMatchObject({ watched: true, completedAt: 1000 });
});

test('the position is that of the latest watch, not of the last to arrive', () => {
  expect(after(watch(lesson, 0, 20, 2000), watch(lesson, 0, 70, 1000)).positionSec).toBe(20);
});

test('a watch of a video that has been replaced adds nothing', () => {
  expect(progressAfterWatch(null, watch(lesson, 0, 95), { learner, lesson: replaced })).toBeNull();
});

test('replacing the video starts unfinished progress again', () => {
  const unfinished = after(watch(lesson, 0, 80));

  const progress = progressAfterWatch(unfinished, watch(replaced, 80, 95), {
    learner,
    lesson: replaced,
  });

  expect(progress).toMatchObject({ watchedSec: 15, watched: false });
});

test('a watched lesson stays watched when its video is replaced', () => {
  const done = after(watch(lesson, 0, 100));

  const progress = progressAfterWatch(done, watch(replaced, 0, 5), { learner, lesson: replaced });

  expect(progress.watched).toBe(true);
});

test('a shorter file behind the same link never shows more than 100%', () => {
  expect(lessonPercent(after(watch(lesson, 0, 95)), { ...lesson, durationSec: 50 })).toBe(100);
});

test('a bookmark leaves what was played alone', () => {
  const started = after(watch(lesson, 0, 40));

  const progress = progressAfterBookmark(started, bookmark(lesson, true), { learner, lesson });

  expect(progress).toMatchObject({ saved: true, watchedSec: 40 });
});
