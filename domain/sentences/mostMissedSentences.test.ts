import { mostMissedSentences } from './mostMissedSentences';

const aSentence = (id, changes) => ({ id, answer: 'like', deleted: false, ...changes });
const aMiss = (sentenceId, changes) => ({ sentenceId, userId: 'ali', picked: 'is', ...changes });
const idsOf = (missed) => missed.map(({ sentence }) => sentence.id);

test('missed sentences are listed, the most missed first', () => {
  const sentences = [aSentence('once'), aSentence('never'), aSentence('twice')];
  const misses = [aMiss('once'), aMiss('twice'), aMiss('twice')];

  expect(idsOf(mostMissedSentences(misses, sentences))).toEqual(['twice', 'once']);
});

test('of two equal counts, the sentence that more learners missed comes first', () => {
  const sentences = [aSentence('one'), aSentence('both')];
  const misses = [aMiss('one'), aMiss('one'), aMiss('both'), aMiss('both', { userId: 'ece' })];

  expect(idsOf(mostMissedSentences(misses, sentences))).toEqual(['both', 'one']);
});

test('a sentence names the wrong option picked most', () => {
  const misses = ['is', 'likes', 'likes'].map((picked) => aMiss('tea', { picked }));

  const [missed] = mostMissedSentences(misses, [aSentence('tea')]);

  expect(missed.pickedMost).toEqual({ value: 'likes', count: 2 });
});

test('a deleted sentence is left out', () => {
  expect(mostMissedSentences([aMiss('tea')], [aSentence('tea', { deleted: true })])).toEqual([]);
});

test('a pick that has since become the answer is no miss', () => {
  const corrected = aSentence('tea', { answer: 'likes' });

  expect(mostMissedSentences([aMiss('tea', { picked: 'likes' })], [corrected])).toEqual([]);
});
