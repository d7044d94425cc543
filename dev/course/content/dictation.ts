import type { Level } from '@/domain/fields';

type SampleDictation = { id: string; level: Level; transcript: string; otherWordings: string[] };

/** Each clip is its transcript, then any other accepted wordings. */
function clipsAt(level: Level, clips: [string, ...string[]][]): SampleDictation[] {
  return clips.map(([transcript, ...otherWordings], index) => ({
    id: `dictation-${level.toLowerCase()}-${index + 1}`,
    level,
    transcript,
    otherWordings,
  }));
}

export const DICTATIONS = [
  ...clipsAt('A1', [
    ['I like green tea'],
    ['This is my new bag.'],
    ['My brother walks to school with his best friend.'],
    ['There are two cats in the garden.', 'There are 2 cats in the garden.'],
    ["It's very cold in the kitchen.", 'It is very cold in the kitchen.'],
    ['We have breakfast at seven.', 'We have breakfast at 7.'],
    ['How much are the red apples?'],
    ["He doesn't drink coffee in the evening.", 'He does not drink coffee in the evening.'],
  ]),
  ...clipsAt('A2', [
    ['We visited our grandparents last weekend.'],
    ['The train leaves in twenty minutes.', 'The train leaves in 20 minutes.'],
    ["I'm going to buy a warmer coat tomorrow.", 'I am going to buy a warmer coat tomorrow.'],
  ]),
  ...clipsAt('B1', [
    [
      'She has worked at the hospital for five years.',
      'She has worked at the hospital for 5 years.',
    ],
    [
      "If it rains tomorrow, we'll stay at home and cook.",
      'If it rains tomorrow, we will stay at home and cook.',
    ],
    ['The bridge was built before my parents moved here.'],
  ]),
  ...clipsAt('B2', [
    ['If I had left earlier, I would have caught the last ferry.'],
    ['The meeting has been postponed because the manager is abroad.'],
    ['Despite the noise, the people next door never complain.'],
  ]),
  ...clipsAt('C1', [
    ['Hardly had the lecture begun when the lights went out.'],
    ['The committee reluctantly acknowledged that the evidence was inconclusive.'],
    ['Were it not for her persistence, the project would have been abandoned long ago.'],
  ]),
];
