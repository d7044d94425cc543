import { DEFAULT_TIME_ZONE } from '@/domain/classTime';
import { coinsForPractice, practiceRewardId, type Reward } from '@/domain/coins/rewards';
import type { PracticeResult } from '@/domain/documents/practice';
import { gradeDictationItem } from '@/domain/dictation/gradeDictation';
import type { Instant } from '@/domain/fields';
import { gradeListening } from '@/domain/listening/gradeListening';
import { type PracticeAction, practiceResultOf } from '@/domain/sync/practiceResult';

import { dayFromToday, studyTime } from '../calendar';
import type { SampleLearner } from '../content/people';
import type { Library } from '../library';

type Attempt<Given> = { by: string[]; day: number; given: Given };

const DICTATION_ATTEMPTS: Record<string, Attempt<string>[]> = {
  'dictation-a1-1': [
    { by: ['irem', 'zeynep', 'gizem'], day: -8, given: 'I like green tea' },
    { by: ['emre', 'can', 'hakan'], day: -6, given: 'ı like grin tea' },
    { by: ['burak'], day: -9, given: 'ay layk green ti' },
  ],
  'dictation-a1-2': [
    { by: ['elif', 'irem', 'busra'], day: -4, given: 'This is my new bag' },
    { by: ['mert', 'omer', 'sule'], day: -3, given: 'this is my new back' },
  ],
  'dictation-a1-3': [
    { by: ['irem'], day: -2, given: 'My brother walks to school with his best friend.' },
    { by: ['zeynep', 'cagla'], day: -2, given: 'my brother walk to school with his best frend' },
    { by: ['emre'], day: -1, given: 'My broher walks to the school with best friend' },
  ],
  'dictation-a1-4': [
    { by: ['elif', 'yusuf'], day: -1, given: 'They are two cats in garden' },
    { by: ['irem'], day: -1, given: 'There are 2 cats in the garden' },
  ],
  'dictation-a2-1': [
    { by: ['derya', 'kerem'], day: -1, given: 'We visit our grandparents last weekend' },
  ],
};

const LISTENING_ATTEMPTS: Record<string, Attempt<Record<string, string>>[]> = {
  'listening-meet-anna': [
    { by: ['irem', 'zeynep', 'mert'], day: -5, given: { q1: '20', q2: 'Nurse', q3: 'Black' } },
    { by: ['elif', 'emre', 'sule'], day: -3, given: { q1: '12', q2: 'Nurse', q3: 'Black' } },
    { by: ['can'], day: -2, given: { q1: '12', q2: 'Teacher', q3: 'Black' } },
  ],
  'listening-weekend': [
    { by: ['derya'], day: 0, given: { q1: 'By train', q2: 'Saturday', q3: 'Fish' } },
  ],
};

export function practiceHistory(
  learner: SampleLearner,
  library: Library,
  now: Instant,
): { practiceResults: PracticeResult[]; rewards: Reward[] } {
  function attemptsAt<Given>(
    itemId: string,
    attempts: Record<string, Attempt<Given>[]>,
  ): { id: string; itemId: string; at: Instant; given: Given }[] {
    return (attempts[itemId] ?? [])
      .filter(({ by }) => by.includes(learner.id))
      .map(({ day, given }) => ({
        id: itemId,
        itemId,
        at: studyTime(learner, dayFromToday(day, now), now),
        given,
      }));
  }

  function resultOf(
    action: PracticeAction,
    { accuracyPct }: { accuracyPct: number },
  ): PracticeResult {
    const member = { id: learner.id, classId: learner.group.schoolClass.id };
    return practiceResultOf(action, { learner: member, timeZone: DEFAULT_TIME_ZONE, accuracyPct });
  }

  const practiceResults = [
    ...library.dictationItems.flatMap((item) =>
      attemptsAt(item.id, DICTATION_ATTEMPTS).map(({ given, ...action }) =>
        resultOf({ ...action, kind: 'dictation', typed: given }, gradeDictationItem(item, given)),
      ),
    ),
    ...library.listeningItems.flatMap((item) =>
      attemptsAt(item.id, LISTENING_ATTEMPTS).map(({ given, ...action }) =>
        resultOf({ ...action, kind: 'listening', answers: given }, gradeListening(item, given)),
      ),
    ),
  ];
  const rewards = practiceResults.map((result) => ({
    id: practiceRewardId(result),
    amount: coinsForPractice(result.accuracyPct),
    reason: result.kind,
    at: result.at,
  }));
  return { practiceResults, rewards };
}
