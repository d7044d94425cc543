import type { CallableInput } from '../callables';
import { FEWEST_OPTIONS } from '../choices';

export type AssignmentInput = CallableInput<'saveAssignment'>;
export type QuestionInput = AssignmentInput['questions'][number];

type AssignmentProblem =
  | 'noQuestions'
  | 'repeatedQuestion'
  | 'tooFewOptions'
  | 'repeatedOption'
  | 'answerMissing'
  | 'answerNotAnOption'
  | 'audioMissing';

/** In the teacher's form, a question's audio may be a file that has no path yet. */
type WrittenQuestion = Pick<QuestionInput, 'id' | 'kind' | 'options' | 'answer'> & {
  audioTrUrl: unknown;
  audioEnUrl: unknown;
};

export type Fault = { problem: AssignmentProblem; path: (string | number)[] };

const AUDIO_FIELDS = ['audioTrUrl', 'audioEnUrl'] as const;

function answerFaults({ kind, options, answer }: WrittenQuestion): Fault[] {
  if (kind === 'typed') return answer ? [] : [{ problem: 'answerMissing', path: ['answer'] }];
  if (options.length < FEWEST_OPTIONS) return [{ problem: 'tooFewOptions', path: ['options'] }];
  if (new Set(options).size < options.length) {
    return [{ problem: 'repeatedOption', path: ['options'] }];
  }
  return options.includes(answer) ? [] : [{ problem: 'answerNotAnOption', path: ['answer'] }];
}

function audioFaults(question: WrittenQuestion): Fault[] {
  const missing = AUDIO_FIELDS.filter((name) => question[name] === null);
  return missing.map((name) => ({ problem: 'audioMissing', path: [name] }));
}

/** A draft may still lack its questions and their audio; what learners can see may not. */
export function assignmentFaults({
  status,
  questions,
}: {
  status: AssignmentInput['status'];
  questions: WrittenQuestion[];
}): Fault[] {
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
