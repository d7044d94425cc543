import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/contexts/session';
import type { MediaKind } from '@/services/errors';
import type { MediaSource } from '@/services/media';

import { useShowError } from './useErrors';
import { useSavingForm } from './useSavingForm';
import { type Task, type TaskOptions, useTask } from './useTask';

/** Gives the path for a document, uploading the source first if it is still on the phone. */
export type PathFor = (source: MediaSource, kind: MediaKind) => Promise<string>;

export type Upload = { progress: number | null; cancel: () => void };

type UploadTaskOptions<Result> = Omit<TaskOptions<Result>, 'onError'> & {
  /** The document's files until now. Those that the save does not pass to `pathFor` are removed. */
  formerPaths?: (string | null | undefined)[];
};

/** Saves a form that has files. A retry does not upload the same file again. */
export function useUploadTask<Input, Result = void>(
  save: (input: Input, pathFor: PathFor) => Promise<Result>,
  { formerPaths = [], ...options }: UploadTaskOptions<Result> = {},
): Task<Input> & Upload {
  const { media } = useSession();
  const showError = useShowError();
  const [progress, setProgress] = useState<number | null>(null);
  const pathsByUri = useRef(new Map<string, string>());
  const attempt = useRef<AbortController | null>(null);

  useEffect(() => () => attempt.current?.abort(), []);

  async function work(input: Input): Promise<Result> {
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    const used = new Set<string | null | undefined>();

    async function pathFor(source: MediaSource, kind: MediaKind): Promise<string> {
      const path = await uploadOnce(source, kind, signal);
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
    if (!attempt.current?.signal.aborted) showError(error);
  }

  const task = useTask(work, { ...options, onError });

  useEffect(() => {
    if (!task.busy) return;
    useSavingForm.setState(true);
    return () => useSavingForm.setState(false);
  }, [task.busy]);

  return { ...task, progress, cancel: () => attempt.current?.abort() };
}
