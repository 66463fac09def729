import { reportInputSchema, type ReportTarget } from '@dinfa/core';
import { z } from 'zod';
import { useDraft, type Draft } from '../drafts/useDraft';
import { useServices } from '../ServicesProvider';
import { useEnqueueWrite } from '../writes/useWrites';

/** A category is sent as the reason. `other` sends the user's own text instead. */
export const REPORT_CATEGORIES = ['spam', 'abuse', 'inappropriate', 'misleading', 'other'] as const;

const reportDraftSchema = z.object({
  category: z.enum(REPORT_CATEGORIES).nullable(),
  customReason: z.string(),
});
type ReportDraftValue = z.infer<typeof reportDraftSchema>;

const EMPTY_DRAFT: ReportDraftValue = { category: null, customReason: '' };

interface ReportDraft extends Draft<ReportDraftValue> {
  isValid: boolean;
  sendReport: () => Promise<void>;
}

export function useReportDraft(target: ReportTarget): ReportDraft {
  const { createId } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const draft = useDraft(`report-${target.targetId}`, reportDraftSchema, EMPTY_DRAFT);
  const { category, customReason } = draft.value;
  const input = { ...target, reason: category === 'other' ? customReason : (category ?? '') };
  return {
    ...draft,
    isValid: reportInputSchema.safeParse(input).success,
    sendReport: async () => {
      await enqueueWrite({ entity: 'report', operation: 'create', entityId: createId(), input });
      draft.discardDraft();
    },
  };
}
