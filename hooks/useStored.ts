import { useCallback, useState } from 'react';
import type { ZodType, ZodTypeDef } from 'zod/v3';

import { useSession } from '@/contexts/session';

import { useShowError } from './useErrors';

/** Like `useState`, but the value outlives the screen and the app. `key` is fixed while mounted. */
export function useStored<Value>(
  key: string,
  schema: ZodType<Value, ZodTypeDef, unknown>,
  initial: Value,
): [Value, (value: Value) => void] {
  const { storage } = useSession();
  const showError = useShowError();
  const [value, setValue] = useState(() => schema.safeParse(storage.read(key)).data ?? initial);

  const store = useCallback(
    (next: Value) => {
      setValue(next);
      storage.write(key, next).catch(showError);
    },
    [key, showError, storage],
  );

  return [value, store];
}
