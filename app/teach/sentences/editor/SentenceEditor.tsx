import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { SaveButton } from '@/components/form';
import { EmptyState, Header, Screen, Scroll } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { Sentence } from '@/domain/documents/wordGame';
import { LIMITS } from '@/domain/limits';
import { editSentence, newSentence } from '@/domain/sentences/editSentence';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSavedFiles } from '@/hooks/useSavedFiles';
import { showToast } from '@/hooks/useToast';
import { type PathFor, useUploadTask } from '@/hooks/useUploadTask';
import { useZodForm } from '@/hooks/useZodForm';
import { newId } from '@/services/newId';

import { type Checked, editorSchema, emptyForm, formOf } from './editorForm';
import { QuestionPreview } from './QuestionPreview';
import { SentenceFields } from './SentenceFields';

type Props = { sentence?: Sentence; page?: number; classIsFull?: boolean };

/** Without a sentence, it adds one. */
export function SentenceEditor({ sentence, page, classIsFull }: Props): ReactElement {
  const { t } = useTranslation();
  const { database, media } = useSession();
  const classId = useClass().id;
  const [id] = useState(() => sentence?.id ?? newId());
  const { control, handleSubmit, formState } = useZodForm(
    editorSchema,
    sentence ? formOf(sentence) : emptyForm(page),
    t('sentences.editor.problems', { returnObjects: true }),
  );
  // The sentence that has just been saved may be the one that filled the class.
  const noRoom = classIsFull && !formState.isSubmitSuccessful;
  const leave = useLeaveGuard(formState.isDirty);

  async function saveSentence(values: Checked, pathFor: PathFor): Promise<void> {
    const imageUrl = values.imageUrl && (await pathFor(values.imageUrl, 'image'));
    const form = { ...values, imageUrl };
    await database.save(
      'sentences',
      sentence ? editSentence(sentence, form) : newSentence({ id, classId }, form),
    );
    showToast(t('common.saved'));
  }
  const save = useUploadTask(saveSentence, {
    changes: ['sentences'],
    savedFiles: useSavedFiles('sentences', sentence, ({ imageUrl }) => [imageUrl]),
    onDone: leave,
  });

  async function remove(): Promise<void> {
    await database.remove('sentences', id);
    media.discard([sentence?.imageUrl]);
  }

  return (
    <Screen
      header={
        <Header title={t(sentence ? 'sentences.editor.editTitle' : 'sentences.editor.newTitle')}>
          {sentence && (
            <DeleteButton
              question={t('sentences.editor.deletion', { returnObjects: true })}
              remove={remove}
              changes={['sentences']}
              onDeleted={leave}
            />
          )}
        </Header>
      }
      footer={!noRoom && <SaveButton task={save} onPress={handleSubmit(save.run)} />}
    >
      <Scroll>
        {noRoom ? (
          <EmptyState
            illustration="book"
            title={t('sentences.editor.full')}
            hint={t('sentences.editor.fullHint', { limit: LIMITS.sentencesInClass })}
          />
        ) : (
          <>
            <SentenceFields control={control} />
            <QuestionPreview control={control} />
          </>
        )}
      </Scroll>
    </Screen>
  );
}
