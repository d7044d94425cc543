import {
  isDueForSave,
  playbackAfterEnd,
  playbackAfterSave,
  playbackAfterSeek,
  playbackAfterTick,
  resumePosition,
  startPlayback,
  TICK_INTERVAL_SEC,
} from './playback';
import { playedPercent } from './progress';
import { mergeRanges } from './ranges';

/** Ticks as a player does from one position to another, in a 100 s lesson. */
function play(playback, from, to, { speed = 1, playing = true, durationSec = 100 } = {}) {
  const step = TICK_INTERVAL_SEC * speed;
  let state = playback;
  for (let position = from; position < to + step; position += step) {
    state = playbackAfterTick(state, { positionSec: Math.min(position, to), playing }, durationSec);
  }
  return state;
}

test.each([0.75, 1, 2])('playing to 90 s at %s× counts all 90', (speed) => {
  expect(play(startPlayback(0), 0, 90, { speed }).unsaved).toEqual([{ from: 0, to: 90 }]);
});

test('playing 5 s, seeking to 95 s and finishing is 10%', () => {
  const opening = play(startPlayback(0), 0, 5);

  const { unsaved } = playbackAfterEnd(play(opening, 95, 99.5), 100);

  expect(playedPercent(unsaved, 100)).toBe(10);
});

test('the end closes the gap after a last tick at 99.4 s', () => {
  const { unsaved } = playbackAfterEnd(play(startPlayback(0), 0, 99.4), 100);

  expect(playedPercent(unsaved, 100)).toBe(100);
});

test('seeking straight to the end adds nothing', () => {
  const { unsaved } = playbackAfterEnd(play(startPlayback(0), 0, 5), 100);

  expect(unsaved).toEqual([{ from: 0, to: 5 }]);
});

test('a short seek with the slider adds nothing', () => {
  const sought = playbackAfterSeek(play(startPlayback(0), 0, 5), 7);

  expect(playedPercent(play(sought, 7.5, 10).unsaved, 100)).toBe(8);
});

test('ticks while paused add nothing, even when the position creeps on', () => {
  expect(play(startPlayback(0), 0, 30, { playing: false }).unsaved).toEqual([]);
});

test.each([0, NaN])('ticks add nothing while the duration is %s', (durationSec) => {
  expect(play(startPlayback(0), 0, 30, { durationSec }).unsaved).toEqual([]);
});

test('a tick without a position is ignored', () => {
  const playback = play(startPlayback(0), 0, 3);

  expect(playbackAfterTick(playback, { positionSec: NaN, playing: true }, 100)).toBe(playback);
});

test('playing on after the app was killed leaves no gap', () => {
  const beforeKill = play(startPlayback(0), 0, 60);

  const resumed = play(startPlayback(beforeKill.positionSec), 61, 90, { speed: 2 });

  const played = mergeRanges([...beforeKill.unsaved, ...resumed.unsaved], 100);
  expect(played).toEqual([{ from: 0, to: 90 }]);
});

test('a save is due after five seconds of play', () => {
  expect([4.5, 5].map((to) => isDueForSave(play(startPlayback(0), 0, to)))).toEqual([false, true]);
});

test('the next part starts where the saved one ended', () => {
  const saved = playbackAfterSave(play(startPlayback(0), 0, 5));

  expect(play(saved, 5.5, 8).unsaved).toEqual([{ from: 5, to: 8 }]);
});

test('a lesson resumes where it was left, unless that was its end', () => {
  expect([resumePosition(60, 100), resumePosition(99.5, 100)]).toEqual([60, 0]);
});
