import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WithClip } from '@/app/clips/WithClip';
import type { ScreenProps } from '@/app/navigation/stack';
import { FormAudio, FormChips, FormText, LEVEL_CHOICES } from '@/components/form';
import { useSession } from '@/contexts/session';
import type { DictationItem } from '@/domain/documents/practice';
import type { Level } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';

import { ClipEditor } from '../clips/ClipEditor';
import { useOwnClips } from '../clips/useOwnClips';
import { OtherWordings } from './OtherWordings';
import { useDictationForm } from './useDictationForm';

export function DictationEditorScreen({ route }: ScreenProps<'DictationEditor'>): ReactElement {
  const { t } = useTranslation();
  const items = useOwnClips('dictationItems');
  const { itemId, level } = route.params;
  if (!itemId) return <Editor saved={null} level={level} />;
  return (
    <WithClip from={items} id={itemId} title={t('dictation.title')}>
      {(item) => <Editor saved={item} />}
    </WithClip>
  );
}

function Editor({ saved, level }: { saved: DictationItem | null; level?: Level }): ReactElement {
  const { t } = useTranslation();
  const { database } = useSession();
  const form = useDictationForm(saved, level);
  const { control } = form;
  return (
    <ClipEditor
      kind="dictation"
      saved={saved}
      form={form}
      write={(clip, { transcript, otherWordings }) =>
        database.save('dictationItems', { ...clip, transcript, otherWordings })
      }
    >
      <FormAudio control={control} name="audio" label={t('clips.library.audio')} />
      <FormChips control={control} name="level" label={t('common.level')} choices={LEVEL_CHOICES} />
      <FormText
        multiline
        autoCorrect={false}
        control={control}
        name="transcript"
        label={t('dictationEditor.transcript')}
        hint={t('dictationEditor.transcriptHint', { limit: LIMITS.transcriptWords })}
      />
      <OtherWordings control={control} />
    </ClipEditor>
  );
}
