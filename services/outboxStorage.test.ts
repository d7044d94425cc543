import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadOutbox } from './outboxStorage';
import { openStorage } from './storage';

// As phones hold them. These lines never change: a later release must still open them.
const FORMAT_1_ACTIONS = [
  '{"id":"a1","at":1,"kind":"answer","mode":"game","roundId":"r","slot":0,"sentenceId":"s","picked":"tea","lifeline":"none"}',
  '{"id":"a2","at":2,"kind":"watch","lessonId":"l","videoUrl":"t/v","ranges":[{"from":0,"to":5}],"positionSec":5}',
  '{"id":"a3","at":3,"kind":"bookmark","lessonId":"l","saved":true}',
  '{"id":"a4","at":4,"kind":"dictation","itemId":"d","typed":"i like tea"}',
  '{"id":"a5","at":5,"kind":"listening","itemId":"e","answers":{"q":"Tea"}}',
  '{"id":"a6","at":6,"kind":"draft","assignmentId":"h","answers":{"q":"is"}}',
];

test('an outbox stored in format 1 opens whole', async () => {
  await AsyncStorage.setItem('sayfa/users/elif/outbox/receipt', '{"coins":340,"actionIds":["a0"]}');
  for (const [index, action] of FORMAT_1_ACTIONS.entries()) {
    await AsyncStorage.setItem(
      `sayfa/users/elif/outbox/actions/a${index + 1}`,
      `{"position":${index},"coins":5,"action":${action}}`,
    );
  }

  const outbox = loadOutbox(await openStorage('users/elif', jest.fn()));

  expect(outbox).toEqual({
    confirmedCoins: 340,
    entries: FORMAT_1_ACTIONS.map((action, position) => ({
      position,
      coins: 5,
      action: JSON.parse(action),
    })),
  });
});
