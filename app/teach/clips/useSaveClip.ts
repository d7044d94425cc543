import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioChoice } from '@/components/form';
import { useSession } from '@/contexts/session';
import type { DocumentOf } from '@/domain/collections';
import type { Clip, ClipCollection } from '@/domain/documents/practice';
import type { Level } from '@/domain/fields';
import { useSavedFiles } from '@/hooks/useSavedFiles';
import type { Task } from '@/hooks/useTask';
import { showToast } from '@/hooks/useToast';
import { type Upload, useUploadTask } from '@/hooks/useUploadTask';
import { newId } from '@/services/newId';

export type ClipFields = { level: Level; audio: AudioChoice };

/** Writes the document: what every clip has, with the form's other fields. */
export type WriteClip<Fields> = (clip: Clip, fields: Fields) => Promise<void>;

type Options<Fields> = {
  collection: ClipCollection;
  /** Null for a new clip. */
  saved: DocumentOf<ClipCollection> | null;
  write: WriteClip<Fields>;
  onDone: () => void;
};

export function clipFieldsOf(saved: Clip | null, level: Level = 'A1'): Partial<ClipFields> {
  if (!saved) return { level, audio: undefined };
  return { level: saved.level, audio: { source: saved.audioUrl, durationSec: saved.durationSec } };
}

export function useSaveClip<Fields extends ClipFields>({
  collection,
  saved,
  write,
  onDone,
}: Options<Fields>): Task<Fields> & Upload {
  const { t } = useTranslation();
  const ownerId = useSession().uid;
  const [id] = useState(() => saved?.id ?? newId());
  const savedFiles = useSavedFiles(collection, saved, ({ audioUrl }) => [audioUrl]);

  return useUploadTask(
    async (fields: Fields, pathFor) => {
      const { level, audio } = fields;
      const clip = {
        id,
        ownerId,
        level,
        audioUrl: await pathFor(audio.source, 'audio'),
        durationSec: audio.durationSec,
        createdAt: saved?.createdAt ?? Date.now(),
        deleted: false,
      };
      await write(clip, fields);
      showToast(t('common.saved'));
    },
    { changes: [collection], savedFiles, onDone },
  );
}
