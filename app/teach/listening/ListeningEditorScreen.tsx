import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WithClip } from '@/app/clips/WithClip';
import type { ScreenProps } from '@/app/navigation/stack';
import { FormAudio, FormChips, FormText, LEVEL_CHOICES, SaveButton } from '@/components/form';
import { Header, Screen, Scroll } from '@/components/ui';
import { useSession } from '@/contexts/session';
import type { ListeningItem } from '@/domain/documents/practice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { DeleteClipButton } from '../clips/DeleteClipButton';
import { useOwnClips } from '../clips/useOwnClips';
import { useSaveClip } from '../clips/useSaveClip';
import { QuestionCards } from './QuestionCards';
import { type ListeningFields, useListeningForm } from './useListeningForm';

export function ListeningEditorScreen({ route }: ScreenProps<'ListeningEditor'>): ReactElement {
  const { t } = useTranslation();
  const items = useOwnClips('listeningItems');
  const { itemId } = route.params;
  if (!itemId) return <Editor saved={null} />;
  return (
    <WithClip from={items} id={itemId} title={t('listening.title')}>
      {(item) => <Editor saved={item} />}
    </WithClip>
  );
}

function Editor({ saved }: { saved: ListeningItem | null }): ReactElement {
  const { t } = useTranslation();
  const { database } = useSession();
  const { control, handleSubmit, formState } = useListeningForm(saved);
  const leave = useLeaveGuard(formState.isDirty);
  const save = useSaveClip<ListeningFields>({
    collection: 'listeningItems',
    saved,
    write: (clip, { title, questions }) =>
      database.save('listeningItems', { ...clip, title, questions }),
    onDone: leave,
  });

  return (
    <Screen
      header={
        <Header
          title={t(saved ? 'clips.library.edit' : 'clips.library.add')}
          subtitle={t('listening.title')}
        >
          {saved && <DeleteClipButton collection="listeningItems" clip={saved} onDeleted={leave} />}
        </Header>
      }
      footer={<SaveButton task={save} onPress={handleSubmit(save.run)} />}
    >
      <Scroll>
        <FormText control={control} name="title" label={t('listening.editor.title')} />
        <FormAudio control={control} name="audio" label={t('clips.library.audio')} />
        <FormChips
          control={control}
          name="level"
          label={t('common.level')}
          choices={LEVEL_CHOICES}
        />
        <QuestionCards control={control} />
      </Scroll>
    </Screen>
  );
}
