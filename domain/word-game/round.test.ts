import { seededRandom } from '@/tests/fixtures/chance';
import { sentenceWith, wrongWordWith } from '@/tests/fixtures/documents';

import { buildReviewRound, buildRound } from './buildRound';
import {
  answerAction,
  currentQuestion,
  roundAfterContinue,
  roundAfterLifeline,
  roundAfterPick,
  roundSchema,
  summariseRound,
} from './round';

/** The answer to every question is "tea". */
function aRound(sentenceIds = ['a', 'b', 'c', 'd']) {
  const book = sentenceIds.map((id) => sentenceWith({ id }));
  const random = seededRandom();
  return buildRound(book, { id: 'round', currentPage: 1, recentlySeenIds: [], random });
}

function aReviewOfOneWord() {
  const toReview = [{ word: wrongWordWith(), sentence: sentenceWith() }];
  return buildReviewRound(toReview, { id: 'review', random: seededRandom() });
}

const withHelp = (round, help) => roundAfterLifeline(round, help, seededRandom());
const play = (round, picks) =>
  picks.reduce((before, picked) => roundAfterContinue(roundAfterPick(before, picked)), round);

test('no round starts from two sentences', () => {
  expect(aRound(['a', 'b'])).toBeNull();
});

test('the options are the answer and its three distractors', () => {
  expect(currentQuestion(aRound()).options.sort()).toEqual(['chair', 'rain', 'shoes', 'tea']);
});

test('the answer moves about among the options', () => {
  const places = aRound().questions.map(({ options }) => options.indexOf('tea'));

  expect(new Set(places).size).toBeGreaterThan(2);
});

test('a second tap does not change the answer', () => {
  const answered = roundAfterPick(aRound(), 'rain');

  expect(currentQuestion(roundAfterPick(answered, 'tea')).picked).toBe('rain');
});

test('a second tap sends nothing', () => {
  expect(answerAction(roundAfterPick(aRound(), 'rain'), 'tea')).toBeNull();
});

test('an unanswered question cannot be skipped', () => {
  expect(roundAfterContinue(aRound()).slot).toBe(0);
});

test.each(['audience', 'phone'])('the %s lifeline works once in a round', (help) => {
  const nextQuestion = play(withHelp(aRound(), help), ['tea']);

  expect(withHelp(nextQuestion, help)).toBe(nextQuestion);
});

test('a lifeline is not spent on a question that is already answered', () => {
  const answered = roundAfterPick(aRound(), 'tea');

  expect(withHelp(answered, 'audience')).toBe(answered);
});

test('with both lifelines on one question, the answer names the first', () => {
  const round = withHelp(withHelp(aRound(), 'phone'), 'audience');

  expect(answerAction(round, 'tea')).toMatchObject({ slot: 0, lifeline: 'phone' });
});

test('a lifeline halves the coins of its own question only', () => {
  const round = play(withHelp(aRound(), 'audience'), ['tea', 'tea', 'rain']);

  expect(summariseRound(round)).toMatchObject({ correctCount: 2, coins: 15 });
});

test('the summary lists a word that was missed twice once', () => {
  expect(summariseRound(play(aReviewOfOneWord(), ['rain', 'rain'])).missed).toHaveLength(1);
});

test('the round is over after its last question', () => {
  expect(currentQuestion(play(aReviewOfOneWord(), ['tea', 'tea']))).toBeNull();
});

test('a stored round comes back as it was', () => {
  const round = withHelp(withHelp(play(aRound(), ['tea', 'rain']), 'audience'), 'phone');

  expect(roundSchema.parse(JSON.parse(JSON.stringify(round)))).toEqual(round);
});
