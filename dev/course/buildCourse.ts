import { newSupportThread } from '@/domain/chat/newThreads';
import { DEFAULT_TIME_ZONE } from '@/domain/classTime';
import { newLeaderboardRow, rowAfterRewards } from '@/domain/coins/leaderboard';
import type { CollectionName, DocumentOf } from '@/domain/collections';
import type { Instant } from '@/domain/fields';

import { ASSIGNMENTS } from './content/assignments';
import { CLASSES, LEARNERS, type SampleLearner } from './content/people';
import { chatHistory } from './history/chat';
import { buildMotivationMessages, deliveriesTo } from './history/motivation';
import { practiceHistory } from './history/practice';
import { buildQuestions, buildStudyAssignment, studyHistory } from './history/study';
import { buildVideoAssignments, videoHistory } from './history/videos';
import { gameHistory } from './history/wordGame';
import { buildLibrary } from './library';
import { linkedUser, staffUsers, waitingUsers } from './users';

export type Course = { [Name in CollectionName]: DocumentOf<Name>[] };

function enrol(course: Course, learner: SampleLearner, now: Instant): void {
  const { id: classId, timeZone } = learner.group.schoolClass;
  const game = gameHistory(learner, course.sentences, now);
  const videos = videoHistory(learner, course.lessons, now);
  const practice = practiceHistory(learner, course, now);
  const study = studyHistory(learner, now);
  const chat = chatHistory(learner, now);

  const rewards = [game, videos, practice, study].flatMap((history) => history.rewards);
  const paid = rewards.filter(({ amount }) => amount > 0);
  const user = linkedUser(learner, paid, now);
  const lastActiveAt = Math.max(
    user.createdAt,
    ...rewards.map(({ at }) => at),
    ...videos.lessonProgress.map(({ lastWatchedAt }) => lastWatchedAt ?? 0),
    ...study.submissions.map(({ draftedAt }) => draftedAt),
  );
  const emptyRow = newLeaderboardRow(user, user.createdAt, timeZone);

  course.users.push({ ...user, lastActiveAt });
  course.leaderboard.push(rowAfterRewards(emptyRow, paid, timeZone));
  course.coinEvents.push(...paid.map((reward) => ({ ...reward, userId: user.id, classId })));
  course.gameAnswers.push(...game.gameAnswers);
  course.wrongWords.push(...game.wrongWords);
  course.lessonProgress.push(...videos.lessonProgress);
  course.practiceResults.push(...practice.practiceResults);
  course.submissions.push(...study.submissions);
  course.threads.push(...chat.threads);
  course.messages.push(...chat.messages);
  course.motivationDeliveries.push(...deliveriesTo(learner, course.motivationMessages, now));
}

/** Every document of a school in mid-term, dated from `now`. */
export function buildCourse(now: Instant): Course {
  const waiting = waitingUsers(now);
  const course: Course = {
    ...buildLibrary(now),
    classes: CLASSES,
    users: [...staffUsers(now), ...waiting],
    videoAssignments: buildVideoAssignments(now),
    studyAssignments: ASSIGNMENTS.map((sample) => buildStudyAssignment(sample, now)),
    questions: ASSIGNMENTS.flatMap(buildQuestions),
    motivationMessages: buildMotivationMessages(now),
    leaderboard: waiting.map((user) => newLeaderboardRow(user, user.createdAt, DEFAULT_TIME_ZONE)),
    coinEvents: [],
    gameAnswers: [],
    wrongWords: [],
    lessonProgress: [],
    practiceResults: [],
    submissions: [],
    threads: waiting.map(newSupportThread),
    messages: [],
    motivationDeliveries: [],
  };
  for (const learner of LEARNERS) enrol(course, learner, now);
  return course;
}
