import type { Prompt, Question } from '../documents/study';
import type { AssignmentInput } from './validAssignment';

/** Options left over on a typed question are dropped, as they could give its answer away. */
export function questionsOf({ id, classId, questions }: AssignmentInput): Question[] {
  return questions.map((question) => ({
    ...question,
    options: question.kind === 'choice' ? question.options : [],
    assignmentId: id,
    classId,
  }));
}

export function promptOf({ id, prompt, kind, options }: Question): Prompt {
  return { id, prompt, kind, options };
}

export function audioPathsOf(questions: Question[]): (string | null)[] {
  return questions.flatMap(({ audioTrUrl, audioEnUrl }) => [audioTrUrl, audioEnUrl]);
}
