import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { useSession } from '@/contexts/session';
import type { Clip, ClipCollection } from '@/domain/documents/practice';

type Props = { collection: ClipCollection; clip: Clip; onDeleted: () => void };

export function DeleteClipButton({ collection, clip, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { database, media } = useSession();

  async function remove(): Promise<void> {
    await database.remove(collection, clip.id);
    media.discard([clip.audioUrl]);
  }

  return (
    <DeleteButton
      question={t('clips.library.delete', { returnObjects: true })}
      remove={remove}
      changes={[collection]}
      onDeleted={onDeleted}
    />
  );
}
