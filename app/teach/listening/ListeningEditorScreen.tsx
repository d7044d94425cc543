import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WithClip } from '@/app/clips/WithClip';
import type { ScreenProps } from '@/app/navigation/stack';
import { FormAudio, FormChips, FormText, LEVEL_CHOICES } from '@/components/form';
import { useSession } from '@/contexts/session';
import type { ListeningItem } from '@/domain/documents/practice';
import type { Level } from '@/domain/fields';

import { ClipEditor } from '../clips/ClipEditor';
import { useOwnClips } from '../clips/useOwnClips';
import { QuestionCards } from './QuestionCards';
import { useListeningForm } from './useListeningForm';

export function ListeningEditorScreen({ route }: ScreenProps<'ListeningEditor'>): ReactElement {
  const { t } = useTranslation();
  const items = useOwnClips('listeningItems');
  const { itemId, level } = route.params;
  if (!itemId) return <Editor saved={null} level={level} />;
  return (
    <WithClip from={items} id={itemId} title={t('listening.title')}>
      {(item) => <Editor saved={item} />}
    </WithClip>
  );
}

function Editor({ saved, level }: { saved: ListeningItem | null; level?: Level }): ReactElement {
  const { t } = useTranslation();
  const { database } = useSession();
  const form = useListeningForm(saved, level);
  const { control } = form;
  return (
    <ClipEditor
      offersDelete
      kind="listening"
      saved={saved}
      form={form}
      write={(clip, { title, questions }) =>
        database.save('listeningItems', { ...clip, title, questions })
      }
    >
      <FormText control={control} name="title" label={t('listening.editor.title')} />
      <FormAudio control={control} name="audio" label={t('clips.library.audio')} />
      <FormChips control={control} name="level" label={t('common.level')} choices={LEVEL_CHOICES} />
      <QuestionCards control={control} />
    </ClipEditor>
  );
}
