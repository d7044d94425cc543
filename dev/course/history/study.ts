import { assignmentRewardId, coinsForAssignment, type Reward } from '@/domain/coins/rewards';
import type { Answers, Question, StudyAssignment, Submission } from '@/domain/documents/study';
import type { Instant } from '@/domain/fields';
import { lockedSubmission } from '@/domain/study/lockedSubmission';
import { promptOf } from '@/domain/study/questions';
import { submissionAfterDraft } from '@/domain/sync/submissionAfterDraft';

import { dayFromToday, studyTime } from '../calendar';
import { ASSIGNMENTS, questionId, type SampleAssignment } from '../content/assignments';
import { CLASS_ID, type SampleLearner } from '../content/people';
import { MEDIA_FILE } from '../mediaFiles';
import { samplePath } from '../sampleMedia';

/** Work is handed in, unless it stopped as a draft after some of the questions. */
type Work = { by: string[]; day: number; stoppedAfter?: number };

const WORK: Record<string, Work[]> = {
  'verb-to-be': [
    { by: ['elif', 'irem', 'zeynep', 'gizem', 'busra', 'cagla'], day: -15 },
    { by: ['mert', 'emre', 'omer', 'hakan', 'sule', 'yusuf', 'can'], day: -13 },
  ],
  'home-and-food': [
    { by: ['irem', 'zeynep', 'gizem', 'busra'], day: -7 },
    { by: ['elif', 'mert', 'omer', 'cagla', 'sule'], day: -5 },
    { by: ['emre', 'hakan'], day: -3 },
    { by: ['can'], day: -5, stoppedAfter: 2 },
  ],
  'present-simple': [
    { by: ['irem', 'zeynep', 'gizem', 'omer'], day: -1 },
    { by: ['elif', 'busra'], day: -1, stoppedAfter: 3 },
  ],
};

export function buildQuestions(assignment: SampleAssignment): Question[] {
  return assignment.questions.map(({ prompt, options, answer }, index) => {
    const id = questionId(assignment, index);
    return {
      id,
      assignmentId: assignment.id,
      classId: CLASS_ID,
      kind: options.length > 0 ? 'choice' : 'typed',
      prompt,
      options,
      answer,
      audioTrUrl: samplePath(MEDIA_FILE.answer(id, 'tr')),
      audioEnUrl: samplePath(MEDIA_FILE.answer(id, 'en')),
    };
  });
}

export function buildStudyAssignment(sample: SampleAssignment, now: Instant): StudyAssignment {
  return {
    id: sample.id,
    classId: CLASS_ID,
    title: sample.title,
    status: sample.status,
    dueOn: dayFromToday(sample.dueInDays, now),
    prompts: buildQuestions(sample).map(promptOf),
    frozen: WORK[sample.id]?.some(({ stoppedAfter }) => !stoppedAfter) ?? false,
    deleted: false,
  };
}

function answersOf(learner: SampleLearner, sample: SampleAssignment, work: Work): Answers {
  const askedBefore = ASSIGNMENTS.indexOf(sample) * sample.questions.length;
  return Object.fromEntries(
    sample.questions.slice(0, work.stoppedAfter).map(({ answer, commonMistake }, index) => {
      const misses = (askedBefore + index + 1) % learner.missEvery === 0;
      return [questionId(sample, index), misses ? commonMistake : answer];
    }),
  );
}

function submissionOf(
  learner: SampleLearner,
  sample: SampleAssignment,
  now: Instant,
): Submission | null {
  const work = WORK[sample.id]?.find(({ by }) => by.includes(learner.id));
  if (!work) return null;

  const assignment = buildStudyAssignment(sample, now);
  const at = studyTime(learner, dayFromToday(work.day, now), now);
  const answers = answersOf(learner, sample, work);
  const subject = { userId: learner.id, assignment };
  if (work.stoppedAfter) {
    const draft = { kind: 'draft', id: sample.id, at, assignmentId: sample.id, answers } as const;
    return submissionAfterDraft(null, draft, subject);
  }

  const questions = buildQuestions(sample);
  const { timeZone } = learner.group.schoolClass;
  const locked = lockedSubmission({ ...subject, questions, answers, now: at, timeZone });
  return { ...locked, state: 'submitted', submittedAt: at };
}

export function studyHistory(
  learner: SampleLearner,
  now: Instant,
): { submissions: Submission[]; rewards: Reward[] } {
  const submissions = ASSIGNMENTS.flatMap((sample) => submissionOf(learner, sample, now) ?? []);
  const rewards = submissions.flatMap(({ assignmentId, scorePct, submittedAt }): Reward[] => {
    if (submittedAt === null) return [];
    const id = assignmentRewardId(learner.id, assignmentId);
    return [{ id, amount: coinsForAssignment(scorePct), reason: 'assignment', at: submittedAt }];
  });
  return { submissions, rewards };
}
