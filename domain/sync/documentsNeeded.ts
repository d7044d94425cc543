import type { Action } from '../actions';
import { classDay } from '../classTime';
import { answerRewardId, lessonRewardId, practiceRewardId } from '../coins/rewards';
import type { CollectionName } from '../collections';
import { recordId } from '../ids';
import type { Sender } from './batch';

export type DocumentPath = `${CollectionName}/${string}`;

/** The teacher's document that the action is judged against. */
export function contentNeeded(action: Action): DocumentPath {
  switch (action.kind) {
    case 'answer':
      return `sentences/${action.sentenceId}`;
    case 'watch':
    case 'bookmark':
      return `lessons/${action.lessonId}`;
    case 'dictation':
      return `dictationItems/${action.itemId}`;
    case 'listening':
      return `listeningItems/${action.itemId}`;
    case 'draft':
      return `studyAssignments/${action.assignmentId}`;
  }
}

/** The learner's own documents that the action may change, or that show it was taken before. */
export function recordsNeeded(action: Action, { learner, timeZone }: Sender): DocumentPath[] {
  const userId = learner.id;
  switch (action.kind) {
    case 'answer':
      return [
        `gameAnswers/${answerRewardId(userId, action.roundId, action.slot)}`,
        `wrongWords/${recordId(userId, action.sentenceId)}`,
      ];
    case 'watch':
      return [
        `lessonProgress/${recordId(userId, action.lessonId)}`,
        `coinEvents/${lessonRewardId(userId, action.lessonId)}`,
      ];
    case 'bookmark':
      return [`lessonProgress/${recordId(userId, action.lessonId)}`];
    case 'dictation':
    case 'listening': {
      const day = classDay(action.at, timeZone);
      return [
        `practiceResults/${recordId(userId, action.id)}`,
        `coinEvents/${practiceRewardId({ ...action, userId, day })}`,
      ];
    }
    case 'draft':
      return [`submissions/${recordId(userId, action.assignmentId)}`];
  }
}
