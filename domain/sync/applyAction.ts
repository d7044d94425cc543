import type { Action, ActionOf } from '../actions';
import {
  answerRewardId,
  COINS_FOR_LESSON,
  coinsForPractice,
  lessonRewardId,
  practiceRewardId,
} from '../coins/rewards';
import { gradeDictationItem } from '../dictation/gradeDictation';
import { recordId } from '../ids';
import { gradeListening } from '../listening/gradeListening';
import type { Refusal } from '../refusals';
import { progressAfterAction } from '../videos/progress';
import { gradeAnswer } from '../word-game/gradeAnswer';
import { wrongWordAfterAnswer } from '../word-game/wrongWords';
import { type Batch, findRecord, rewardOnce, saveRecord } from './batch';
import { type PracticeAction, practiceResultOf } from './practiceResult';
import { submissionAfterDraft } from './submissionAfterDraft';

/** Past classes count, so that play from before a move or a removal is not lost. */
function isOrWasInClass({ learner }: Batch, classId: string): boolean {
  return learner.classId === classId || learner.pastClassIds.includes(classId);
}

function wasEverLinked({ learner }: Batch): boolean {
  return learner.classId !== null || learner.pastClassIds.length > 0;
}

function applyAnswer(batch: Batch, answer: ActionOf<'answer'>): Refusal | null {
  const userId = batch.learner.id;
  const { roundId, slot, sentenceId, picked, lifeline, mode, at } = answer;
  // The record shares its reward's id, so a slot keeps its first answer and is paid only with it.
  const id = answerRewardId(userId, roundId, slot);
  if (findRecord(batch, 'gameAnswers', id)) return null;

  const sentence = batch.findStored('sentences', sentenceId);
  if (!sentence) return 'notFound';
  if (!isOrWasInClass(batch, sentence.classId)) return 'notAllowed';

  const { classId } = sentence;
  const { correct, coins } = gradeAnswer(sentence, answer);
  const record = { id, userId, classId, sentenceId, picked, correct, lifeline, mode, at };
  const word = findRecord(batch, 'wrongWords', recordId(userId, sentenceId));
  saveRecord(batch, 'gameAnswers', record);
  saveRecord(batch, 'wrongWords', wrongWordAfterAnswer(word, answer, { userId, sentence }));
  if (correct) batch.rewards.push({ id, amount: coins, reason: 'game', at });
  return null;
}

function applyToLesson(batch: Batch, action: ActionOf<'watch' | 'bookmark'>): Refusal | null {
  const { learner } = batch;
  const lesson = batch.findStored('lessons', action.lessonId);
  if (!lesson) return 'notFound';
  if (!isOrWasInClass(batch, lesson.classId)) return 'notAllowed';

  const before = findRecord(batch, 'lessonProgress', recordId(learner.id, lesson.id));
  const after = progressAfterAction(before, action, { learner, lesson });
  saveRecord(batch, 'lessonProgress', after);

  if (after?.watched && !before?.watched) {
    const id = lessonRewardId(learner.id, lesson.id);
    rewardOnce(batch, { id, amount: COINS_FOR_LESSON, reason: 'lesson', at: action.at });
  }
  return null;
}

function gradePractice(batch: Batch, action: PracticeAction): { accuracyPct: number } | null {
  if (action.kind === 'dictation') {
    const item = batch.findStored('dictationItems', action.itemId);
    return item && gradeDictationItem(item, action.typed);
  }
  const item = batch.findStored('listeningItems', action.itemId);
  return item && gradeListening(item, action.answers);
}

function applyPractice(batch: Batch, action: PracticeAction): Refusal | null {
  const { learner, timeZone } = batch;
  if (findRecord(batch, 'practiceResults', recordId(learner.id, action.id))) return null;

  const grade = gradePractice(batch, action);
  if (!grade) return 'notFound';

  const result = practiceResultOf(action, { learner, timeZone, accuracyPct: grade.accuracyPct });
  saveRecord(batch, 'practiceResults', result);
  rewardOnce(batch, {
    id: practiceRewardId(result),
    amount: coinsForPractice(result.accuracyPct),
    reason: result.kind,
    at: result.at,
  });
  return null;
}

function applyDraft(batch: Batch, draft: ActionOf<'draft'>): Refusal | null {
  const userId = batch.learner.id;
  const assignment = batch.findStored('studyAssignments', draft.assignmentId);
  if (!assignment || assignment.status === 'draft') return 'notFound';
  if (!isOrWasInClass(batch, assignment.classId)) return 'notAllowed';

  const before = findRecord(batch, 'submissions', recordId(userId, assignment.id));
  if (assignment.deleted) return before ? null : 'notFound';

  const after = submissionAfterDraft(before, draft, { userId, assignment });
  if (!after) return 'assignmentClosed';
  saveRecord(batch, 'submissions', after);
  return null;
}

/** Adds what the action changes and earns to the batch, or says why it is refused for good. */
export function applyAction(batch: Batch, action: Action): Refusal | null {
  if (!wasEverLinked(batch)) return 'notLinked';
  switch (action.kind) {
    case 'answer':
      return applyAnswer(batch, action);
    case 'watch':
    case 'bookmark':
      return applyToLesson(batch, action);
    case 'dictation':
    case 'listening':
      return applyPractice(batch, action);
    case 'draft':
      return applyDraft(batch, action);
  }
}
