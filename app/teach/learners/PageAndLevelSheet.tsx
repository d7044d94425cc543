import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { FormChips, FormText, LEVEL_CHOICES } from '@/components/form';
import { Button, Column, Sheet } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { User } from '@/domain/documents/people';
import * as field from '@/domain/fields';
import { useTask } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';
import { useZodForm } from '@/hooks/useZodForm';

/** A field that is left empty becomes null, which changes nothing. */
const formSchema = z
  .object({
    currentPage: z
      .string()
      .trim()
      .transform((typed) => (typed ? Number(typed) : null))
      .pipe(field.page.nullable()),
    level: z
      .string()
      .transform((chosen) => chosen || null)
      .pipe(field.level.nullable()),
  })
  .refine(({ currentPage, level }) => currentPage !== null || level !== null, {
    path: ['currentPage'],
    params: { problem: 'nothingSet' },
  });

type Props = {
  /** Null means the whole class. */
  learner: User | null;
  onClose: () => void;
};

export function PageAndLevelSheet({ learner, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { callServer } = useSession();
  const classId = useClass().id;
  const { control, handleSubmit } = useZodForm(
    formSchema,
    { currentPage: String(learner?.currentPage ?? ''), level: learner?.level ?? '' },
    { nothingSet: t('teach.pageAndLevel.nothingSet') },
  );
  const unchanged = { value: '', label: t('teach.pageAndLevel.unchanged') };

  const save = useTask(
    (values: z.infer<typeof formSchema>) =>
      callServer('setPageAndLevel', { ...values, classId, learnerId: learner?.id ?? null }),
    {
      changes: ['users'],
      onDone: () => {
        onClose();
        showToast(t('common.saved'));
      },
    },
  );

  return (
    <Sheet
      visible
      title={learner?.displayName ?? t('teach.pageAndLevel.wholeClass')}
      onClose={onClose}
    >
      <Column gap="lg">
        <FormText
          control={control}
          name="currentPage"
          label={t('teach.pageAndLevel.page')}
          hint={t(learner ? 'teach.pageAndLevel.pageHint' : 'teach.pageAndLevel.pageHintForAll')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormChips
          control={control}
          name="level"
          label={t('common.level')}
          hint={t('teach.pageAndLevel.levelHint')}
          choices={learner ? LEVEL_CHOICES : [unchanged, ...LEVEL_CHOICES]}
        />
        <Button label={t('common.save')} busy={save.busy} onPress={handleSubmit(save.run)} />
      </Column>
    </Sheet>
  );
}
