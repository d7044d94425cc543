import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import { audioChoiceSchema } from '@/components/form';
import { dictationFormSchema } from '@/domain/dictation/dictationForm';
import type { DictationItem } from '@/domain/documents/practice';
import type { Level } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import { useZodForm } from '@/hooks/useZodForm';

import { clipFieldsOf } from '../clips/useSaveClip';

const schema = dictationFormSchema.extend({ audio: audioChoiceSchema });

type DictationFields = z.output<typeof schema>;
export type DictationForm = UseFormReturn<z.input<typeof schema>, unknown, DictationFields>;

export function useDictationForm(saved: DictationItem | null, level?: Level): DictationForm {
  const { t } = useTranslation();
  const values = {
    ...clipFieldsOf(saved, level),
    transcript: saved?.transcript ?? '',
    otherWordings: saved?.otherWordings.map((text) => ({ text })) ?? [],
  };
  return useZodForm(schema, values, {
    noWords: t('dictationEditor.noWords'),
    tooManyWords: t('dictationEditor.tooManyWords', { limit: LIMITS.transcriptWords }),
  });
}
