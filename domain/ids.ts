/**
 * The id of what one learner has once for one subject: their progress in a lesson, wrong word for
 * a sentence, submission of an assignment, result of an action or delivery of a message.
 */
export function recordId(userId: string, subjectId: string): string {
  return `${userId}_${subjectId}`;
}

export function teacherThreadId(learnerId: string, teacherId: string): string {
  return recordId(learnerId, teacherId);
}

export function supportThreadId(learnerId: string): string {
  return recordId(learnerId, 'support');
}
