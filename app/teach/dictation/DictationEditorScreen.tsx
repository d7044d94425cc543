import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WithClip } from '@/app/clips/WithClip';
import type { ScreenProps } from '@/app/navigation/stack';
import { FormAudio, FormChips, FormText, LEVEL_CHOICES, SaveButton } from '@/components/form';
import { Header, Screen, Scroll } from '@/components/ui';
import { useSession } from '@/contexts/session';
import type { DictationItem } from '@/domain/documents/practice';
import { LIMITS } from '@/domain/limits';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { useOwnClips } from '../clips/useOwnClips';
import { useSaveClip } from '../clips/useSaveClip';
import { OtherWordings } from './OtherWordings';
import { type DictationFields, useDictationForm } from './useDictationForm';

export function DictationEditorScreen({ route }: ScreenProps<'DictationEditor'>): ReactElement {
  const { t } = useTranslation();
  const items = useOwnClips('dictationItems');
  const { itemId } = route.params;
  if (!itemId) return <Editor saved={null} />;
  return (
    <WithClip from={items} id={itemId} title={t('dictation.title')}>
      {(item) => <Editor saved={item} />}
    </WithClip>
  );
}

function Editor({ saved }: { saved: DictationItem | null }): ReactElement {
  const { t } = useTranslation();
  const { database } = useSession();
  const { control, handleSubmit, formState } = useDictationForm(saved);
  const leave = useLeaveGuard(formState.isDirty);
  const save = useSaveClip<DictationFields>({
    collection: 'dictationItems',
    saved,
    write: (clip, { transcript, otherWordings }) =>
      database.save('dictationItems', { ...clip, transcript, otherWordings }),
    onDone: leave,
  });

  return (
    <Screen
      header={
        <Header
          title={t(saved ? 'clips.library.edit' : 'clips.library.add')}
          subtitle={t('dictation.title')}
        />
      }
      footer={<SaveButton task={save} onPress={handleSubmit(save.run)} />}
    >
      <Scroll>
        <FormAudio control={control} name="audio" label={t('clips.library.audio')} />
        <FormChips
          control={control}
          name="level"
          label={t('common.level')}
          choices={LEVEL_CHOICES}
        />
        <FormText
          multiline
          autoCorrect={false}
          control={control}
          name="transcript"
          label={t('dictationEditor.transcript')}
          hint={t('dictationEditor.transcriptHint', { limit: LIMITS.transcriptWords })}
        />
        <OtherWordings control={control} />
      </Scroll>
    </Screen>
  );
}
