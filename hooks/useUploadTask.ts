import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/contexts/session';
import type { MediaKind } from '@/services/errors';
import { isLink, type MediaSource } from '@/services/media';

import { useShowError } from './useErrors';
import type { SavedFiles } from './useSavedFiles';
import { useSavingForm } from './useSavingForm';
import { type Task, type TaskOptions, useTask } from './useTask';
import { showToast } from './useToast';

/** Gives the path for a document, uploading the source first if it is still on the phone. */
export type PathFor = (source: MediaSource, kind: MediaKind) => Promise<string>;

export type Upload = { progress: number | null; cancel: () => void };

type UploadTaskOptions<Result> = Omit<TaskOptions<Result>, 'onError'> & {
  /** Those that the save does not pass to `pathFor` are removed. */
  savedFiles?: SavedFiles;
};

/** Its message is for the person. */
class ChangedElsewhereError extends Error {}

/**
 * Saves a form that has files. A retry does not upload the same file again. It never saves back a
 * file that another device has removed, and stops once before it drops one that was added there.
 */
export function useUploadTask<Input, Result = void>(
  save: (input: Input, pathFor: PathFor) => Promise<Result>,
  { savedFiles, ...options }: UploadTaskOptions<Result> = {},
): Task<Input> & Upload {
  const { t } = useTranslation();
  const { media, queryClient } = useSession();
  const showError = useShowError();
  const [progress, setProgress] = useState<number | null>(null);
  const pathsByUri = useRef(new Map<string, string>());
  const seenPaths = useRef(new Set(savedFiles?.paths));
  const attempt = useRef<AbortController | null>(null);

  useEffect(() => () => attempt.current?.abort(), []);

  async function work(input: Input): Promise<Result> {
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    const formerPaths = await fetchFormerPaths();
    const used = new Set<string | null>();

    async function pathFor(source: MediaSource, kind: MediaKind): Promise<string> {
      const isGone = typeof source === 'string' && !isLink(source) && !formerPaths.includes(source);
      if (isGone) throw new ChangedElsewhereError(t('errors.changedElsewhere'));
      const path = await uploadOnce(source, kind, signal);
      seenPaths.current.add(path);
      used.add(path);
      return path;
    }

    const result = await save(input, pathFor);
    media.discard(
      [...formerPaths, ...pathsByUri.current.values()].filter((path) => !used.has(path)),
    );
    pathsByUri.current.clear();
    return result;
  }

  async function fetchFormerPaths(): Promise<(string | null)[]> {
    const paths = savedFiles ? await savedFiles.fetchPaths() : [];
    if (!paths) throw new ChangedElsewhereError(t('errors.refused.notFound'));
    const unseen = paths.filter((path) => path && !seenPaths.current.has(path));
    for (const path of unseen) seenPaths.current.add(path);
    if (unseen.length > 0) throw new ChangedElsewhereError(t('errors.changedElsewhere'));
    return paths;
  }

  async function uploadOnce(
    source: MediaSource,
    kind: MediaKind,
    signal: AbortSignal,
  ): Promise<string> {
    if (typeof source === 'string') return source;
    const uploaded = pathsByUri.current.get(source.uri);
    if (uploaded) return uploaded;
    setProgress(0);
    const path = await media
      .upload(source, kind, { signal, onProgress: setProgress })
      .finally(() => setProgress(null));
    pathsByUri.current.set(source.uri, path);
    return path;
  }

  function onError(error: unknown): void {
    if (attempt.current?.signal.aborted) return;
    if (!(error instanceof ChangedElsewhereError)) return showError(error);
    showToast(error.message, 'wrong');
    for (const name of options.changes ?? [])
      void queryClient.invalidateQueries({ queryKey: [name] });
  }

  const task = useTask(work, { ...options, onError });

  useEffect(() => {
    if (!task.busy) return;
    useSavingForm.setState(true);
    return () => useSavingForm.setState(false);
  }, [task.busy]);

  return { ...task, progress, cancel: () => attempt.current?.abort() };
}
