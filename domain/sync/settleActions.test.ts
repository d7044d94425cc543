import * as fc from 'fast-check';

import {
  bookmark,
  dictation,
  listening,
  rightAnswer,
  watch,
  wrongAnswer,
} from '@/tests/fixtures/actions';
import { anyRandom, propertyRuns } from '@/tests/fixtures/chance';
import {
  dictationItem,
  learner,
  lessonWith,
  listeningItem,
  sentenceWith,
} from '@/tests/fixtures/documents';
import { inIstanbul, MONDAY, TIME_ZONE } from '@/tests/fixtures/time';

import { HOUR_MS } from '../classTime';
import { totalCoins } from '../coins/rewards';
import { randomInteger, sample, shuffle } from '../word-game/random';
import { receiveAction } from './receiveAction';
import { settleActions } from './settleActions';

const NOW = inIstanbul(MONDAY, '12:00');
const sentence = sentenceWith();
const lesson = lessonWith();

/** Settles each batch against what those before it wrote. */
function settleInTurn(batches) {
  const stored = new Map([
    [`sentences/${sentence.id}`, sentence],
    [`lessons/${lesson.id}`, lesson],
    [`dictationItems/${dictationItem.id}`, dictationItem],
    [`listeningItems/${listeningItem.id}`, listeningItem],
  ]);
  const findStored = (collection, id) => stored.get(`${collection}/${id}`) ?? null;

  return batches.map((actions) => {
    const received = actions.map((action) => receiveAction(action, NOW));
    const settlement = settleActions(received, { learner, timeZone: TIME_ZONE }, findStored);
    for (const [collection, records] of Object.entries(settlement.changed)) {
      for (const [id, record] of records) stored.set(`${collection}/${id}`, record);
    }
    for (const reward of settlement.rewards) stored.set(`coinEvents/${reward.id}`, reward);
    return settlement;
  });
}

function balanceAfter(batches) {
  return totalCoins(settleInTurn(batches).flatMap(({ rewards }) => rewards));
}

const anyTime = fc.integer({ min: -200, max: 24 }).map((hours) => NOW + hours * HOUR_MS);
const anyAction = fc.oneof(
  fc
    .record({
      at: anyTime,
      picked: fc.constantFrom('tea', 'rain'),
      mode: fc.constantFrom('game', 'review'),
      lifeline: fc.constantFrom('none', 'audience', 'phone'),
    })
    .map((fields) => rightAnswer(sentence, fields)),
  fc
    .tuple(fc.constantFrom(0, 30, 50), fc.integer({ min: 30, max: 70 }), anyTime)
    .map(([from, length, at]) => watch(lesson, from, from + length, at)),
  fc.tuple(fc.boolean(), anyTime).map(([saved, at]) => bookmark(lesson, saved, at)),
  fc
    .tuple(fc.constantFrom('i like tea', 'no idea'), anyTime)
    .map(([typed, at]) => dictation(dictationItem, typed, at)),
  fc
    .tuple(fc.constantFrom('Ankara', 'Bursa'), anyTime)
    .map(([where, at]) => listening(listeningItem, { where, when: 'Today' }, at)),
);

function repeatedShuffledAndSplit(actions, random) {
  const repeats = sample(actions, randomInteger(0, actions.length, random), random);
  const waiting = shuffle([...actions, ...repeats], random);
  const batches = [];
  while (waiting.length > 0) batches.push(waiting.splice(0, randomInteger(1, 10, random)));
  return batches;
}

test('any order, batching and repetition of the same actions gives the same balance', () => {
  const anyActions = fc.array(anyAction, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(anyActions, anyRandom, (actions, random) => {
      expect(balanceAfter(repeatedShuffledAndSplit(actions, random))).toBe(balanceAfter([actions]));
    }),
    propertyRuns,
  );
});

test('one action of each paying kind earns 40 coins together', () => {
  const actions = [
    rightAnswer(sentence),
    watch(lesson, 0, 90),
    dictation(dictationItem, 'i like tea'),
    listening(listeningItem, { where: 'Ankara', when: 'Today' }),
  ];

  expect(balanceAfter([actions])).toBe(40);
});

test('many watches of one lesson in a batch make one write', () => {
  const [{ changed }] = settleInTurn([[0, 5, 10].map((from) => watch(lesson, from, from + 5))]);

  expect([...changed.lessonProgress.values()]).toMatchObject([{ watchedSec: 15 }]);
});

test('a wrong word that an answer leaves as it was is not written again', () => {
  const [, { changed }] = settleInTurn([[wrongAnswer(sentence)], [rightAnswer(sentence)]]);

  expect(changed.wrongWords.size).toBe(0);
});
