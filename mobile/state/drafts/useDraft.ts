import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { useUserId } from '../accounts/useSession';
import { useServices } from '../ServicesProvider';
import { createDraftKey } from './DraftStore';

export interface Draft<Value> {
  value: Value;
  /** False while `value` is the initial value. */
  isStored: boolean;
  updateDraft: (changes: Partial<Value>) => void;
  discardDraft: () => void;
}

/** Returns the current user's draft called `name`. `schema` and `initialValue` must be stable. */
export function useDraft<Value extends object>(
  name: string,
  schema: z.ZodType<Value>,
  initialValue: Value,
): Draft<Value> {
  const { drafts, crashReporter } = useServices();
  const key = createDraftKey(useUserId(), name);
  const storedValue = useStore(drafts.store, (values) => values[key]);
  const parsedValue = useMemo(() => schema.safeParse(storedValue).data, [schema, storedValue]);

  const updateDraft = useCallback(
    (changes: Partial<Value>) => {
      const currentValue = schema.safeParse(drafts.store.getState()[key]).data ?? initialValue;
      drafts.saveDraft(key, { ...currentValue, ...changes }).catch(crashReporter.recordError);
    },
    [drafts, crashReporter, key, schema, initialValue],
  );
  const discardDraft = useCallback(() => {
    drafts.removeDraft(key).catch(crashReporter.recordError);
  }, [drafts, crashReporter, key]);

  const isStored = parsedValue !== undefined;
  return { value: parsedValue ?? initialValue, isStored, updateDraft, discardDraft };
}
