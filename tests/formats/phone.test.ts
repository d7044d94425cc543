import AsyncStorage from '@react-native-async-storage/async-storage';

import { readDraft } from '@/app/assignments/phoneDraft';
import { recentlySeenIds, unfinishedRound } from '@/app/word-game/round/savedRound';
import { dictationDraftKey, dictationDraftSchema } from '@/domain/dictation/draft';
import { loadUnsent } from '@/services/chat/unsentMessages';
import { loadOutbox } from '@/services/outboxStorage';
import { openStorage } from '@/services/storage';

// The keys and texts are as phones hold them. They never change: a later release must open them.

async function aPhoneHolding(key, text) {
  await AsyncStorage.clear();
  await AsyncStorage.setItem(`sayfa/users/elif/${key}`, text);
  return openStorage('users/elif', jest.fn());
}

test.each([
  '{"kind":"answer","id":"a","at":1,"mode":"game","roundId":"r","slot":0,"sentenceId":"s","picked":"tea","lifeline":"none"}',
  '{"kind":"answer","id":"a","at":1,"mode":"review","roundId":"r","slot":9,"sentenceId":"s","picked":"tea","heldAnswer":"tea","lifeline":"audience"}',
  '{"kind":"watch","id":"a","at":2,"lessonId":"l","videoUrl":"t/v","ranges":[{"from":0,"to":5}],"positionSec":5}',
  '{"kind":"bookmark","id":"a","at":3,"lessonId":"l","saved":true}',
  '{"kind":"dictation","id":"a","at":4,"itemId":"d","typed":"i like tea"}',
  '{"kind":"listening","id":"a","at":5,"itemId":"e","answers":{"q":"Tea"}}',
  '{"kind":"draft","id":"a","at":6,"assignmentId":"h","answers":{"q":"is"}}',
])('a waiting action in format 1 opens whole: %s', async (action) => {
  const text = `{"position":1,"coins":5,"action":${action}}`;

  const { entries } = loadOutbox(await aPhoneHolding('outbox/actions/a', text));

  expect(entries).toMatchObject([JSON.parse(text)]);
});

test('the confirmed balance in format 1 opens', async () => {
  const storage = await aPhoneHolding('outbox/receipt', '{"coins":340,"actionIds":["a"]}');

  expect(loadOutbox(storage).confirmedCoins).toBe(340);
});

test("an assignment's draft in format 1 opens whole", async () => {
  const text = '{"answers":{"q1":"is","q2":""},"at":1}';

  const storage = await aPhoneHolding('assignmentDraft/unit3', text);

  expect(readDraft(storage, 'unit3')).toMatchObject(JSON.parse(text));
});

test.each([
  '{"typed":"I like","plays":2,"audioUrl":"teacher/clip"}',
  '{"typed":"I like","plays":0,"audioUrl":null}',
])("a dictation's draft in format 1 opens whole: %s", async (text) => {
  const storage = await aPhoneHolding('dictation/clip7', text);

  const draft = dictationDraftSchema.parse(storage.read(dictationDraftKey('clip7')));

  expect(draft).toMatchObject(JSON.parse(text));
});

test('an unfinished round in format 1 opens whole', async () => {
  const sentence =
    '{"id":"s","classId":"evening","page":1,"text":"I drink ___.","answer":"tea","pastAnswers":[],"distractors":["bread","chair","blue"],"meaningTr":"Çay içerim.","imageUrl":null,"deleted":false}';
  const asked = `"sentence":${sentence},"options":["blue","tea","bread","chair"]`;
  const answered = `{${asked},"audience":[10,60,20,10],"friend":"tea","lifeline":"audience","picked":"tea"}`;
  const open = `{${asked},"audience":null,"friend":null,"lifeline":"none","picked":null}`;
  const text = `{"round":{"id":"r","mode":"game","slot":1,"questions":[${answered},${open}]},"picking":null}`;

  const storage = await aPhoneHolding('wordGame/rounds/evening/game', text);

  expect(unfinishedRound(storage, 'evening', 'game')).toMatchObject(JSON.parse(text));
});

test('the sentences seen lately in format 1 open whole', async () => {
  const storage = await aPhoneHolding('wordGame/recentlySeen', '["s1","s2"]');

  expect(recentlySeenIds(storage)).toEqual(['s1', 's2']);
});

test.each([
  '{"body":"Hello","clientId":"c","threadId":"elif_support","position":1,"imageUrl":null,"picture":null}',
  '{"body":"","clientId":"c","threadId":"elif_support","position":1,"imageUrl":"elif/p","picture":{"name":"p.jpg","mimeType":"image/jpeg","bytes":9},"discarded":true}',
])('an unsent chat message in format 1 opens whole: %s', async (text) => {
  const storage = await aPhoneHolding('chat/unsent/c', text);

  expect(loadUnsent(storage)).toMatchObject([JSON.parse(text)]);
});
