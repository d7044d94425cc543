import type { z } from 'zod/v3';

import { type CallableInput, callableInputs } from '../callables';

export type AssignmentInput = CallableInput<'saveAssignment'>;
export type QuestionInput = AssignmentInput['questions'][number];

export type AssignmentProblem =
  | 'noQuestions'
  | 'repeatedQuestion'
  | 'tooFewOptions'
  | 'repeatedOption'
  | 'answerNotAnOption'
  | 'audioMissing';

type Fault = { problem: AssignmentProblem; path: (string | number)[] };

const FEWEST_OPTIONS = 2;
const AUDIO_FIELDS = ['audioTrUrl', 'audioEnUrl'] as const;

function answerFaults({ kind, options, answer }: QuestionInput): Fault[] {
  if (kind === 'typed') return [];
  if (options.length < FEWEST_OPTIONS) return [{ problem: 'tooFewOptions', path: ['options'] }];
  if (new Set(options).size < options.length) {
    return [{ problem: 'repeatedOption', path: ['options'] }];
  }
  return options.includes(answer) ? [] : [{ problem: 'answerNotAnOption', path: ['answer'] }];
}

function audioFaults(question: QuestionInput): Fault[] {
  const missing = AUDIO_FIELDS.filter((name) => question[name] === null);
  return missing.map((name) => ({ problem: 'audioMissing', path: [name] }));
}

/** A draft may still lack its questions and their audio; what learners can see may not. */
export function assignmentFaults({
  status,
  questions,
}: Pick<AssignmentInput, 'status' | 'questions'>): Fault[] {
  const isDraft = status === 'draft';
  if (!isDraft && questions.length === 0) return [{ problem: 'noQuestions', path: ['questions'] }];
  if (new Set(questions.map(({ id }) => id)).size < questions.length) {
    return [{ problem: 'repeatedQuestion', path: ['questions'] }];
  }
  return questions.flatMap((question, index) => {
    const faults = [...answerFaults(question), ...(isDraft ? [] : audioFaults(question))];
    return faults.map(({ problem, path }) => ({ problem, path: ['questions', index, ...path] }));
  });
}

/** For the teacher's form. Each issue names its fault in `params.problem`. */
export const validAssignmentSchema = callableInputs.saveAssignment.superRefine(
  (assignment: AssignmentInput, context: z.RefinementCtx) => {
    for (const { problem, path } of assignmentFaults(assignment)) {
      context.addIssue({ code: 'custom', path, params: { problem } });
    }
  },
);
