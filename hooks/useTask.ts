import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { CollectionName } from '@/domain/collections';
import { withPatience } from '@/services/connection';

import { useShowError } from './useErrors';

export type TaskOptions<Result> = {
  /** Queries of these collections are asked again once the task has succeeded. */
  changes?: CollectionName[];
  /** Not called once the caller has unmounted. */
  onDone?: (result: Result) => void;
  /** In place of showing the error. */
  onError?: (error: unknown) => void;
};

export type Task<Input> = { run: (input: Input) => void; busy: boolean };

/** Work that needs the server, such as a teacher's edit. A double tap runs it once. */
export function useTask<Input = void, Result = void>(
  work: (input: Input) => Promise<Result>,
  { changes = [], onDone, onError }: TaskOptions<Result> = {},
): Task<Input> {
  const { reportError } = useServices();
  const { queryClient } = useSession();
  const showError = useShowError();
  const running = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: work,
    onSuccess: () => {
      const refreshes = changes.map((name) => queryClient.invalidateQueries({ queryKey: [name] }));
      return withPatience(Promise.all(refreshes)).catch(reportError);
    },
    onError: (error) => (onError ?? showError)(error),
    onSettled: () => {
      running.current = false;
    },
  });

  function run(input: Input): void {
    if (running.current) return;
    running.current = true;
    mutate(input, { onSuccess: (result) => onDone?.(result) });
  }

  return { run, busy: isPending };
}
