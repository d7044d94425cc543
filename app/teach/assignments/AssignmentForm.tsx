import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormChips, FormDay, FormText, SaveButton } from '@/components/form';
import { Button, Header, Row, Screen, Scroll } from '@/components/ui';
import { useClasses } from '@/contexts/classes';
import { askToConfirm } from '@/hooks/useConfirmation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { showToast } from '@/hooks/useToast';
import { useZodForm } from '@/hooks/useZodForm';

import { assignmentFormSchema, type AssignmentValues, valuesOf } from './assignmentValues';
import { DeleteAssignmentButton } from './DeleteAssignmentButton';
import { FrozenQuestions } from './FrozenQuestions';
import { QuestionList } from './QuestionList';
import type { SavedAssignment } from './useClassAssignments';
import { useSaveAssignment } from './useSaveAssignment';

const STATUSES_AFTER_DRAFT = ['published', 'closed'] as const;

export function AssignmentForm({ saved }: { saved?: SavedAssignment }): ReactElement {
  const { t } = useTranslation();
  const { today } = useClasses();
  const isDraft = !saved || saved.status === 'draft';
  const form = useZodForm(
    assignmentFormSchema(isDraft, today),
    valuesOf(saved, today),
    t('assignmentEditor.problems', { returnObjects: true }),
  );
  const { control } = form;
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useSaveAssignment(saved, () => {
    showToast(t('common.saved'));
    leave();
  });
  // Questions that freeze during the visit stay in the form, so that the teacher can undo her edits.
  const [frozenQuestions] = useState(saved?.frozen ? saved.questions : null);

  function whenValid(proceed: (values: AssignmentValues) => void): void {
    void form.handleSubmit(proceed)();
  }

  function saveDraft(): void {
    form.setValue('status', 'draft');
    whenValid(save.run);
  }

  function publish(): void {
    form.setValue('status', 'published');
    whenValid(async (values) => {
      const question = t('assignmentEditor.confirmPublish', { returnObjects: true });
      if (await askToConfirm(question)) save.run(values);
    });
  }

  return (
    <Screen
      header={
        <Header title={t(saved ? 'assignmentEditor.edit' : 'assignmentEditor.new')}>
          {saved && isDraft && <DeleteAssignmentButton assignment={saved} onDeleted={leave} />}
        </Header>
      }
      footer={
        isDraft && !save.busy ? (
          <Row>
            <Button
              fill
              variant="secondary"
              label={t('assignmentEditor.saveDraft')}
              onPress={saveDraft}
            />
            <Button fill label={t('assignmentEditor.publish')} onPress={publish} />
          </Row>
        ) : (
          <SaveButton task={save} onPress={() => whenValid(save.run)} />
        )
      }
    >
      <Scroll>
        <FormText control={control} name="title" label={t('assignmentEditor.title')} />
        <FormDay
          control={control}
          name="dueOn"
          label={t('assignmentEditor.dueOn')}
          earliest={today}
        />
        {!isDraft && (
          <FormChips
            control={control}
            name="status"
            label={t('assignmentEditor.status')}
            hint={t('assignmentEditor.statusHint')}
            choices={STATUSES_AFTER_DRAFT.map((value) => ({
              value,
              label: t(`assignmentEditor.statuses.${value}`),
            }))}
          />
        )}
        {frozenQuestions ? (
          <FrozenQuestions questions={frozenQuestions} />
        ) : (
          <QuestionList form={form} />
        )}
      </Scroll>
    </Screen>
  );
}
