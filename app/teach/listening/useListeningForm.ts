import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import { audioChoiceSchema } from '@/components/form';
import type { ListeningItem } from '@/domain/documents/practice';
import type { Level } from '@/domain/fields';
import {
  fieldsOfQuestion,
  listeningFormSchema,
  type QuestionFields,
} from '@/domain/listening/listeningForm';
import { useZodForm } from '@/hooks/useZodForm';
import { newId } from '@/services/newId';

import { clipFieldsOf } from '../clips/useSaveClip';

const schema = listeningFormSchema.extend({ audio: audioChoiceSchema });

type ListeningFields = z.output<typeof schema>;
export type ListeningForm = UseFormReturn<z.input<typeof schema>, unknown, ListeningFields>;

export function blankQuestion(): QuestionFields {
  return fieldsOfQuestion({ id: newId(), prompt: '', options: [], answer: '' });
}

export function useListeningForm(saved: ListeningItem | null, level?: Level): ListeningForm {
  const { t } = useTranslation();
  const values = {
    ...clipFieldsOf(saved, level),
    title: saved?.title ?? '',
    questions: saved?.questions.map(fieldsOfQuestion) ?? [blankQuestion()],
  };
  return useZodForm(schema, values, t('listening.editor.problems', { returnObjects: true }));
}
