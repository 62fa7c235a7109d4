import { useCallback, useState } from 'react';
import type * as z from 'zod';
import { useFarmer } from './use-ports';

export interface SavedDraft<Value> {
  value: Value;
  set(value: Value): void;
  /** Call it once the work is done or given up. What is on screen stays. */
  discard(): void;
}

/** Like `useDraft`, but it also survives the app being killed. `name` must not change while the screen shows. */
export function useSavedDraft<Value>(
  name: string,
  schema: z.ZodType<Value>,
  initial: Value,
): SavedDraft<Value> {
  const { drafts } = useFarmer();
  const [value, setValue] = useState(() => drafts.read(name, schema) ?? initial);
  const set = useCallback(
    (next: Value) => {
      setValue(next);
      drafts.save(name, next);
    },
    [drafts, name],
  );
  return { value, set, discard: () => drafts.discard(name) };
}
