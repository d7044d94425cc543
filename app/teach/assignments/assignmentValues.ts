import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { type AudioChoice, audioChoiceSchema } from '@/components/form';
import { OPTION_LETTERS } from '@/domain/choices';
import { addDays } from '@/domain/classTime';
import { promptSchema, studyAssignmentSchema } from '@/domain/documents/study';
import type { Day } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import { assignmentFaults, type Fault, type QuestionInput } from '@/domain/study/validAssignment';
import { newId } from '@/services/newId';

import type { SavedAssignment } from './useClassAssignments';

const USUAL_DAYS_TO_FINISH = 7;

/**
 * It has a choice's `options` and `correctLetter` beside a typed question's `answer`, so that
 * changing the kind loses nothing.
 */
const questionValuesSchema = promptSchema.extend({
  options: z.array(z.string().trim().max(LIMITS.optionCharacters)),
  correctLetter: z.string(),
  answer: z.string().trim().max(LIMITS.sentenceCharacters),
  audioTrUrl: audioChoiceSchema.nullable(),
  audioEnUrl: audioChoiceSchema.nullable(),
});
export type QuestionValues = z.infer<typeof questionValuesSchema>;

/** Options left empty are not offered. */
export function keyOf({
  kind,
  options,
  correctLetter,
  answer,
}: QuestionValues): Pick<QuestionInput, 'options' | 'answer'> {
  if (kind === 'typed') return { options: [], answer: answer.trim() };
  const trimmed = options.map((option) => option.trim());
  const correct = trimmed[OPTION_LETTERS.indexOf(correctLetter)] ?? '';
  return { options: trimmed.filter((option) => option !== ''), answer: correct };
}

const assignmentValuesSchema = studyAssignmentSchema
  .pick({ title: true, dueOn: true, status: true })
  .extend({ questions: z.array(questionValuesSchema) });
export type AssignmentValues = z.infer<typeof assignmentValuesSchema>;
export type EditorForm = UseFormReturn<AssignmentValues, unknown, AssignmentValues>;

export function faultsIn({
  status,
  questions,
}: Pick<AssignmentValues, 'status' | 'questions'>): Fault[] {
  const written = questions.map((question) => ({ ...question, ...keyOf(question) }));
  return assignmentFaults({ status, questions: written });
}

export function assignmentFormSchema(
  isDraft: boolean,
  today: Day,
): z.ZodEffects<typeof assignmentValuesSchema> {
  return assignmentValuesSchema.superRefine(({ dueOn, status, questions }, context) => {
    // A draft can outlast its due date, and would then be late for every learner from the start.
    if (isDraft && status === 'published' && dueOn < today) {
      context.addIssue({ code: 'custom', path: ['dueOn'], params: { problem: 'alreadyDue' } });
    }
    for (const { problem, path } of faultsIn({ status, questions })) {
      context.addIssue({ code: 'custom', path, params: { problem } });
    }
  });
}

function savedAudio(path: string | null): AudioChoice | null {
  return path ? { source: path, durationSec: 0 } : null;
}

function questionValuesOf({
  id,
  prompt,
  kind,
  options,
  answer,
  audioTrUrl,
  audioEnUrl,
}: QuestionInput): QuestionValues {
  return {
    id,
    prompt,
    kind,
    options: OPTION_LETTERS.map((_, index) => options[index] ?? ''),
    correctLetter: OPTION_LETTERS[options.indexOf(answer)] ?? '',
    answer: kind === 'typed' ? answer : '',
    audioTrUrl: savedAudio(audioTrUrl),
    audioEnUrl: savedAudio(audioEnUrl),
  };
}

export function emptyQuestion(): QuestionValues {
  return questionValuesOf({
    id: newId(),
    prompt: '',
    kind: 'choice',
    options: [],
    answer: '',
    audioTrUrl: null,
    audioEnUrl: null,
  });
}

export function isEmptyQuestion({
  prompt,
  options,
  answer,
  audioTrUrl,
  audioEnUrl,
}: QuestionValues): boolean {
  return ![prompt, ...options, answer, audioTrUrl, audioEnUrl].some(Boolean);
}

export function valuesOf(saved: SavedAssignment | undefined, today: Day): AssignmentValues {
  return {
    title: saved?.title ?? '',
    dueOn: saved?.dueOn ?? addDays(today, USUAL_DAYS_TO_FINISH),
    status: saved?.status ?? 'draft',
    questions: saved?.questions.map(questionValuesOf) ?? [],
  };
}
